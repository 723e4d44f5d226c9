export { createFormatter, type Formatter } from './formatter';
export { FormatterProvider, useFormatter } from './FormatterProvider';
export { i18n } from './instance';
export { resolveLanguage } from './resolveLanguage';
export type { Language } from './resources';
