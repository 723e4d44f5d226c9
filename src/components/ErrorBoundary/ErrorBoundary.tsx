import type { ReactNode } from 'react';
import { ErrorBoundary as ReactErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '../ErrorState';
import { Screen } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';

export interface ErrorBoundaryProps {
  children: ReactNode;
  onError: (error: unknown) => void;
}

function RenderErrorScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();

  return (
    <Screen>
      <ScreenHeader title={t('appName')} />
      <ErrorState
        title={t('error.unexpectedTitle')}
        message={t('error.unexpected')}
        onRetry={resetErrorBoundary}
      />
    </Screen>
  );
}

/** Replaces `children` with an error screen when they throw. It requires a `SafeAreaProvider`. */
export function ErrorBoundary({ children, onError }: ErrorBoundaryProps) {
  return (
    <ReactErrorBoundary FallbackComponent={RenderErrorScreen} onError={onError}>
      {children}
    </ReactErrorBoundary>
  );
}
