import { isPlainObject } from 'es-toolkit';

import type { BackupDocument } from '../DocumentUpgrade';

const NEW_SETTINGS = { monthlyBudgetMinor: null, monthlyBudgetCurrency: null };

/** Version 1 has no exchange rates and no monthly budget. */
export function upgradeMoney({ settings, ...document }: BackupDocument): BackupDocument {
  return {
    ...document,
    exchangeRates: [],
    settings: isPlainObject(settings) ? { ...settings, ...NEW_SETTINGS } : settings,
  };
}
