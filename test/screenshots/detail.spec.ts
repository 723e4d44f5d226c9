import { getCard } from '../e2e/pages/homePage';
import { captureScreen, expect, openApp, test, translate } from './support';

function getButton(page, key, options) {
  return page.getByRole('button', { name: translate(key, options), exact: true });
}

async function openDetail(page, title, list = 'went') {
  await openApp(page, { data: 'sample' });
  await page.getByRole('tab', { name: translate(`common:list.${list}`) }).tap();
  await page.getByRole('searchbox').fill(title);
  await getCard(page, title).first().tap();
  await expect(getButton(page, 'detail:moreActions')).toBeVisible();
}

async function scrollDown(page, distance) {
  await page.mouse.move(160, 420);
  await page.mouse.wheel(0, distance);
}

test('Detail with photos, and the viewer', async ({ page }) => {
  await openDetail(page, 'Aurora Lane: Winter Tour');
  await captureScreen(page, 'detail');
  await scrollDown(page, 2000);
  await captureScreen(page, 'detail-scrolled');
  await getButton(page, 'photos:position', { number: 2, total: 4 }).tap();
  await captureScreen(page, 'photo-viewer');
  await getButton(page, 'common:close').tap();
  await getButton(page, 'detail:moreActions').tap();
  await captureScreen(page, 'detail-menu');
});

test('Detail with two currencies', async ({ page }) => {
  await openDetail(page, 'Five days in Lisbon');
  await scrollDown(page, 420);
  await captureScreen(page, 'detail-currencies');
});

test('Detail of a yearly event without photos', async ({ page }) => {
  await openDetail(page, 'Snow Festival', 'want');
  await captureScreen(page, 'detail-series');
  await scrollDown(page, 2000);
  await captureScreen(page, 'detail-series-scrolled');
});

test('every date of a series', async ({ page }) => {
  await openDetail(page, 'Book club', 'want');
  await page
    .getByRole('button', {
      name: new RegExp(translate('detail:occurrences.showAll', { total: '\\d+' })),
    })
    .tap();
  await captureScreen(page, 'detail-all-dates');
});
