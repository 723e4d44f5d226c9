import { lowerFirst } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import type { RuleFailure } from '../../domain/events/previewRule';
import { getWeekOfMonth, type AnchoredRule } from '../../domain/recurrence/rule';
import { useFormatter } from '../../i18n';

const WEEK_NAMES = ['first', 'second', 'third', 'fourth'] as const;

/** Returns the functions that describe a rule, and the reason why it is refused. */
export function useRuleText() {
  const { t } = useTranslation(['recurrence', 'validation']);
  const formatter = useFormatter();

  /** `Thursdays`, `day 15`, `7 Aug`, `the second Tuesday` or `the last Saturday of August` */
  function formatRuleDay({ freq, repeatBy, startDate, dayOfMonth }: AnchoredRule): string {
    const weekday = formatter.formatWeekdayName(startDate);
    if (freq === 'weekly') {
      return t('day.weekly', { weekday });
    }
    if (repeatBy === 'dayOfMonth') {
      return freq === 'monthly'
        ? t('day.ofMonth', { day: dayOfMonth })
        : formatter.formatMonthDay(startDate);
    }
    const weekName = repeatBy === 'weekday' ? WEEK_NAMES[getWeekOfMonth(startDate) - 1] : undefined;
    const week = t(`week.${weekName ?? 'last'}`);
    const month = formatter.formatMonthName(Number(startDate.slice(5, 7)), 'long');
    return t(`day.${freq}`, { week, weekday, month });
  }

  /** `Every 2 weeks` or `Every month on the second Tuesday` */
  function formatRule(rule: AnchoredRule): string {
    const pattern = formatter.formatRecurrenceRule(rule);
    return rule.repeatBy === 'dayOfMonth'
      ? pattern
      : t('ruleOnDay', { rule: pattern, day: formatRuleDay(rule) });
  }

  /** `It repeats every month.` */
  function formatRuleSentence(rule: AnchoredRule): string {
    return t('repeats', { rule: lowerFirst(formatRule(rule)) });
  }

  function formatFailure(failure: RuleFailure): string {
    if (failure.code !== 'notAfterPreviousEvent') {
      return t(`validation:${failure.code}`);
    }
    const { title, date } = failure.previousEvent;
    return t('notAfterPreviousEvent', { title, date: formatter.formatDateWithYear(date) });
  }

  return { formatRuleDay, formatRule, formatRuleSentence, formatFailure };
}
