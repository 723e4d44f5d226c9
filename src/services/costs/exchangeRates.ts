import { addRate, exchangeRateSchema, type RateAmounts } from '../../domain/budget/exchangeRate';
import { updateEvent } from '../events/updateEvent';
import type { StorageContext } from '../ServiceContext';

export interface RateSaveRequest {
  /** A trip, or an event that is not an activity. */
  eventId: string;
  rate: RateAmounts;
}

export interface RateRemovalRequest {
  eventId: string;
  sourceCurrency: string;
}

export function saveExchangeRate(
  context: StorageContext,
  { eventId, rate }: RateSaveRequest,
): Promise<void> {
  const savedAt = context.clock.getCurrentTime().toISOString();
  return updateEvent(context, eventId, ({ exchangeRates }) => ({
    exchangeRates: addRate(exchangeRates, exchangeRateSchema.parse({ ...rate, savedAt })),
  }));
}

export function removeExchangeRate(
  context: StorageContext,
  { eventId, sourceCurrency }: RateRemovalRequest,
): Promise<void> {
  return updateEvent(context, eventId, ({ exchangeRates }) => ({
    exchangeRates: exchangeRates.filter(rate => rate.sourceCurrency !== sourceCurrency),
  }));
}
