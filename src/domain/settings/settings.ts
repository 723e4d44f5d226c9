import * as z from 'zod';

import type { DeviceLocale } from '../../interfaces/DeviceLocale';
import { currencySchema, FALLBACK_CURRENCY, isCurrencyCode } from '../budget/currencies';
import { localDateSchema, localTimeSchema, timestampSchema } from '../validation';

export const ROUTE_UNITS = ['km', 'mi'] as const;
export const SORT_MODES = ['date', 'custom'] as const;
export const APPEARANCES = ['system', 'light', 'dark'] as const;
export const LANGUAGE_SETTINGS = ['system', 'en', 'ja'] as const;

export const DEFAULT_ADDRESS_SERVER_URL = 'https://nominatim.openstreetmap.org';
export const DEFAULT_ROUTE_SERVER_URL = 'https://routing.openstreetmap.de';

export const settingsSchema = z.object({
  reminderEnabled: z.boolean(),
  reminderTime: localTimeSchema,
  currency: currencySchema,
  addressSearchCount: z.int().min(0),
  routeUnits: z.enum(ROUTE_UNITS),
  lastBackupAt: timestampSchema.nullable(),
  wentSortMode: z.enum(SORT_MODES),
  wantSortMode: z.enum(SORT_MODES),
  appearance: z.enum(APPEARANCES),
  language: z.enum(LANGUAGE_SETTINGS),
  isGestureHintDismissed: z.boolean(),
  onThisDayDismissedDate: localDateSchema.nullable(),
  /** Null selects `DEFAULT_ADDRESS_SERVER_URL`, so that an app update can change the default. */
  addressServerUrl: z.string().nullable(),
  /** Null selects `DEFAULT_ROUTE_SERVER_URL`. */
  routeServerUrl: z.string().nullable(),
});

export type Settings = z.infer<typeof settingsSchema>;
export type RouteUnits = (typeof ROUTE_UNITS)[number];
export type SortMode = (typeof SORT_MODES)[number];

export function createDefaultSettings(locale: DeviceLocale): Settings {
  return {
    reminderEnabled: false,
    reminderTime: '08:00',
    currency: isCurrencyCode(locale.currency) ? locale.currency : FALLBACK_CURRENCY,
    addressSearchCount: 0,
    routeUnits: locale.usesMetricSystem ? 'km' : 'mi',
    lastBackupAt: null,
    wentSortMode: 'date',
    wantSortMode: 'date',
    appearance: 'system',
    language: 'system',
    isGestureHintDismissed: false,
    onThisDayDismissedDate: null,
    addressServerUrl: null,
    routeServerUrl: null,
  };
}
