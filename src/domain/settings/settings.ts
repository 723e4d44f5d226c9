import * as z from 'zod';

import type { DeviceLocale } from '../../interfaces/DeviceLocale';
import { currencySchema, FALLBACK_CURRENCY, isCurrencyCode } from '../budget/currencies';
import { EVENT_LISTS } from '../events/event';
import { localDateSchema, localTimeSchema, timestampSchema } from '../validation';

export const ROUTE_UNITS = ['km', 'mi'] as const;
const SORT_MODES = ['date', 'custom'] as const;
const LIST_LAYOUTS = ['cards', 'grid'] as const;
export const APPEARANCES = ['system', 'light', 'dark'] as const;
export const LANGUAGE_SETTINGS = ['system', 'en', 'ja'] as const;

export const DEFAULT_SERVER_URLS = {
  addressServerUrl: 'https://nominatim.openstreetmap.org',
  routeServerUrl: 'https://routing.openstreetmap.de',
};

export const settingsSchema = z.object({
  reminderEnabled: z.boolean(),
  reminderTime: localTimeSchema,
  currency: currencySchema,
  // Both are null without a monthly budget.
  monthlyBudgetMinor: z.int().min(1).nullable(),
  monthlyBudgetCurrency: currencySchema.nullable(),
  addressSearchCount: z.int().min(0),
  routeUnits: z.enum(ROUTE_UNITS),
  lastBackupAt: timestampSchema.nullable(),
  /** The date of the first change to an event that no backup contains. */
  firstUnbackedChangeDate: localDateSchema.nullable(),
  backupPromptDismissedDate: localDateSchema.nullable(),
  /** The tab that Home opens at launch. */
  homeList: z.enum(EVENT_LISTS),
  wentLayout: z.enum(LIST_LAYOUTS),
  wentSortMode: z.enum(SORT_MODES),
  wantSortMode: z.enum(SORT_MODES),
  isNextDateOnly: z.boolean(),
  appearance: z.enum(APPEARANCES),
  language: z.enum(LANGUAGE_SETTINGS),
  isGestureHintDismissed: z.boolean(),
  onThisDayDismissedDate: localDateSchema.nullable(),
  // A null URL selects its `DEFAULT_SERVER_URLS` entry, so that an app update can change that.
  addressServerUrl: z.string().nullable(),
  routeServerUrl: z.string().nullable(),
});

export type Settings = z.infer<typeof settingsSchema>;
export type RouteUnits = (typeof ROUTE_UNITS)[number];
export type SortMode = (typeof SORT_MODES)[number];
export type ListLayout = (typeof LIST_LAYOUTS)[number];
export type ServerSettingName = keyof typeof DEFAULT_SERVER_URLS;

export function getServerUrl(settings: Settings, settingName: ServerSettingName): string {
  return settings[settingName] ?? DEFAULT_SERVER_URLS[settingName];
}

export function createDefaultSettings(locale: DeviceLocale): Settings {
  return {
    reminderEnabled: false,
    reminderTime: '08:00',
    currency: isCurrencyCode(locale.currency) ? locale.currency : FALLBACK_CURRENCY,
    monthlyBudgetMinor: null,
    monthlyBudgetCurrency: null,
    addressSearchCount: 0,
    routeUnits: locale.usesMetricSystem ? 'km' : 'mi',
    lastBackupAt: null,
    firstUnbackedChangeDate: null,
    backupPromptDismissedDate: null,
    homeList: 'went',
    wentLayout: 'cards',
    wentSortMode: 'date',
    wantSortMode: 'date',
    isNextDateOnly: false,
    appearance: 'system',
    language: 'system',
    isGestureHintDismissed: false,
    onThisDayDismissedDate: null,
    addressServerUrl: null,
    routeServerUrl: null,
  };
}
