import { noop } from 'es-toolkit';

import { parseCalendar } from '../../src/domain/ics/parseCalendar';
import { importEvents } from '../../src/services/exchange/importEvents';
import { previewImport } from '../../src/services/exchange/previewImport';
import { buildCalendarText } from '../builders/calendars';
import type { TestContext } from './createTestContext';

/** Parses a calendar that consists of `parts`, on 2027-01-09. */
export function parseParts(...parts: string[]) {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  return parseCalendar(buildCalendarText(...parts), '2027-01-09', timeZone, () =>
    Promise.resolve(),
  );
}

export async function writeCalendarText({ fileStorage }: TestContext, text: string) {
  const file = { name: 'plans.ics', path: `${fileStorage.cacheDirectory}/plans.ics` };
  await fileStorage.writeText(file.path, text);
  return file;
}

export async function previewCalendarText(context: TestContext, text: string) {
  return previewImport(context, await writeCalendarText(context, text), noop);
}

/** Imports every event that the preview offers, and resolves with the added events. */
export async function importCalendarText(context: TestContext, text: string) {
  const { candidates } = await previewCalendarText(context, text);
  return importEvents(context, candidates, noop);
}
