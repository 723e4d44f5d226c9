import { useTranslation } from 'react-i18next';

import { ErrorState } from '../../components/ErrorState';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { StartupFailure } from '../../hooks/useStorageStartup';
import { DamageState } from './DamageState';

export interface StartupScreenProps {
  failure: StartupFailure | null;
  onRetry: () => void;
  onContinue: () => void;
}

/** Shown while the database opens, and when it fails to open or migrate. */
export function StartupScreen({ failure, onRetry, onContinue }: StartupScreenProps) {
  const { t } = useTranslation(['startup', 'common']);
  if (failure === null) {
    return (
      <Screen>
        <LoadingState />
      </Screen>
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('common:appName')} />
      {failure === 'damaged' || failure === 'partlyDamaged' ? (
        <DamageState
          isOpen={failure === 'partlyDamaged'}
          onContinue={onContinue}
          onRetry={onRetry}
        />
      ) : (
        <ErrorState
          title={t(`${failure}.title`)}
          message={t(`${failure}.message`)}
          onRetry={onRetry}
        />
      )}
    </Screen>
  );
}
