import { waitForStoredDraft } from '../e2e/pages/draftPage';
import { fillField } from '../e2e/pages/editorPage';
import { getSamplePhotoPath, pickFromLibrary } from '../e2e/pages/photoPage';
import { restartApp } from '../e2e/support';
import {
  captureScreen,
  executeSql,
  getButton,
  openApp,
  openEditor,
  openNewEvent,
  tapButton,
  test,
  translate,
} from './support';

const NOTES = 'Meet at the north gate. Bring a picnic sheet and';

async function typeNotesAndRestart(page) {
  await fillField(page, translate('editor:notes'), NOTES);
  await waitForStoredDraft(page, NOTES);
  await restartApp(page);
}

test('draft of a new event', async ({ page }) => {
  await openApp(page);
  await openNewEvent(page);
  await fillField(page, translate('editor:title'), 'Summer Fest');
  await pickFromLibrary(page, [getSamplePhotoPath('fireworks')], translate('photos:library'));
  await getButton(page, translate('photos:position', { number: 1, total: 1 })).waitFor();
  await typeNotesAndRestart(page);
  await captureScreen(page, 'draft-prompt');

  await tapButton(page, translate('startup:draft.continue'));
  await captureScreen(page, 'draft-continued');
});

test('draft of a deleted event', async ({ page }) => {
  await openApp(page, { data: 'sample' });
  await openEditor(page, 'Aurora Lane: Winter Tour');
  await executeSql(page, "DELETE FROM event WHERE title = 'Aurora Lane: Winter Tour'");
  await typeNotesAndRestart(page);
  await captureScreen(page, 'draft-prompt-deleted-event');
});
