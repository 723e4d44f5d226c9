import type { Page } from '@playwright/test';

import {
  captureScreen,
  captureWhenVisible,
  chooseFiles,
  closeSheet,
  doubleTapElement,
  executeSql,
  getButton,
  getRow,
  getSheet,
  openApp,
  openDetail,
  selectList,
  tapButton,
  test,
  translate,
  type ChosenFiles,
} from './support';

const IMAGE_NAME = 'Table 4 seat A';

function buildPdfFile(name: string, sizeBytes = 84_000) {
  return { name, mimeType: 'application/pdf', buffer: Buffer.alloc(sizeBytes) };
}

async function openWantList(page: Page, time: string): Promise<void> {
  await openApp(page, { data: 'sample', currentTime: `2027-01-09T${time}` });
  await selectList(page, 'want');
}

async function addFiles(page: Page, files: ChosenFiles): Promise<void> {
  await chooseFiles(getRow(page, translate('attachments:source.files.label')), files);
}

function openTickets(page: Page): Promise<void> {
  return tapButton(page, translate('home:upNext.ticket'));
}

test('attachments: Up next and the viewer', async ({ page }) => {
  await openWantList(page, '17:00');
  await captureWhenVisible(page.getByTestId('up-next'), 'attachments-up-next');

  await openTickets(page);
  await captureWhenVisible(page.getByAltText(IMAGE_NAME), 'attachments-viewer');

  await doubleTapElement(page.getByTestId('zoom-gallery'));
  await captureScreen(page, 'attachments-viewer-zoomed');
});

test('attachments: a missing file', async ({ page }) => {
  await openWantList(page, '20:00');
  await executeSql(page, "UPDATE attachment SET fileUri = 'missing.png'");
  await openTickets(page);
  await captureWhenVisible(
    page.getByText(translate('attachments:viewer.unavailableTitle')),
    'attachments-viewer-missing',
  );
});

test('attachments: Up next for a trip with several destinations', async ({ page }) => {
  await openWantList(page, '22:00');
  await tapButton(page, translate('home:upNext.map'));
  await captureWhenVisible(getSheet(page), 'attachments-up-next-map');
});

test('attachments: adding', async ({ page }) => {
  test.slow(true, 'The test captures four states');
  await openWantList(page, '20:00');
  await openDetail(page, 'Blue Hour Trio');
  await tapButton(page, translate('attachments:add'));
  await captureWhenVisible(getSheet(page), 'attachments-add');

  await addFiles(page, [buildPdfFile('Hotel booking.pdf'), buildPdfFile('Programme.pdf', 21e6)]);
  await captureWhenVisible(page.getByRole('alert'), 'attachments-detail-refused');

  await tapButton(page, translate('attachments:add'));
  await addFiles(page, Array(7).fill(buildPdfFile('Return train from Yokohama to Shibuya.pdf')));
  await page.getByText(translate('attachments:added', { count: 7 })).waitFor();
  await tapButton(page, translate('attachments:add'));
  await captureWhenVisible(getSheet(page), 'attachments-full');

  await closeSheet(page);
  await tapButton(page, translate('common:back'));
  await page.getByRole('searchbox').clear();
  await openTickets(page);
  await captureWhenVisible(getSheet(page), 'attachments-up-next-choice');
});

test('attachments: renaming and deleting', async ({ page }) => {
  const menuLabel = translate('attachments:options', { name: IMAGE_NAME });
  await openWantList(page, '17:00');
  await openDetail(page, 'Blue Hour Trio');
  await captureWhenVisible(getButton(page, menuLabel), 'attachments-detail');

  await tapButton(page, menuLabel);
  await tapButton(page, translate('attachments:rename.action'));
  await captureWhenVisible(getButton(page, translate('common:save')), 'attachments-rename');

  await closeSheet(page);
  await tapButton(page, menuLabel);
  await tapButton(page, translate('common:delete'));
  await captureWhenVisible(getButton(page, translate('common:cancel')), 'attachments-delete');
});
