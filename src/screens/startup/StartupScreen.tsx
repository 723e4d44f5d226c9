import { useTranslation } from 'react-i18next';

import { ErrorState } from '../../components/ErrorState';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export interface StartupScreenProps {
  status: 'pending' | 'error';
  isSchemaNewer: boolean;
  onRetry: () => void;
}

/** Shown while the database opens, and when it fails to open or migrate. */
export function StartupScreen({ status, isSchemaNewer, onRetry }: StartupScreenProps) {
  const { t } = useTranslation(['startup', 'common']);
  if (status === 'pending') {
    return (
      <Screen>
        <LoadingState />
      </Screen>
    );
  }

  const cause = isSchemaNewer ? 'newerSchema' : 'openFailure';
  return (
    <Screen>
      <ScreenHeader title={t('common:appName')} />
      <ErrorState title={t(`${cause}.title`)} message={t(`${cause}.message`)} onRetry={onRetry} />
    </Screen>
  );
}
