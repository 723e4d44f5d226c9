import { render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';

import { DoubleTapGuard } from '../../src/components/DoubleTapGuard';
import { SheetProvider } from '../../src/components/Sheet';
import { SnackbarProvider } from '../../src/components/Snackbar';
import { createFormatter, FormatterProvider } from '../../src/i18n';
import type { DeviceLocale } from '../../src/interfaces/DeviceLocale';
import { buildDeviceLocale } from '../support/createTestDependencies';

/** Renders a component that takes its data through props: no navigator and no database. */
export function renderComponent(element: ReactElement, localeOverrides?: Partial<DeviceLocale>) {
  const formatter = createFormatter('en', buildDeviceLocale(localeOverrides));

  function Providers({ children }: { children: ReactNode }) {
    return (
      <FormatterProvider formatter={formatter}>
        <DoubleTapGuard>
          <SnackbarProvider>
            <SheetProvider>{children}</SheetProvider>
          </SnackbarProvider>
        </DoubleTapGuard>
      </FormatterProvider>
    );
  }

  return render(element, { wrapper: Providers });
}
