import type { Settings } from '../domain/settings/settings';
import type { DeviceLocale } from '../interfaces/DeviceLocale';
import type { Language } from './resources';

export function resolveLanguage(
  languageSetting: Settings['language'],
  { languageTag }: DeviceLocale,
): Language {
  if (languageSetting !== 'system') {
    return languageSetting;
  }
  return languageTag.split('-')[0] === 'ja' ? 'ja' : 'en';
}
