import type { Page } from '@playwright/test';

import {
  captureScreen,
  captureWhenVisible,
  openApp,
  openInsights,
  scrollToSection,
  tapButton,
  test,
  translate,
} from './support';

function getPeriodButton(page: Page) {
  return page.getByRole('button', { name: translate('insights:periodButton', { period: '' }) });
}

async function selectPeriod(page: Page, name: string): Promise<void> {
  await getPeriodButton(page).tap();
  await page.getByRole('radio', { name }).tap();
  await getPeriodButton(page).filter({ hasText: name }).waitFor();
}

test('Insights with no events, and then one', async ({ page }) => {
  await openApp(page, { data: 'empty' });
  await openInsights(page);
  await captureWhenVisible(getPeriodButton(page), 'insights-empty');

  await tapButton(page, translate('insights:empty.addEvent'));
  await page.getByRole('textbox').first().fill('Summer Fest');
  await tapButton(page, translate('common:save'));
  await captureWhenVisible(
    page.getByText(translate('insights:chart.eventsTitle.month')),
    'insights-one-event',
  );
});

test('Insights with the sample data', async ({ page }) => {
  await openApp(page, { data: 'sample' });
  await openInsights(page);
  await captureWhenVisible(getPeriodButton(page), 'insights');

  await page.getByRole('button', { name: /^(May|5月), / }).tap();
  await captureScreen(page, 'insights-selected-bar');

  await scrollToSection(page, translate('insights:byCategory'));
  await captureScreen(page, 'insights-breakdowns');

  await scrollToSection(page, translate('places:mostVisited'));
  await captureScreen(page, 'insights-comparison');

  await selectPeriod(page, '2027');
  await captureScreen(page, 'insights-empty-year');

  await selectPeriod(page, translate('insights:allTime'));
  await captureScreen(page, 'insights-all-time');

  await getPeriodButton(page).tap();
  await captureScreen(page, 'insights-period-sheet');
});

test('Insights with 10,000 events', async ({ page }) => {
  await openApp(page, { data: 'large' });
  await openInsights(page);
  await selectPeriod(page, '2026');
  await captureScreen(page, 'insights-large');

  await selectPeriod(page, translate('insights:allTime'));
  await captureScreen(page, 'insights-large-all-time');
});
