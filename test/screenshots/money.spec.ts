import type { Page } from '@playwright/test';

import { createEvent, fillField } from '../e2e/pages/editorPage';
import {
  captureScreen,
  captureWhenVisible,
  getButton,
  getSheet,
  injectFault,
  openApp,
  openInsights,
  openNewEvent,
  openSettings,
  restartApp,
  selectList,
  selectOption,
  tapButton,
  tapRow,
  test,
  translate,
  type Fault,
} from './support';
import { SCREENSHOT_LANGUAGE } from './support/settings';

test.describe('with costs in several states', () => {
  // `createEvent` uses the English labels, so the language is selected after it.
  test.use({ locale: 'en-GB' });

  test('totals and verdicts', async ({ page }) => {
    test.slow();
    await openApp(page);
    await createEvent(page, {
      title: 'Spring Tour',
      list: 'Want',
      budgetItems: [{ category: 'Ticket', budget: '37000' }],
    });
    await createEvent(page, {
      title: 'New Year in Hakone',
      list: 'Went',
      budgetItems: [{ category: 'Lodging', actual: '80000' }],
    });
    await createEvent(page, {
      title: 'Fado night',
      budgetItems: [
        { category: 'Transport', budget: '5000', actual: '4000' },
        { category: 'Ticket', currency: 'EUR', budget: '45', actual: '60' },
      ],
    });
    // The scroll to a saved event can collapse the header.
    await restartApp(page);
    await tapButton(page, 'Settings');
    await tapButton(page, /^Language, /);
    await selectOption(page, SCREENSHOT_LANGUAGE === 'ja' ? '日本語' : 'English');
    await tapButton(page, translate('common:back'));

    await page.getByRole('checkbox', { name: translate('home:search.allLists') }).tap();
    await captureWhenVisible(page.getByText('Spring Tour'), 'money-home');

    await openInsights(page);
    const januaryBar = page.getByRole('button', { name: /^(January|1月), / });
    await captureWhenVisible(januaryBar, 'money-insights');
    await januaryBar.tap();
    await captureScreen(page, 'money-insights-selected-bar');
  });
});

/** Returns to Want after a change of the monthly budget, which only the bars must load again. */
async function reloadBudgetBars(page: Page, fault: Fault) {
  await openApp(page, { data: 'sample' });
  await selectList(page, 'want');
  await openSettings(page);
  await tapRow(page, translate('costs:monthlyBudget.title'));
  await fillField(page, translate('costs:amount'), '50000');
  await tapButton(page, translate('common:save'));
  await getSheet(page).waitFor({ state: 'hidden' });
  await injectFault(page, 'sqlDriver', fault);
  await tapButton(page, translate('common:back'));
}

test('the monthly budget while loading', async ({ page }) => {
  await reloadBudgetBars(page, 'stall');
  await captureWhenVisible(getButton(page, translate('home:addEvent')), 'monthly-budget-loading');
});

test('the monthly budget after a load error', async ({ page }) => {
  await reloadBudgetBars(page, 'fail');
  await captureWhenVisible(
    page.getByText(translate('costs:monthlyBudget.loadFailed')).first(),
    'monthly-budget-load-error',
  );
});

test('a misplaced separator and the sign of another currency', async ({ page }) => {
  await openApp(page);
  await openNewEvent(page);
  await tapButton(page, translate('editor:budget.addItem'));
  await fillField(page, translate('common:budget'), '8,0000');
  await fillField(page, translate('common:actual'), '€45');
  await tapButton(page, translate('common:done'));
  await captureWhenVisible(getSheet(page), 'money-amount-errors');
});
