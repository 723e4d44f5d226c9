import type { Page } from '@playwright/test';
import { kebabCase } from 'es-toolkit';

import { chooseSpreadsheetFile } from '../e2e/pages/spreadsheetPage';
import {
  captureScreen,
  captureWhenVisible,
  closeSheet,
  getButton,
  getHeading,
  injectFault,
  openApp,
  tapRow,
  test,
  translate,
} from './support';

function getImportButton(page: Page) {
  return getButton(page, translate('spreadsheet:action'));
}

test('spreadsheet: columns, fields, skipped rows and preview', async ({ page }) => {
  const previewButton = getButton(
    page,
    translate('spreadsheet:preview', { count: 5, formattedCount: 5 }),
  );
  await openApp(page);
  await captureWhenVisible(getImportButton(page), 'spreadsheet-home');
  await chooseSpreadsheetFile(getImportButton(page));
  await captureWhenVisible(previewButton, 'spreadsheet-columns');

  await tapRow(page, 'Card');
  await captureScreen(page, 'spreadsheet-fields');
  await closeSheet(page);

  await tapRow(page, translate('exchange:import.skipped', { formattedCount: 1 }));
  await captureScreen(page, 'spreadsheet-skipped');
  await closeSheet(page);

  await previewButton.tap();
  await captureWhenVisible(page.getByText('Total'), 'spreadsheet-preview');
});

test('spreadsheet: unknown columns in another encoding, and a failed preview', async ({ page }) => {
  const text =
    'Date;Name der Veranstaltung oder Reise;;Bemerkung\n' +
    '03.04.25;Café Müller und Das Frühlingsopfer im Opernhaus;19,99;';
  await openApp(page);
  await chooseSpreadsheetFile(getImportButton(page), Buffer.from(text, 'latin1'));
  await tapRow(page, 'Windows-1252');
  await captureWhenVisible(
    getButton(page, translate('spreadsheet:chooseTitle')),
    'spreadsheet-unmatched',
  );

  await injectFault(page, 'sqlDriver', 'fail');
  await page.getByRole('radio').nth(1).tap();
  await captureWhenVisible(
    page.getByText(translate('spreadsheet:previewFailed')),
    'spreadsheet-failed',
  );
});

test('spreadsheet: refused files', async ({ page }) => {
  const textsByOutcome = {
    notSpreadsheet: 'PK\x03\x04',
    noRows: 'Date,Title',
    tableTooLarge: 'a,'.repeat(201),
  };
  const anotherFileButton = getButton(page, translate('exchange:import.chooseAnother'));
  await openApp(page);

  for (const [outcome, text] of Object.entries(textsByOutcome)) {
    await chooseSpreadsheetFile(getImportButton(page).or(anotherFileButton), Buffer.from(text));
    await captureWhenVisible(
      getHeading(page, translate(`exchange:outcome.${outcome}.title`)),
      `spreadsheet-${kebabCase(outcome)}`,
    );
  }
});
