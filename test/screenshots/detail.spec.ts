import {
  captureAllPages,
  captureScreen,
  openApp,
  openDetail,
  selectList,
  tapButton,
  test,
  translate,
} from './support';

test.beforeEach(({ page }) => openApp(page, { data: 'sample' }));

test('Detail with photos, and the viewer', async ({ page }) => {
  await openDetail(page, 'Aurora Lane: Winter Tour');
  await captureAllPages(page, 'detail');

  await tapButton(page, translate('photos:position', { number: 2, total: 4 }));
  await captureScreen(page, 'photo-viewer');

  await tapButton(page, translate('common:close'));
  await tapButton(page, translate('detail:moreActions'));
  await captureScreen(page, 'detail-menu');
});

test('Detail of a Went event without costs', async ({ page }) => {
  await openDetail(page, 'Poetry evening');
  await captureScreen(page, 'detail-plain-went');
});

test('Detail of a Want event without costs', async ({ page }) => {
  await selectList(page, 'want');
  await openDetail(page, 'Woodblock print show');
  await captureScreen(page, 'detail-plain-want');
});

test('Detail with two currencies', async ({ page }) => {
  await openDetail(page, 'Five days in Lisbon');
  await captureAllPages(page, 'detail-currencies');
});

test('Detail of a yearly event without photos', async ({ page }) => {
  await selectList(page, 'want');
  await openDetail(page, 'Snow Festival');
  await captureAllPages(page, 'detail-series');
});

test('every date of a series', async ({ page }) => {
  await selectList(page, 'want');
  await openDetail(page, 'Book club');
  await tapButton(page, new RegExp(translate('detail:occurrences.showAll', { total: '\\d+' })));
  await captureScreen(page, 'detail-all-dates');
});
