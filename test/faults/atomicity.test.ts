import { addAttachment } from '../../src/services/attachments/addAttachments';
import { deleteAttachment } from '../../src/services/attachments/editAttachment';
import { deleteEvent } from '../../src/services/events/deleteEvent';
import { cleanPhotoDirectories } from '../../src/services/photos/photoFiles';
import { buildBudgetItem, buildRule } from '../builders/events';
import { buildSelectedFile, PDF_FILE, seedAttachment } from '../support/attachments';
import { createSampleArchiveFiles, restoreArchive, writeArchive } from '../support/backupArchives';
import { launchContext } from '../support/createTestContext';
import type { TestDependencies } from '../support/createTestDependencies';
import { seedEditorDraft } from '../support/editorDrafts';
import { writeUnreferencedFile } from '../support/recoveredFiles';
import { editEvent, readAllEvents, readEvent, seedEvent, stagePhoto } from '../support/seedData';
import { FAULT_MODES } from './FaultInjector';
import { ATOMIC_OUTCOMES, runFaultTrials } from './faultTrials';

async function seedEventWithFiles(dependencies: TestDependencies) {
  const context = await launchContext(dependencies);
  const photos = [await stagePhoto(context, 'first'), await stagePhoto(context, 'second')];
  const eventId = await seedEvent(context, {
    photos,
    tagNames: ['live'],
    budgetItems: [buildBudgetItem()],
  });
  await seedAttachment(context, eventId);
  return { context, event: await readEvent(context, eventId) };
}

// Each test runs its operation once for each I/O call.
jest.setTimeout(180_000);

afterEach(() => jest.restoreAllMocks());

describe.each(FAULT_MODES)('with one %s at each I/O call', mode => {
  test('saving an event that gains and loses a photo is atomic', async () => {
    const outcomes = await runFaultTrials(mode, {
      arrangeState: async dependencies => {
        const { context, event } = await seedEventWithFiles(dependencies);
        const keptPhoto = { ...event.photos[1], isStaged: false };
        return { eventId: event.id, photos: [keptPhoto, await stagePhoto(context, 'third')] };
      },
      runOperation: (context, { eventId, photos }) =>
        editEvent(context, eventId, { title: 'Winter Fest', tagNames: ['snow'], photos }),
    });

    expect(outcomes).toEqual(ATOMIC_OUTCOMES);
  });

  test('adding an attachment is atomic', async () => {
    const outcomes = await runFaultTrials(mode, {
      arrangeState: seedEventWithFiles,
      runOperation: (context, { event }) => {
        const file = buildSelectedFile(context, PDF_FILE);
        return addAttachment(context, { eventId: event.id, defaultName: 'Ticket' }, file);
      },
    });

    expect(outcomes).toEqual(ATOMIC_OUTCOMES);
  });

  test('deleting an attachment is atomic', async () => {
    const outcomes = await runFaultTrials(mode, {
      arrangeState: seedEventWithFiles,
      runOperation: (context, { event }) =>
        deleteAttachment(context, { eventId: event.id, attachmentId: event.attachments[0].id }),
    });

    expect(outcomes).toEqual(ATOMIC_OUTCOMES);
  });

  test('deleting an event with photos and an attachment is atomic', async () => {
    const outcomes = await runFaultTrials(mode, {
      arrangeState: seedEventWithFiles,
      runOperation: (context, { event }) => deleteEvent(context, { eventId: event.id }),
    });

    expect(outcomes).toEqual(ATOMIC_OUTCOMES);
  });

  test('an All future edit that moves, removes and adds events is atomic', async () => {
    const outcomes = await runFaultTrials(mode, {
      arrangeState: async dependencies => {
        const context = await launchContext(dependencies);
        await seedEvent(context, {
          date: '2027-03-01',
          recurrence: buildRule({ until: '2027-03-29' }),
        });
        const [, secondOccurrence] = await readAllEvents(context);
        return { eventId: secondOccurrence.id, photos: [await stagePhoto(context)] };
      },
      runOperation: (context, { eventId, photos }) => {
        const recurrence = buildRule({ interval: 2, until: '2027-04-30' });
        return editEvent(context, eventId, { date: '2027-03-15', recurrence, photos }, 'allFuture');
      },
    });

    expect(outcomes).toEqual(ATOMIC_OUTCOMES);
  });

  test('a restore over other data and a draft is atomic', async () => {
    const archivePath = writeArchive(await createSampleArchiveFiles());

    const outcomes = await runFaultTrials(mode, {
      arrangeState: async dependencies => {
        const { context } = await seedEventWithFiles(dependencies);
        await seedEditorDraft(context, { photos: [await stagePhoto(context)] });
      },
      runOperation: context => restoreArchive(context, archivePath),
    });

    expect(outcomes).toEqual(ATOMIC_OUTCOMES);
  });

  test('the next launch completes an interrupted recovery of unreferenced files', async () => {
    const outcomes = await runFaultTrials(mode, {
      arrangeState: async dependencies => {
        await launchContext(dependencies);
        await writeUnreferencedFile(dependencies, 'a.jpg', 'stage');
        await writeUnreferencedFile(dependencies, 'a-thumbnail.jpg', 'small stage');
      },
      runOperation: cleanPhotoDirectories,
      relaunchApp: launchContext,
    });

    // The old state is that after a launch, which recovers the files too.
    expect(Object.keys(outcomes)).toEqual([
      'rejected with the old state',
      'fulfilled with the old state',
    ]);
  });
});
