import { sql } from 'kysely';

import type { EventSelection } from './eventSelection';
import type { Database } from './schema';

/**
 * Starts a query of `eventCost`: the `CostTotal` of each event of `selection` in each of its
 * currencies. Cards, month headers and Insights all read it, so their figures agree.
 */
export function selectEventCosts(database: Database, selection: EventSelection) {
  const eventCosts = selection
    .innerJoin('budgetItem', 'budgetItem.eventId', 'event.id')
    .select([
      'budgetItem.eventId',
      'event.list',
      'event.date',
      'budgetItem.currency',
      sql<number>`sum(budgetMinor)`.as('budgetMinor'),
      sql<number | null>`sum(actualMinor)`.as('actualMinor'),
      sql<number>`min(budgetItem."order")`.as('firstItemOrder'),
    ])
    .groupBy(['event.creationIndex', 'budgetItem.currency']);
  return database.selectFrom(eventCosts.as('eventCost'));
}

/** Selects one `CostTotal` for each currency, with the actuals of Went and the budgets of Want. */
export function selectListTotals(database: Database, selection: EventSelection) {
  return selectEventCosts(database, selection)
    .select([
      'currency',
      sql<number>`sum(iif(list = 'want', budgetMinor, 0))`.as('budgetMinor'),
      sql<number | null>`sum(iif(list = 'went', actualMinor, NULL))`.as('actualMinor'),
    ])
    .groupBy('currency')
    .orderBy('currency');
}
