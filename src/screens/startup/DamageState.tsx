import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { ResetButton } from '../backup/ResetButton';
import { RestoreButton } from '../backup/RestoreButton';

export interface DamageStateProps {
  /** Whether the database has opened, so that its intact part can be used. */
  isOpen: boolean;
  onContinue: () => void;
  onRetry: () => void;
}

export function DamageState({ isOpen, onContinue, onRetry }: DamageStateProps) {
  const { t } = useTranslation(['recovery', 'common']);

  return (
    <ScreenScrollView>
      <EmptyState
        icon="database-alert-outline"
        tone="rose"
        title={t('damage.title')}
        message={t(isOpen ? 'damage.partialMessage' : 'damage.message')}
      />
      <RestoreButton variant="primary" canBackUp={isOpen} />
      {isOpen ? (
        <Button variant="outline" label={t('damage.continue')} onPress={onContinue} />
      ) : (
        <ResetButton />
      )}
      <Button variant="text" label={t('common:tryAgain')} onPress={onRetry} />
    </ScreenScrollView>
  );
}
