import { hasActual, hasBudget } from '../budget/costs';
import type { LocalDate } from '../dates';
import { createId } from '../ids';
import { isRepeatingFieldChanged, isRuleChanged } from '../recurrence/classifyEdit';
import { planExtension } from '../recurrence/generation';
import { planFutureEdit } from '../recurrence/planFutureEdit';
import { isSeriesExit, planSeriesExit } from '../recurrence/planSeriesExit';
import { anchorRule, type RecurrenceRule } from '../recurrence/rule';
import type { Occurrence, SavedEvent, SeriesScope } from '../recurrence/series';
import { createTemplate, getTemplateItemId } from '../recurrence/template';
import { createEventRecord, type EventContent, type EventRecord } from './event';
import { createChangeSet, type EventChangeSet } from './eventChangeSet';
import { isDated, type Dated } from './eventDates';
import { toEventContent, type EventDraft } from './eventDraft';

export interface EventSaveRequest {
  /** An id that no event has yet creates the event, so repeating a request creates no duplicate. */
  eventId: string;
  draft: EventDraft;
  /** Applies only to an occurrence of a series. The default is `thisOne`. */
  scope?: SeriesScope;
  /** The stored `EditorDraft` that the save deletes in its transaction. */
  editorDraftId?: string;
}

/** @throws SeriesEditError when the draft's date or rule is not possible for its series. */
export function planEventSave(
  saved: SavedEvent | null,
  { eventId, draft, scope = 'thisOne' }: EventSaveRequest,
  today: LocalDate,
): EventChangeSet {
  const content = toEventContent(draft);
  if (saved === null) {
    const newEvent = createEventRecord(eventId, content);
    const { event, changeSet } = planSeriesStart(newEvent, draft.recurrence, today);
    return { ...changeSet, createdEvents: [event, ...changeSet.createdEvents] };
  }
  if (saved.series === null) {
    const editedEvent = { ...saved.event, ...content };
    const { event, changeSet } = planSeriesStart(editedEvent, draft.recurrence, today);
    return { ...changeSet, updatedEvents: [event] };
  }
  const { recurrence } = saved.series;
  if (isSeriesExit(recurrence, eventId, draft)) {
    return planSeriesExit(recurrence, saved.event, draft);
  }
  assertSeriesDate(eventId, draft);
  if (scope === 'allFuture') {
    return planFutureEdit(saved.series, saved.event, draft, today);
  }

  if (isRuleChanged(recurrence.finalEventId === eventId ? null : recurrence, draft.recurrence)) {
    throw new Error(`scope "thisOne" cannot change the recurrence rule of event ${eventId}`);
  }
  return createChangeSet({ updatedEvents: [applyOwnEdit(saved.event, draft)] });
}

function assertSeriesDate<Event extends Pick<EventRecord, 'date'>>(
  eventId: string,
  event: Event,
): asserts event is Dated<Event> {
  if (!isDated(event)) {
    throw new Error(`date must not be null for the repeating event ${eventId}`);
  }
}

/** Omits the items of "Add cost". Their actuals are own data only as long as the items exist. */
function omitAddedCosts(event: EventContent): EventContent {
  const budgetItems = event.budgetItems.filter(
    item => item.templateItemId !== null || hasBudget(item) || !hasActual(item),
  );
  return { ...event, budgetItems };
}

function applyOwnEdit(event: Occurrence, draft: Dated<EventDraft>): Occurrence {
  const content = { ...toEventContent(draft), date: draft.date };
  const isOwnEdit = isRepeatingFieldChanged(
    omitAddedCosts(event),
    omitAddedCosts({ ...content, mapDisplay: event.mapDisplay }),
  );
  return { ...event, ...content, isModified: event.isModified || isOwnEdit };
}

/** If `rule` is set, returns `event` as the first occurrence of a series, and plans the others. */
function planSeriesStart(event: EventRecord, rule: RecurrenceRule | null, today: LocalDate) {
  if (rule === null) {
    return { event, changeSet: createChangeSet({}) };
  }
  assertSeriesDate(event.id, event);
  const recurrence = {
    ...anchorRule(rule, event.date),
    id: createId(),
    lastGeneratedDate: event.date,
    excludedDates: [],
    finalEventId: null,
    template: createTemplate(event),
  };
  const extension = planExtension(recurrence, [], today);
  const createdEvents = extension.createdEvents.map(occurrence =>
    occurrence.date < today ? { ...occurrence, list: event.list } : occurrence,
  );
  const budgetItems = event.budgetItems.map(item => ({
    ...item,
    templateItemId: getTemplateItemId(item),
  }));
  return {
    event: { ...event, budgetItems, recurrenceId: recurrence.id, occurrenceDate: event.date },
    changeSet: createChangeSet({ ...extension, createdEvents }),
  };
}
