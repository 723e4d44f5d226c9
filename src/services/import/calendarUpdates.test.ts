import { noop } from 'es-toolkit';

import { buildCalendarText, buildEventText } from '../../../test/builders/calendars';
import { buildBudgetItem, buildRule } from '../../../test/builders/events';
import { readArchive, restoreArchive, writeArchive } from '../../../test/support/backupArchives';
import { importCalendarText, previewCalendarText } from '../../../test/support/calendarFiles';
import { createTestContext, type TestContext } from '../../../test/support/createTestContext';
import { explainQueries } from '../../../test/support/queryInspection';
import { seedRate } from '../../../test/support/rates';
import {
  editEvent,
  readAllEvents,
  readEvent,
  seedEvent,
  stagePhoto,
} from '../../../test/support/seedData';
import { seedActivity, seedTrip } from '../../../test/support/trips';
import { createBackup } from '../backup/createBackup';
import { updateEvent } from '../events/updateEvent';
import { writeCalendarFile } from '../exchange/calendarFiles';
import { listPhotoFiles } from '../photos/photoFiles';
import { undoImport } from './undoImport';

const START = 'DTSTART:20270306T190000';
const LATER_TIME = 'DTSTART:20270306T193000';
const LATER_DATE = 'DTSTART:20270313T190000';
const WEEKLY_RULE = 'RRULE:FREQ=WEEKLY;COUNT=2';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

/** A SUMMARY in `lines` takes precedence, because the first one counts. */
function buildGigText(...lines: string[]) {
  return buildCalendarText(buildEventText(...lines, 'UID:gig', 'SUMMARY:Gig'));
}

function importGig(...lines: string[]) {
  return importCalendarText(context, buildGigText(...lines));
}

async function seedImportedGig() {
  const { addedEvents } = await importGig(START);
  return addedEvents[0].id;
}

async function listCandidates(text: string) {
  return (await previewCalendarText(context, text)).candidates;
}

describe('a changed single entry', () => {
  test('is a selected update', async () => {
    const eventId = await seedImportedGig();

    expect(await listCandidates(buildGigText(LATER_DATE))).toMatchObject([
      { update: { eventId }, isInitiallySelected: true },
    ]);
  });

  test("keeps the user's title, photos and costs", async () => {
    const eventId = await seedImportedGig();
    const photos = [await stagePhoto(context, 'stage')];
    await editEvent(context, eventId, {
      title: 'My gig',
      photos,
      budgetItems: [buildBudgetItem()],
    });

    await importGig(LATER_DATE);

    expect(await readAllEvents(context)).toMatchObject([
      { id: eventId, title: 'My gig', date: '2027-03-13', photos: [{}], budgetItems: [{}] },
    ]);
  });

  test('is offered once, even if the user then reverts it', async () => {
    const eventId = await seedImportedGig();
    await importGig(LATER_TIME);
    await editEvent(context, eventId, { startTime: '19:00' });

    expect(await listCandidates(buildGigText(LATER_TIME))).toEqual([]);
  });

  test.each([
    ['a related title', ['SUMMARY:Gig (new date)']],
    ['a SEQUENCE', ['SUMMARY:Recital', 'SEQUENCE:1']],
  ])('is matched after a new date and title, by %s', async (_description, lines) => {
    const eventId = await seedImportedGig();

    expect(await listCandidates(buildGigText(LATER_DATE, ...lines))).toMatchObject([
      { update: { eventId } },
    ]);
  });

  test('is new without a UID', async () => {
    await importCalendarText(context, buildCalendarText(buildEventText(START, 'SUMMARY:Gig')));

    await importCalendarText(context, buildCalendarText(buildEventText(LATER_TIME, 'SUMMARY:Gig')));

    expect(await readAllEvents(context)).toHaveLength(2);
  });

  test('is new if another entry of the file shares its UID', async () => {
    await seedImportedGig();
    const entries = [LATER_TIME, LATER_DATE].map(line => buildEventText('UID:gig', line));

    await importCalendarText(context, buildCalendarText(...entries));

    expect(await readAllEvents(context)).toHaveLength(3);
  });

  test('keeps the zone that was chosen for its UTC times', async () => {
    const options = { utcZone: 'America/New_York' };
    await importCalendarText(context, buildGigText('DTSTART:20270501T190000Z'), options);

    await importGig('DTSTART:20270501T200000Z');

    expect(await readAllEvents(context)).toMatchObject([
      { date: '2027-05-01', startTime: '16:00' },
    ]);
  });

  test('is still a selected update after a backup and a restore', async () => {
    await seedImportedGig();
    const { path } = await createBackup(context, noop);

    await restoreArchive(context, writeArchive(readArchive(path)));

    expect(await listCandidates(buildGigText(LATER_DATE))).toMatchObject([
      { update: expect.any(Object), isInitiallySelected: true },
    ]);
  });

  test('is found without a scan of the events', async () => {
    const steps = await explainQueries(context.sqlDriver, () =>
      listCandidates(buildGigText(START)),
    );

    expect(steps.filter(step => /^SCAN (event|imported)/.test(step))).toEqual([]);
  });
});

describe('an occurrence', () => {
  test('is matched by its original day when the time of the rule changes', async () => {
    await importGig(START, WEEKLY_RULE);

    await importGig(LATER_TIME, WEEKLY_RULE);

    expect(await readAllEvents(context)).toMatchObject([
      { date: '2027-03-06', startTime: '19:30' },
      { date: '2027-03-13', startTime: '19:30' },
    ]);
  });

  test('is moved by an override in a later file', async () => {
    await importGig(START, WEEKLY_RULE);

    await importGig('RECURRENCE-ID:20270306T190000', 'DTSTART:20270308T190000');

    expect(await readAllEvents(context)).toMatchObject([
      { date: '2027-03-08' },
      { date: '2027-03-13' },
    ]);
  });

  test('is new if another of its day has the stored event', async () => {
    await seedImportedGig();

    const result = await importGig('DTSTART:20270306T140000', 'RDATE:20270306T190000');

    expect(result).toMatchObject({ addedEvents: [{ startTime: '14:00' }], formerEvents: [] });
  });
});

describe('an event that version 1 imported', () => {
  beforeEach(async () => {
    const eventId = await seedEvent(context, {
      title: 'Gig',
      date: '2027-03-06',
      startTime: '19:00',
    });
    await updateEvent(context, eventId, () => ({ importKey: '["gig","2027-03-06T19:00:00"]' }));
  });

  test('is recognized, although it has no end time', async () => {
    expect(await listCandidates(buildGigText(START, 'DURATION:PT2H'))).toEqual([]);
  });

  test('is an unselected update after a change', async () => {
    expect(await listCandidates(buildGigText(LATER_DATE))).toMatchObject([
      { update: expect.any(Object), isInitiallySelected: false, content: { date: '2027-03-13' } },
    ]);
  });
});

test('recognizes an entry without a UID that version 1 imported with an entity', async () => {
  const title = 'Tom &amp; \\"Jerry\\"';
  const eventId = await seedEvent(context, { title, date: '2027-03-06', startTime: '19:00' });
  const importKey = JSON.stringify(['', '2027-03-06T19:00:00', title, '']);
  await updateEvent(context, eventId, () => ({ importKey }));

  const candidates = await listCandidates(
    buildCalendarText(buildEventText(START, `SUMMARY:${title}`)),
  );

  expect(candidates).toMatchObject([{ update: { eventId }, content: { title: 'Tom & "Jerry"' } }]);
});

describe("an event of Wend's own export", () => {
  async function exportCalendarText() {
    const { path } = await writeCalendarFile(context, noop);
    return context.fileStorage.readText(path);
  }

  test.each([
    { endDate: '2027-03-06', endTime: null },
    { endDate: null, endTime: '22:00' },
    { endDate: '2027-03-07', endTime: '10:00' },
    { endDate: '2027-03-08', endTime: null },
    { endDate: '2027-03-08', endTime: '00:00' },
    { endDate: '2027-03-08', endTime: '23:59' },
  ])('is unchanged with endDate $endDate and endTime $endTime', async fields => {
    await seedEvent(context, { date: '2027-03-06', startTime: '22:00', ...fields });

    expect(await listCandidates(await exportCalendarText())).toEqual([]);
  });

  test('is an unselected update after a change', async () => {
    const eventId = await seedImportedGig();
    const text = (await exportCalendarText()).replace(START, LATER_DATE);

    expect(await listCandidates(text)).toMatchObject([
      { update: { eventId }, isInitiallySelected: false },
    ]);
  });

  test('is still recognized in its first calendar after an update', async () => {
    await seedImportedGig();

    await importCalendarText(context, (await exportCalendarText()).replace(START, LATER_DATE));

    expect(await listCandidates(buildGigText(START))).toEqual([]);
  });
});

describe('an update', () => {
  test('of a trip moves its activities', async () => {
    const activityId = await seedActivity(context, await seedImportedGig());

    await importGig(LATER_DATE);

    expect((await readEvent(context, activityId)).date).toBe('2027-03-13');
  });

  test('of a trip moves an activity that the same file only renames', async () => {
    const buildDinnerText = title => buildEventText('UID:dinner', START, `SUMMARY:${title}`);
    const tripId = await seedImportedGig();
    const dinnerImport = await importCalendarText(
      context,
      buildCalendarText(buildDinnerText('Dinner')),
    );
    const activityId = dinnerImport.addedEvents[0].id;
    await editEvent(context, activityId, { tripId });
    const tripText = buildEventText('UID:gig', 'SUMMARY:Gig', LATER_DATE);

    await importCalendarText(context, buildCalendarText(tripText, buildDinnerText('Late dinner')));

    expect(await readEvent(context, activityId)).toMatchObject({
      title: 'Late dinner',
      date: '2027-03-13',
    });
  });

  test('of an activity keeps its trip and its list', async () => {
    const eventId = await seedImportedGig();
    const tripId = await seedTrip(context);
    await editEvent(context, eventId, { tripId });

    await importGig('DTSTART:20260101');

    expect(await readEvent(context, eventId)).toMatchObject({
      date: '2026-01-01',
      list: 'want',
      tripId,
    });
  });

  test('of an event that repeats in Wend is a This one edit', async () => {
    const recurrence = buildRule({ freq: 'weekly', until: '2027-03-13' });
    await editEvent(context, await seedImportedGig(), { recurrence });

    await importGig('DTSTART:20270307T190000');

    expect(await readAllEvents(context)).toMatchObject([
      { date: '2027-03-07', occurrenceDate: '2027-03-06', isModified: true },
      { date: '2027-03-13', isModified: false, importKey: null },
    ]);
  });
});

describe('undoImport', () => {
  test('deletes the added events and restores the updated ones with their activities', async () => {
    await seedActivity(context, await seedImportedGig());
    const eventsBefore = await readAllEvents(context);
    const text = buildCalendarText(
      buildEventText('UID:gig', 'SUMMARY:Gig 2', LATER_DATE, 'DURATION:P2D'),
      buildEventText('UID:play', START),
    );

    await undoImport(context, await importCalendarText(context, text));

    expect(await readAllEvents(context)).toEqual(eventsBefore);
  });

  test('keeps a later edit of another field', async () => {
    const eventId = await seedImportedGig();
    const result = await importGig(LATER_TIME);
    await editEvent(context, eventId, { notes: 'Gate 2' });

    await undoImport(context, result);

    expect(await readEvent(context, eventId)).toMatchObject({
      startTime: '19:00',
      notes: 'Gate 2',
    });
  });

  test('keeps an activity that an added event has gained, with a copy of the rate', async () => {
    const result = await importGig(START);
    const tripId = result.addedEvents[0].id;
    await seedActivity(context, tripId, { budgetItems: [buildBudgetItem()] });
    await seedRate(context, tripId);

    await undoImport(context, result);

    expect(await readAllEvents(context)).toMatchObject([
      { tripId: null, exchangeRates: [{ sourceCurrency: 'JPY' }] },
    ]);
  });

  test('deletes the files of a photo that an added event has gained', async () => {
    const result = await importGig(START);
    const photos = [await stagePhoto(context, 'stage')];
    await editEvent(context, result.addedEvents[0].id, { photos });

    await undoImport(context, result);

    expect(await listPhotoFiles(context.fileStorage)).toEqual([]);
  });
});
