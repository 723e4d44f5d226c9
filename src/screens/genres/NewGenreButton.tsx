import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '../../components/Button';

export type NewGenreButtonProps = Pick<ButtonProps, 'onPress'>;

export function NewGenreButton({ onPress }: NewGenreButtonProps) {
  const { t } = useTranslation('genres');
  return <Button variant="tonal" size="compact" icon="plus" label={t('new')} onPress={onPress} />;
}
