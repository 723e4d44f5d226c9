import { compact, uniq } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import type { SaveSummary } from '../../domain/events/changeSummary';
import type { EventDetails } from '../../domain/events/eventDraft';
import { alignDateToRule } from '../../domain/recurrence/rule';
import { useFormatter } from '../../i18n';
import { ConsequenceList, type Consequence } from './ConsequenceList';
import { useRuleText } from './useRuleText';

export interface SaveConsequencesProps {
  /** The edited event, as it is saved. */
  event: EventDetails;
  summary: SaveSummary;
  label?: string;
}

/** States what an "All future" save will do, and only what applies. */
export function SaveConsequences({ event, summary, label }: SaveConsequencesProps) {
  const { t } = useTranslation('recurrence');
  const { formatMonthDayYear } = useFormatter();
  const { formatRuleDay } = useRuleText();
  const { recurrence, movedDates, keptEvents } = summary;
  const { changedCount, wentCount, ownEditCount, removedCount, addedCount } = summary;

  function describeMove(): string {
    const count = movedDates.length;
    // After a new frequency, the moved events can be on other days than the rule's.
    return recurrence && movedDates.every(date => date === alignDateToRule(recurrence, date))
      ? t('save.movesTo', { count, day: formatRuleDay(recurrence) })
      : t('save.moves', { count });
  }

  function describeEnd(): string | null {
    if (recurrence?.finalEventId === event.id) {
      return t('save.stops');
    }
    if (!recurrence || recurrence.until === event.recurrence?.until) {
      return null;
    }
    const { until } = recurrence;
    return until ? t('save.ends', { date: formatMonthDayYear(until) }) : t('save.neverEnds');
  }

  function describeKeptEvents(title: string): Consequence {
    const dates = keptEvents
      .filter(keptEvent => keptEvent.title === title)
      .map(({ date }) => formatMonthDayYear(date))
      .join(t('save.dateSeparator'));
    return { icon: 'shield-check-outline', text: t('save.keeps', { title, dates }) };
  }

  const endText = describeEnd();
  const consequences = compact<Consequence | false>([
    movedDates.length > 0 && { icon: 'calendar-arrow-right', text: describeMove() },
    changedCount > 0 && {
      icon: 'pencil-outline',
      text: t('save.changes', { count: changedCount }),
    },
    wentCount > 0 && {
      icon: 'check-circle-outline',
      text: t('includesWent', { count: wentCount }),
      isWarning: true,
    },
    ownEditCount > 0 && {
      icon: 'alert-outline',
      text: t('save.overwritesEdits', { count: ownEditCount }),
      isWarning: true,
    },
    endText !== null && { icon: 'calendar-end-outline', text: endText },
    removedCount > 0 && {
      icon: 'calendar-remove-outline',
      text: t('save.removes', { count: removedCount }),
    },
    addedCount > 0 && {
      icon: 'calendar-plus-outline',
      text: t('save.adds', { count: addedCount }),
    },
    ...uniq(keptEvents.map(({ title }) => title)).map(describeKeptEvents),
  ]);

  return (
    <ConsequenceList
      label={label}
      consequences={
        consequences.length > 0
          ? consequences
          : [{ icon: 'information-outline', text: t('save.changesNone') }]
      }
    />
  );
}
