import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { buildCalendarText, buildEventText } from '../builders/calendars';
import { chooseCalendarFile } from '../e2e/pages/exchangePage';
import { getCard } from '../e2e/pages/homePage';
import { captureScreen, expect, openApp, test, translate } from './support';

const seasonText = readFileSync('test/fixtures/calendars/season.ics', 'utf8');

function getButton(page: Page, label: string) {
  return page.getByRole('button', { name: new RegExp(`^${label}(,|$)`) });
}

function getSubmitButton(page: Page, count: number) {
  return getButton(page, translate('exchange:import.submit', { count, formattedCount: count }));
}

async function captureText(page: Page, text: string, name: string) {
  await expect(page.getByText(text).last()).toBeVisible();
  await captureScreen(page, `exchange-${name}`);
}

async function openImport(page: Page, text: string) {
  await getButton(page, translate('home:header.settings')).tap();
  await chooseCalendarFile(getButton(page, translate('exchange:import.action')), text);
}

async function closeSheet(page: Page) {
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('button', { name: translate('common:close') }).tap();
  await expect(sheet).toBeHidden();
}

/** Long work yields through `delay`, so its timer decides whether the work stalls or fails. */
function interceptYield(page: Page, behavior: 'stall' | 'fail') {
  return page.evaluate(shouldFail => {
    window.setTimeout = new Proxy(window.setTimeout, {
      apply(target, receiver, parameters) {
        if (parameters[1] !== 0 || !new Error().stack?.includes('at delay')) {
          return Reflect.apply(target, receiver, parameters);
        }
        if (shouldFail) {
          throw new Error('injected failure');
        }
        return 0;
      },
    });
  }, behavior === 'fail');
}

test('import: preview, reasons, success and nothing new', async ({ page }) => {
  await openApp(page);
  await openImport(page, seasonText);
  await captureText(page, 'The Nutcracker', 'preview');

  for (const kind of ['skipped', 'shortened'] as const) {
    await getButton(page, translate(`exchange:import.${kind}`, { formattedCount: 2 })).tap();
    await captureScreen(page, `exchange-${kind}`);
    await closeSheet(page);
  }

  await getButton(page, translate('exchange:import.selectNone')).tap();
  await captureText(page, translate('exchange:import.submitEmpty'), 'none-selected');

  await getButton(page, translate('exchange:import.selectAll')).tap();
  await getSubmitButton(page, 6).tap();
  await expect(getCard(page, 'Cherry blossoms in Kyoto')).toBeVisible();
  await captureScreen(page, 'exchange-added');

  await openImport(page, seasonText);
  await captureText(page, translate('exchange:outcome.nothingNew.title'), 'nothingNew');
});

test('import: refused files and reading', async ({ page }) => {
  const chooseButton = getButton(page, translate('exchange:import.chooseAnother'));
  const textsByOutcome = [
    ['notCalendar', 'date,title'],
    ['allSkipped', buildCalendarText(buildEventText('SUMMARY:No date'))],
    ['tooManyEvents', buildCalendarText(`${buildEventText()}\n`.repeat(20_001))],
    ['fileTooLarge', ' '.repeat(20_000_001)],
  ] as const;
  await openApp(page);
  await openImport(page, buildCalendarText());
  await captureText(page, translate('exchange:outcome.noEvents.title'), 'noEvents');

  for (const [outcome, text] of textsByOutcome) {
    await chooseCalendarFile(chooseButton, text);
    await captureText(page, translate(`exchange:outcome.${outcome}.title`), outcome);
  }

  await interceptYield(page, 'stall');
  await chooseCalendarFile(chooseButton, seasonText);
  await captureText(page, translate('exchange:import.reading'), 'reading');
});

test('import: failure and progress', async ({ page }) => {
  await openApp(page);
  await openImport(page, seasonText);
  await page.getByRole('checkbox').first().tap();

  await interceptYield(page, 'fail');
  await getSubmitButton(page, 5).tap();
  await captureText(page, translate('exchange:import.addFailed'), 'add-failed');

  await interceptYield(page, 'stall');
  await getSubmitButton(page, 5).tap();
  await captureText(page, translate('exchange:import.adding'), 'adding');
});

test('export: from Detail, Insights and Settings', async ({ page }) => {
  await openApp(page, { data: 'sample' });
  await getCard(page, 'Aurora Lane: Winter Tour').tap();
  await getButton(page, translate('detail:moreActions')).tap();
  await captureText(page, translate('exchange:event.action'), 'detail-menu');
  await closeSheet(page);
  await getButton(page, translate('common:back')).tap();

  await getButton(page, translate('home:header.insights')).tap();
  await getButton(page, translate('exchange:costs.action')).tap();
  await captureText(page, translate('common:saveFile'), 'costs-ready');
  await closeSheet(page);
  await captureScreen(page, 'exchange-insights');
  await getButton(page, translate('common:back')).tap();

  const exportButton = getButton(page, translate('exchange:calendar.action'));
  await getButton(page, translate('home:header.settings')).tap();
  await captureText(page, translate('exchange:import.action'), 'settings');
  await exportButton.tap();
  await captureText(page, translate('common:saveFile'), 'calendar-ready');
  await closeSheet(page);

  await interceptYield(page, 'fail');
  await exportButton.tap();
  await captureText(page, translate('exchange:export.writeFailed'), 'write-failed');

  await interceptYield(page, 'stall');
  await getButton(page, translate('common:tryAgain')).tap();
  await captureText(page, translate('common:keepOpen'), 'writing');
});

test('export: without costs', async ({ page }) => {
  await openApp(page);
  await getButton(page, translate('home:header.settings')).tap();
  await getButton(page, translate('exchange:costs.action')).tap();
  await captureText(page, translate('exchange:costs.emptyTitle'), 'costs-empty');
});
