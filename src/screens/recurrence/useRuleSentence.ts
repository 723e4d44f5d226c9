import { useTranslation } from 'react-i18next';

import type { RecurrenceRule } from '../../domain/recurrence/rule';
import { useFormatter } from '../../i18n';

/** Returns a sentence such as "It repeats every month.", or undefined without a `rule`. */
export function useRuleSentence(rule: RecurrenceRule | null): string | undefined {
  const { t } = useTranslation('recurrence');
  const { formatRecurrenceRule } = useFormatter();
  return rule ? t('repeats', { rule: formatRecurrenceRule(rule).toLowerCase() }) : undefined;
}
