import type { Page } from '@playwright/test';

import { getCurrencyName } from '../../src/domain/budget/currencies';
import { fillField } from '../e2e/pages/editorPage';
import {
  captureAllPages,
  captureScreen,
  captureWhenVisible,
  executeSql,
  getButton,
  getRow,
  getSheet,
  openApp,
  openDetail,
  openInsights,
  openSettings,
  restartApp,
  selectList,
  tapButton,
  tapRow,
  test,
  translate,
} from './support';
import { SCREENSHOT_LANGUAGE } from './support/settings';

const BUDGET_TITLE = translate('costs:monthlyBudget.title');
const TRIP_TITLE = 'Spring in Seoul';
const TRIP_ID = `(SELECT id FROM event WHERE title = '${TRIP_TITLE}')`;

test.beforeEach(({ page }) => openApp(page, { data: 'sample' }));

/** Moves the sample trip to Went, and changes one of its costs to a currency without a rate. */
async function closeTripWithDollarCost(page: Page) {
  await executeSql(page, `UPDATE event SET list = 'went' WHERE ${TRIP_ID} IN (id, tripId)`);
  await executeSql(page, "UPDATE budgetItem SET currency = 'USD' WHERE label = 'Cable car'");
  await restartApp(page);
}

test('exchange rate', async ({ page }) => {
  test.slow();
  await executeSql(
    page,
    `INSERT INTO exchangeRate SELECT id, 0, 'KRW', 10000, 'JPY', 1120, '2026-05-01T00:00:00.000Z'
     FROM event WHERE list = 'went' LIMIT 1`,
  );
  await selectList(page, 'want');
  await openDetail(page, TRIP_TITLE);
  const rateRow = page.getByText('₩10,000 = ¥1,080');
  await captureWhenVisible(rateRow, 'rate-detail');
  await rateRow.tap();
  await captureWhenVisible(getSheet(page), 'rate-sheet');

  await tapButton(page, translate('costs:rate.keepApart'));
  await getSheet(page).waitFor({ state: 'hidden' });
  const addLabel = translate('costs:rate.addLabel', { currency: 'KRW' });
  await captureWhenVisible(getButton(page, addLabel), 'rate-detail-without-rate');

  await tapButton(page, addLabel);
  await captureWhenVisible(getSheet(page), 'rate-sheet-new');
  await fillField(page, getCurrencyName('KRW', SCREENSHOT_LANGUAGE), '1.5');
  await tapButton(page, translate('common:save'));
  await captureScreen(page, 'rate-sheet-errors');
});

test('converted totals', async ({ page }) => {
  test.slow();
  await closeTripWithDollarCost(page);
  await captureWhenVisible(page.getByText(TRIP_TITLE), 'rate-home');
  await openInsights(page);
  await page.getByTestId('monthly-budget-line').waitFor();
  await captureAllPages(page, 'rate-insights');
});

test('monthly budget on Home', async ({ page }) => {
  await selectList(page, 'want');
  const februaryBudget = page.getByRole('group', { name: BUDGET_TITLE }).nth(1);
  await februaryBudget.evaluate(element => element.scrollIntoView({ block: 'center' }));
  await captureScreen(page, 'monthly-budget-home');
});

test('monthly budget in Settings', async ({ page }) => {
  await openSettings(page);
  await getRow(page, BUDGET_TITLE).scrollIntoViewIfNeeded();
  await captureScreen(page, 'monthly-budget-row');
  await tapRow(page, BUDGET_TITLE);
  await captureWhenVisible(getSheet(page), 'monthly-budget-sheet');
});
