import { noop, range, sumBy } from 'es-toolkit';

import { buildCalendarText, buildEventText } from '../../../test/builders/calendars';
import { readBackupData } from '../../../test/support/backupArchives';
import { importCalendarText, previewCalendarText } from '../../../test/support/calendarFiles';
import { createTestContext, type TestContext } from '../../../test/support/createTestContext';
import { failStatement } from '../../../test/support/queryInspection';
import { measureBackupRows } from '../../database/repositories/backupJsonRepository';
import { estimateEventBytes } from '../../domain/import/selectionLimits';
import { importEvents } from './importEvents';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

async function importCopies(copyCount: number, ...lines: string[]) {
  const text = buildCalendarText(buildEventText('DTSTART:20270306', ...lines));
  const preview = await previewCalendarText(context, text);
  const candidates = range(copyCount).map(() => preview.candidates[0]);
  return importEvents(context, { candidates, genreId: null }, noop);
}

test('refuses a selection of 20,001 events', async () => {
  await expect(importCopies(20_001)).rejects.toMatchObject({ code: 'tooManySelected' });
});

test('refuses a selection that is too large to back up, before any insert', async () => {
  failStatement(context.sqlDriver, 'insert');

  await expect(importCopies(9000, `DESCRIPTION:${'火'.repeat(5000)}`)).rejects.toMatchObject({
    code: 'dataTooLarge',
  });
});

describe('the estimate of the size of data.json', () => {
  const text = buildCalendarText(
    buildEventText(
      ...['UID:choir', 'DTSTART:20250306T190000', 'RRULE:FREQ=DAILY;COUNT=300'],
      ...['SUMMARY:合唱', 'LOCATION:Hall', 'CATEGORIES:music,club', 'DESCRIPTION:"楽譜"\\n'],
    ),
  );

  async function measureTableBytes() {
    return Buffer.byteLength(JSON.stringify(await readBackupData(context)));
  }

  test('is within 5% for stored data', async () => {
    await importCalendarText(context, text);

    const { sizeBytes } = await measureBackupRows(context.database);

    expect(sizeBytes / (await measureTableBytes())).toBeCloseTo(1, 1);
  });

  test('is an upper bound for new events', async () => {
    const bytesBefore = await measureTableBytes();

    const { addedEvents } = await importCalendarText(context, text);

    const addedBytes = (await measureTableBytes()) - bytesBefore;
    expect(sumBy(addedEvents, estimateEventBytes)).toBeGreaterThan(addedBytes);
  });
});
