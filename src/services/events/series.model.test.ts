import fc from 'fast-check';

import { buildRule } from '../../../test/builders/events';
import { createTuesdayFixture } from '../../../test/support/seriesFixture';
import { LAST_DAY, OWN_DAY, SeriesModel } from '../../../test/support/SeriesModel';
import { SeriesEditError } from '../../domain/recurrence/SeriesEditError';

const INITIAL_LAST_SLOT = 7;

function ignoreRefusal(error) {
  if (!(error instanceof SeriesEditError)) {
    throw error;
  }
}

/** Each action changes the model, and then the app's series in the same way. */
const ACTIONS = {
  addNote({ series, target, date }) {
    target.hasOwnData = true;
    return series.editOccurrence(date, 'thisOne', { notes: 'Solo' });
  },
  moveOne({ series, model, target, date }) {
    Object.assign(target, { day: OWN_DAY, hasOwnData: true });
    return series.editOccurrence(date, 'thisOne', {
      date: model.formatDate(target.period, OWN_DAY),
    });
  },
  moveFuture({ series, model, target, date }, { periodCount, day }) {
    const changes = { date: model.formatDate(target.period + periodCount, day) };
    model.moveFuture(target, periodCount, day);
    return series.editOccurrence(date, 'allFuture', changes).catch(ignoreRefusal);
  },
  setUntil({ series, model, target, date }, { untilOffset }) {
    model.setUntil(target.period + untilOffset);
    return series.changeRule(date, {
      until: model.formatDate(target.period + untilOffset, LAST_DAY),
    });
  },
  setInterval({ series, model, target, date, rule }, { untilOffset }) {
    const interval = (rule.interval % 3) + 1;
    model.setInterval(target, interval);
    model.setUntil(target.period + untilOffset);
    const until = model.formatDate(target.period + untilOffset, LAST_DAY);
    return series.changeRule(date, { interval, until });
  },
  async removeAndRestoreRule({ series, model, target, date, rule }, { untilOffset }) {
    model.removeRule(target);
    model.setUntil(target.period + untilOffset);
    await series.editOccurrence(date, 'allFuture', { recurrence: null });
    const until = model.formatDate(target.period + untilOffset, LAST_DAY);
    await series.changeRule(date, { ...rule, until });
  },
  deleteOne({ series, model, target, date }) {
    model.deleteOne(target);
    return series.deleteOccurrence(date, 'thisOne');
  },
  deleteFuture({ series, model, target, date }) {
    model.deleteFuture(target);
    return series.deleteOccurrence(date, 'allFuture');
  },
};

const actionArbitrary = fc.record({
  type: fc.constantFrom(...Object.keys(ACTIONS)),
  eventIndex: fc.nat(12),
  periodCount: fc.constantFrom(0, 0, 1, 3),
  day: fc.integer({ min: 1, max: 3 }),
  untilOffset: fc.nat(8),
});

/** Selects among the events that follow the rule and are alone on their date. */
function selectTarget({ events }, eventIndex) {
  const targets = events.filter(
    ({ slot, period, day }) =>
      slot !== null &&
      day !== OWN_DAY &&
      events.filter(event => event.period === period && event.day === day).length === 1,
  );
  return targets[eventIndex % targets.length];
}

async function compareWithModel(freq, actions) {
  const model = new SeriesModel(freq, INITIAL_LAST_SLOT);
  const until = model.formatDate(INITIAL_LAST_SLOT, LAST_DAY);
  const series = await createTuesdayFixture({ recurrence: buildRule({ freq, until }) });
  for (const action of actions) {
    const target = selectTarget(model, action.eventIndex);
    if (!target) {
      return;
    }
    const date = model.formatDate(target.period, target.day);
    const { recurrence: rule } = await series.readOccurrence(date);

    await ACTIONS[action.type]({ series, model, target, date, rule }, action);

    expect(await series.readField('date')).toEqual(model.listDates());
  }
}

test('random edits give the dates that an independent model predicts', async () => {
  const freqArbitrary = fc.constantFrom('weekly', 'monthly', 'yearly');
  const actionsArbitrary = fc.array(actionArbitrary, { maxLength: 10, size: 'max' });

  await fc.assert(fc.asyncProperty(freqArbitrary, actionsArbitrary, compareWithModel), {
    seed: 20270202,
    numRuns: 100,
  });
}, 300_000);
