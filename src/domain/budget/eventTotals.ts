import type { EventRecord } from '../events/event';
import { calculateConvertedTotals } from './conversion';
import type { CostTotal } from './costs';
import { addRate, type ExchangeRate } from './exchangeRate';

/** An activity uses the rates of its trip. Its own are unused until it leaves. */
export function getAppliedRates(event: EventRecord): ExchangeRate[] {
  return (event.savedTrip ?? event).exchangeRates;
}

/** Totals the own items of `event`, or a whole trip if `activities` are those of `event`. */
export function calculateEventTotals(
  event: EventRecord,
  activities: readonly EventRecord[] = [],
): CostTotal[] {
  const items = [event, ...activities].flatMap(({ budgetItems }) => budgetItems);
  return calculateConvertedTotals(items, getAppliedRates(event));
}

/** If `event` leaves its trip, adds a copy of each rate of that trip that its items use. */
export function copyRatesOfFormerTrip(event: EventRecord): EventRecord {
  const { savedTrip, tripId, budgetItems, exchangeRates } = event;
  if (savedTrip === null || savedTrip.id === tripId) {
    return event;
  }
  const usedRates = savedTrip.exchangeRates.filter(rate =>
    budgetItems.some(item => item.currency === rate.sourceCurrency),
  );
  return { ...event, exchangeRates: usedRates.reduce(addRate, exchangeRates) };
}
