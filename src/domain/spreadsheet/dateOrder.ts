import { maxBy, uniqBy } from 'es-toolkit';

import { toInstant, type LocalDate } from '../dates';
import { DATE_ORDERS, parseDateCell, type DateOrder } from './dateCell';

/** A cell that the whole column leaves ambiguous, with the date that it is in each order. */
export interface DateAmbiguity {
  sample: string;
  options: { order: DateOrder; date: LocalDate }[];
}

export interface ResolvedDateOrder {
  dateOrder: DateOrder;
  dateAmbiguity: DateAmbiguity | undefined;
}

/** Lists the orders in which the region of `languageTag` writes dates, the usual one first. */
export function listRegionalDateOrders(languageTag: string): DateOrder[] {
  const sampleText = toInstant('2000-11-22').toLocaleDateString(languageTag);
  if (sampleText.startsWith('2000')) {
    return ['yearFirst', 'monthFirst'];
  }
  return [sampleText.startsWith('11') ? 'monthFirst' : 'dayFirst'];
}

/** Lists the orders in which the most `cells` are dates. */
function listBestOrders(cells: readonly string[]): DateOrder[] {
  const dateCounts = DATE_ORDERS.map(
    order => cells.filter(cell => parseDateCell(cell, order)).length,
  );
  return DATE_ORDERS.filter((_order, index) => dateCounts[index] === Math.max(...dateCounts));
}

function findAmbiguity(cells: readonly string[], orders: DateOrder[]): DateAmbiguity | undefined {
  const ambiguities = cells.flatMap(sample => {
    const allOptions = orders.flatMap(order => {
      const date = parseDateCell(sample, order);
      return date ? { order, date } : [];
    });
    const options = uniqBy(allOptions, option => option.date);
    return options.length > 1 ? { sample, options } : [];
  });
  return maxBy(ambiguities, ({ options }) => options.length);
}

/** `preferredOrders` decide only where `cells` leave the order ambiguous. */
export function resolveDateOrder(
  cells: readonly string[],
  preferredOrders: readonly DateOrder[],
): ResolvedDateOrder {
  const orderDependentCells = cells.filter(cell => !/^\d{4}/.test(cell));
  const bestOrders = listBestOrders(orderDependentCells);
  const dateAmbiguity = findAmbiguity(orderDependentCells, bestOrders);
  const orders = dateAmbiguity?.options.map(option => option.order) ?? bestOrders;
  const dateOrder = preferredOrders.find(order => orders.includes(order)) ?? orders[0];
  return { dateOrder: dateOrder ?? 'dayFirst', dateAmbiguity };
}
