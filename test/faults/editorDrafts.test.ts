import { discardEditorDraft, storeEditorDraft } from '../../src/services/drafts/editorDrafts';
import { saveEvent } from '../../src/services/events/saveEvent';
import { cleanPhotoDirectories } from '../../src/services/photos/photoFiles';
import { launchContext } from '../support/createTestContext';
import { seedEditorDraft } from '../support/editorDrafts';
import { stagePhoto } from '../support/seedData';
import { FAULT_MODES } from './FaultInjector';
import { ATOMIC_OUTCOMES, runFaultTrials } from './faultTrials';

async function seedDraftWithPhoto(dependencies) {
  const context = await launchContext(dependencies);
  return seedEditorDraft(context, { title: 'Picnic', photos: [await stagePhoto(context)] });
}

jest.setTimeout(180_000);

afterEach(() => jest.restoreAllMocks());

describe.each(FAULT_MODES)('with one %s at each I/O call', mode => {
  test('saving a draft leaves either the draft or the event, with its photo', async () => {
    const outcomes = await runFaultTrials(mode, {
      arrangeState: seedDraftWithPhoto,
      runOperation: (context, { id, eventId, values }) =>
        saveEvent(context, { eventId, draft: values, editorDraftId: id }),
    });

    expect(outcomes).toEqual(ATOMIC_OUTCOMES);
  });

  test('discarding a draft is atomic', async () => {
    const outcomes = await runFaultTrials(mode, {
      arrangeState: seedDraftWithPhoto,
      runOperation: (context, { id, values }) => discardEditorDraft(context, id, values.photos),
    });

    expect(outcomes).toEqual(ATOMIC_OUTCOMES);
  });

  test('a failed write keeps the previous draft', async () => {
    const outcomes = await runFaultTrials(mode, {
      arrangeState: seedDraftWithPhoto,
      runOperation: (context, draft) =>
        storeEditorDraft(context, { ...draft, values: { ...draft.values, notes: 'Row F' } }),
    });

    expect(outcomes).toEqual(ATOMIC_OUTCOMES);
  });

  test('a failed launch cleanup keeps the draft and its photo', async () => {
    const outcomes = await runFaultTrials(mode, {
      arrangeState: seedDraftWithPhoto,
      runOperation: cleanPhotoDirectories,
    });

    expect(Object.keys(outcomes)).toEqual([
      'rejected with the old state',
      'fulfilled with the old state',
    ]);
  });
});
