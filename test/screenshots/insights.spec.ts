import type { Page } from '@playwright/test';

import { captureScreen, openApp, test, translate } from './support';

function getPeriodButton(page: Page) {
  return page.getByRole('button', { name: translate('insights:periodButton', { period: '' }) });
}

function tapButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name, exact: true }).tap();
}

async function openInsights(page: Page, data: 'empty' | 'sample' | 'large'): Promise<void> {
  await openApp(page, { data });
  await page.getByRole('button', { name: translate('home:header.insights') }).tap();
  await getPeriodButton(page).waitFor();
}

async function selectPeriod(page: Page, name: string): Promise<void> {
  await getPeriodButton(page).tap();
  await page.getByRole('radio', { name }).tap();
  await getPeriodButton(page).filter({ hasText: name }).waitFor();
}

async function scrollToSection(page: Page, name: string): Promise<void> {
  await page.getByRole('heading', { name }).evaluate(heading => heading.scrollIntoView());
}

test('Insights with no events, and then one', async ({ page }) => {
  await openInsights(page, 'empty');
  await captureScreen(page, 'insights-empty');

  await tapButton(page, translate('insights:empty.addEvent'));
  await page.getByRole('textbox').first().fill('Summer Fest');
  await tapButton(page, translate('common:save'));
  await page.getByText(translate('insights:chart.eventsTitle.month')).waitFor();
  await captureScreen(page, 'insights-one-event');
});

test('Insights with the sample data', async ({ page }) => {
  await openInsights(page, 'sample');
  await captureScreen(page, 'insights');

  await page.getByRole('button', { name: /^(May|5月), / }).tap();
  await captureScreen(page, 'insights-selected-bar');

  await scrollToSection(page, translate('insights:byCategory'));
  await captureScreen(page, 'insights-breakdowns');

  await scrollToSection(page, translate('insights:mostVisited'));
  await captureScreen(page, 'insights-comparison');

  await selectPeriod(page, '2027');
  await captureScreen(page, 'insights-empty-year');

  await selectPeriod(page, translate('insights:allTime'));
  await captureScreen(page, 'insights-all-time');

  await getPeriodButton(page).tap();
  await captureScreen(page, 'insights-period-sheet');
});

test('Insights with 10,000 events', async ({ page }) => {
  await openInsights(page, 'large');
  await selectPeriod(page, '2026');
  await captureScreen(page, 'insights-large');

  await selectPeriod(page, translate('insights:allTime'));
  await captureScreen(page, 'insights-large-all-time');
});
