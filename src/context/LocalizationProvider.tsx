import { isEqual } from 'es-toolkit';
import { useLayoutEffect, useMemo, useState, type ReactNode } from 'react';

import type { Settings } from '../domain/settings/settings';
import { createFormatter, FormatterProvider, i18n, resolveLanguage } from '../i18n';
import { useDependencies } from './ServiceProvider';
import { useForegroundEffect } from './useForegroundEffect';

export interface LocalizationProviderProps {
  languageSetting: Settings['language'];
  children: ReactNode;
}

/** Applies the language setting and the device's locale, which can change in the background. */
export function LocalizationProvider({ languageSetting, children }: LocalizationProviderProps) {
  const { getDeviceLocale } = useDependencies();
  const [deviceLocale, setDeviceLocale] = useState(getDeviceLocale);
  const language = resolveLanguage(languageSetting, deviceLocale);
  const formatter = useMemo(
    () => createFormatter(language, deviceLocale),
    [language, deviceLocale],
  );

  useForegroundEffect(() => {
    const currentLocale = getDeviceLocale();
    if (!isEqual(currentLocale, deviceLocale)) {
      setDeviceLocale(currentLocale);
    }
  });

  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);

  return <FormatterProvider formatter={formatter}>{children}</FormatterProvider>;
}
