import { maxBy, uniqBy } from 'es-toolkit';

import { toInstant, type LocalDate } from '../dates';
import { mapInBatches } from '../import/mapInBatches';
import { DATE_ORDERS, parseDateCell, type DateOrder } from './dateCell';

/** A cell, with the date that it is in each order in which it is one. */
export interface DateReadings {
  sample: string;
  options: { order: DateOrder; date: LocalDate }[];
}

export interface ResolvedDateOrder {
  dateOrder: DateOrder;
  /** A cell that the whole column leaves ambiguous. */
  dateAmbiguity: DateReadings | undefined;
}

/** Lists the orders in which the region of `languageTag` writes dates, the usual one first. */
export function listRegionalDateOrders(languageTag: string): DateOrder[] {
  const sampleText = toInstant('2000-11-22').toLocaleDateString(languageTag);
  if (sampleText.startsWith('2000')) {
    return ['yearFirst', 'monthFirst'];
  }
  return [sampleText.startsWith('11') ? 'monthFirst' : 'dayFirst'];
}

function readInEveryOrder(sample: string): DateReadings {
  const options = DATE_ORDERS.flatMap(order => {
    const date = parseDateCell(sample, order);
    return date ? { order, date } : [];
  });
  return { sample, options };
}

/** Lists the orders in which the most cells are dates. */
function listBestOrders(readings: readonly DateReadings[]): DateOrder[] {
  const allOrders = readings.flatMap(({ options }) => options.map(option => option.order));
  const dateCounts = DATE_ORDERS.map(order => allOrders.filter(other => other === order).length);
  return DATE_ORDERS.filter((_order, index) => dateCounts[index] === Math.max(...dateCounts));
}

function keepDistinctDates({ sample, options }: DateReadings, orders: DateOrder[]): DateReadings {
  const keptOptions = options.filter(option => orders.includes(option.order));
  return { sample, options: uniqBy(keptOptions, option => option.date) };
}

/** `preferredOrders` decide only where `cells` leave the order ambiguous. */
export async function resolveDateOrder(
  cells: readonly string[],
  preferredOrders: readonly DateOrder[],
): Promise<ResolvedDateOrder> {
  const orderDependentCells = cells.filter(cell => !/^\d{4}/.test(cell));
  const readings = await mapInBatches(orderDependentCells, readInEveryOrder);
  const bestOrders = listBestOrders(readings);
  const bestReadings = await mapInBatches(readings, cell => keepDistinctDates(cell, bestOrders));
  const dateAmbiguity = maxBy(
    bestReadings.filter(({ options }) => options.length > 1),
    ({ options }) => options.length,
  );
  const orders = dateAmbiguity?.options.map(option => option.order) ?? bestOrders;
  const dateOrder = preferredOrders.find(order => orders.includes(order)) ?? orders[0];
  return { dateOrder: dateOrder ?? 'dayFirst', dateAmbiguity };
}
