import { getSamplePhotoPath, pickFromLibrary } from '../e2e/pages/photoPage';
import { restartApp, setCurrentTime } from '../e2e/support';
import {
  captureScreen,
  closeSheet,
  openApp,
  openDetail,
  selectList,
  tapButton,
  test,
  translate,
} from './support';

test.beforeEach(({ page }) => openApp(page, { data: 'sample' }));

test.describe('in Detail', () => {
  test.beforeEach(async ({ page }) => {
    await selectList(page, 'want');
    await openDetail(page, 'Blue Hour Trio');
  });

  test('adding and paying a cost', async ({ page }) => {
    await tapButton(page, translate('costs:addCost'));
    await tapButton(page, translate('common:save'));
    await captureScreen(page, 'add-cost-error');

    await page.getByRole('textbox', { name: translate('costs:amount') }).fill('650');
    await captureScreen(page, 'add-cost');

    await tapButton(page, translate('common:save'));
    await page.getByRole('status').waitFor();
    await captureScreen(page, 'add-cost-saved');

    await tapButton(page, translate('costs:payLabel', { name: 'Drinks' }));
    await captureScreen(page, 'cost-payment');

    await closeSheet(page);
    await tapButton(page, /^Drinks[,、]/);
    await captureScreen(page, 'cost-item');

    await tapButton(page, translate('editor:budget.removeItem'));
    await captureScreen(page, 'cost-removal');
  });

  test('adding a photo', async ({ page }) => {
    await tapButton(page, translate('photos:addPhoto'));
    await captureScreen(page, 'add-photo');

    await pickFromLibrary(page, getSamplePhotoPath('jazz'), translate('photos:library'));
    await page.getByText(translate('photos:added', { count: 1 })).waitFor();
    await captureScreen(page, 'add-photo-saved');
  });

  test('moving to Went', async ({ page }) => {
    await page.getByRole('link').scrollIntoViewIfNeeded();
    await captureScreen(page, 'detail-link');

    await tapButton(page, translate('detail:moreActions'));
    await tapButton(page, translate('detail:moveTo', { list: translate('common:list.went') }));
    await page.getByRole('status').waitFor();
    await captureScreen(page, 'move-paid-as-budgeted');
  });
});

test('the backup prompt', async ({ page }) => {
  await setCurrentTime(page, '2027-02-10T09:00');
  await restartApp(page);
  await page.getByText(translate('backup:prompt')).waitFor();
  await captureScreen(page, 'home-backup-prompt');
});
