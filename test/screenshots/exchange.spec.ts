import { readFileSync, writeFileSync } from 'node:fs';

import type { Page } from '@playwright/test';
import { kebabCase } from 'es-toolkit';

import { buildCalendarText, buildEventText } from '../builders/calendars';
import { chooseCalendarFile } from '../e2e/pages/exchangePage';
import { getCard, scrollList } from '../e2e/pages/homePage';
import {
  captureScreen,
  captureWhenVisible,
  chooseFiles,
  closeSheet,
  getButton,
  getHeading,
  getRow,
  openApp,
  openInsights,
  openSettings,
  tapButton,
  tapRow,
  test,
  translate,
  waitForSnackbarTimeout,
  type Fault,
} from './support';

const seasonText = readFileSync('test/fixtures/calendars/season.ics', 'utf8');

function getSubmitButton(page: Page, count: number) {
  return getButton(page, translate('exchange:import.submit.add', { count, formattedCount: count }));
}

async function openImport(page: Page, text: string) {
  await openSettings(page);
  await chooseCalendarFile(getRow(page, translate('exchange:import.action')), text);
}

/** Long work yields through `delay`, so its timer decides whether the work stalls or fails. */
function interceptYield(page: Page, fault: Fault) {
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
  }, fault === 'fail');
}

test('import: preview, reasons, success and nothing new', async ({ page }) => {
  await openApp(page);
  await openImport(page, seasonText);
  await captureWhenVisible(page.getByText('The Nutcracker'), 'exchange-preview');

  for (const kind of ['skipped', 'shortened'] as const) {
    await tapRow(page, translate(`exchange:import.${kind}`, { formattedCount: 2 }));
    await captureScreen(page, `exchange-${kind}`);
    await closeSheet(page);
  }

  const groupName = translate('exchange:import.section.new');
  await tapButton(page, translate('exchange:import.selectNone.description', { groupName }));
  await captureWhenVisible(
    page.getByText(translate('exchange:import.submitEmpty')),
    'exchange-none-selected',
  );

  await tapButton(page, translate('exchange:import.selectAll.description', { groupName }));
  const name = translate('exchange:import.everyDate', { title: '夏祭り 🏮' });
  await page.getByRole('checkbox', { name }).tap();
  await getSubmitButton(page, 6).tap();
  await getCard(page, 'Midnight Radio at the Dome').waitFor();
  await captureScreen(page, 'exchange-added');

  await waitForSnackbarTimeout(page);
  // On a small screen, showing the added event scrolls Home's header out of view.
  await scrollList(page, -1000);
  await openImport(page, seasonText);
  await captureWhenVisible(
    page.getByText(translate('exchange:outcome.nothingNew.title')),
    'exchange-nothing-new',
  );
});

test('import: refused files and reading', async ({ page }) => {
  const chooseButton = getButton(page, translate('exchange:import.chooseAnother'));
  const textsByOutcome = [
    ['notCalendar', 'date,title'],
    ['allSkipped', buildCalendarText(buildEventText('SUMMARY:No date'))],
    ['fileTruncated', 'BEGIN:VCALENDAR'],
    ['calendarTooLarge', buildCalendarText('BEGIN:VEVENT\n'.repeat(75_001))],
    ['zipArchive', 'PK\x03\x04'],
  ] as const;
  await openApp(page);
  await openImport(page, buildCalendarText());
  await captureWhenVisible(
    page.getByText(translate('exchange:outcome.noEvents.title')),
    'exchange-no-events',
  );

  for (const [outcome, text] of textsByOutcome) {
    await chooseCalendarFile(chooseButton, text);
    await captureWhenVisible(
      page.getByText(translate(`exchange:outcome.${outcome}.title`)),
      `exchange-${kebabCase(outcome)}`,
    );
  }

  // Playwright would take seconds to send a buffer of this size to the page.
  const largeFilePath = test.info().outputPath('season.ics');
  writeFileSync(largeFilePath, ' '.repeat(20_000_001));
  await chooseFiles(chooseButton, largeFilePath);
  await captureWhenVisible(
    getHeading(page, translate('exchange:outcome.fileTooLarge.title')),
    'exchange-file-too-large',
  );

  await interceptYield(page, 'stall');
  await chooseCalendarFile(chooseButton, seasonText);
  await captureWhenVisible(
    page.getByText(translate('exchange:import.reading')),
    'exchange-reading',
  );
});

test('import: failure and progress', async ({ page }) => {
  await openApp(page);
  await openImport(page, seasonText);
  await page.getByRole('checkbox').first().tap();

  await interceptYield(page, 'fail');
  await getSubmitButton(page, 3).tap();
  await captureWhenVisible(
    page.getByText(translate('exchange:import.addFailed')),
    'exchange-add-failed',
  );

  await interceptYield(page, 'stall');
  await getSubmitButton(page, 3).tap();
  await captureWhenVisible(page.getByText(translate('exchange:import.adding')), 'exchange-adding');
});

test('export: from Insights and Settings', async ({ page }) => {
  await openApp(page, { data: 'sample' });
  await openInsights(page);
  await tapRow(page, translate('exchange:costs.action'));
  await captureWhenVisible(page.getByText(translate('common:saveFile')), 'exchange-costs-ready');
  await closeSheet(page);
  await captureScreen(page, 'exchange-insights');
  await tapButton(page, translate('common:back'));

  const exportButton = getRow(page, translate('exchange:calendar.action'));
  await openSettings(page);
  await captureWhenVisible(
    page.getByText(translate('exchange:import.action')),
    'exchange-settings',
  );
  await exportButton.tap();
  await captureWhenVisible(page.getByText(translate('common:saveFile')), 'exchange-calendar-ready');
  await closeSheet(page);

  await interceptYield(page, 'fail');
  await exportButton.tap();
  await captureWhenVisible(
    page.getByText(translate('exchange:export.writeFailed')),
    'exchange-write-failed',
  );

  await interceptYield(page, 'stall');
  await tapButton(page, translate('common:tryAgain'));
  await captureWhenVisible(page.getByText(translate('common:keepOpen')), 'exchange-writing');
});

test('export: without costs', async ({ page }) => {
  await openApp(page);
  await openSettings(page);
  await tapRow(page, translate('exchange:costs.action'));
  await captureWhenVisible(
    page.getByText(translate('exchange:costs.emptyTitle')),
    'exchange-costs-empty',
  );
});
