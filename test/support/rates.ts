import { updateSettings } from '../../src/database/repositories/settingsRepository';
import type { ExchangeRate } from '../../src/domain/budget/exchangeRate';
import type { EventDraft } from '../../src/domain/events/eventDraft';
import { saveExchangeRate } from '../../src/services/costs/exchangeRates';
import type { StorageContext } from '../../src/services/ServiceContext';
import { buildBudgetItem } from '../builders/events';
import { buildExchangeRate } from '../builders/rates';
import { seedActivity, seedTrip } from './trips';

/** Saves ¥10,000 = £52.80. */
export function seedRate(
  context: StorageContext,
  eventId: string,
  overrides: Partial<ExchangeRate> = {},
): Promise<void> {
  return saveExchangeRate(context, { eventId, rate: buildExchangeRate(overrides) });
}

/** Saves a trip with a budget of £4,000 and no rate. Its activities paid £1,640 and ¥168,650. */
export async function seedTwoCurrencyTrip(
  context: StorageContext,
  overrides: Partial<EventDraft> = {},
) {
  const tripId = await seedTrip(context, {
    budgetItems: [buildBudgetItem({ category: 'other', budgetMinor: 400000, currency: 'GBP' })],
    ...overrides,
  });
  const poundActivityId = await seedActivity(context, tripId, {
    title: 'Ryokan',
    budgetItems: [
      buildBudgetItem({
        category: 'lodging',
        budgetMinor: 0,
        actualMinor: 164000,
        currency: 'GBP',
      }),
    ],
  });
  const yenActivityId = await seedActivity(context, tripId, {
    budgetItems: [buildBudgetItem({ budgetMinor: 0, actualMinor: 168650 })],
  });
  return { tripId, poundActivityId, yenActivityId };
}

/** Sets a monthly budget of ¥100,000. */
export function seedMonthlyBudget({ database }: StorageContext): Promise<void> {
  return updateSettings(database, { monthlyBudgetMinor: 100000, monthlyBudgetCurrency: 'JPY' });
}
