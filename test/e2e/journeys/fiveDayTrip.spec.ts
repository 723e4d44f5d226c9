import type { Page } from '@playwright/test';

import { downloadBackup, restoreBackup } from '../pages/backupPage';
import { addDestination, startAdCounter } from '../pages/destinationPage';
import {
  addBudgetItem,
  createEvent,
  fillEvent,
  fillField,
  saveEvent,
  tapDay,
} from '../pages/editorPage';
import { getCard, getCards } from '../pages/homePage';
import { getDayEvents } from '../pages/schedulePage';
import {
  downloadFile,
  expect,
  extractPdfText,
  getButton,
  getGroup,
  getHeading,
  openApp,
  selectOption,
  selectTab,
  tapElement,
  tapButton,
  test,
} from '../support';

const QUERIES = [
  'Haneda Airport',
  'Tokyo Tower',
  'Meiji Jingu',
  'Shibuya Station',
  'Tokyo Dome',
  'Ueno Park',
  'Senso-ji',
  'Tokyo Skytree',
];

const TOTAL_PATTERN = /≈\s€1,290\.90\s+of\s≈\s€1,543\.13/;

async function expectTripDetail(page: Page) {
  await expect(
    getGroup(page, 'Total, budget 900.00, actual 849.90, difference −50.10'),
  ).toBeVisible();
  await expect(
    getGroup(page, 'Total, budget 85,000, actual 64,000, difference −21,000'),
  ).toBeVisible();
  await expect(getButton(page, / in the maps app$/)).toHaveCount(8);
}

test('a traveller plans five days with activities, two currencies and eight destinations', async ({
  browser,
  page,
}) => {
  test.slow(true, 'A journey passes through many screens');
  await openApp(page, { currentTime: '2027-03-01T20:00', currency: 'EUR' });

  await test.step('enters the dates', async () => {
    await selectTab(page, 'Want');
    await tapButton(page, 'Add event');
    await fillEvent(page, {
      title: 'Five days in Tokyo',
      date: '2027-04-01',
      endDate: '2027-04-05',
      genre: 'Trip',
    });

    await expect(getButton(page, 'End date, Mon 5 Apr 2027')).toBeVisible();
  });

  await test.step('budgets the flight in euros and the stay in yen', async () => {
    await addBudgetItem(page, {
      category: 'Transport',
      label: 'Flight',
      budget: '900',
      actual: '849,90',
    });
    await addBudgetItem(page, {
      category: 'Lodging',
      currency: 'JPY',
      budget: '60000',
      actual: '64000',
    });
    await addBudgetItem(page, { category: 'Food', budget: '25000' });

    await expect(getButton(page, 'Flight, budget €900.00, actual €849.90')).toBeVisible();
    await expect(getButton(page, 'Food, budget ¥25,000, actual None')).toBeVisible();
  });

  await test.step('searches for eight addresses, with an ad on every second search', async () => {
    const getAdCount = await startAdCounter(page);
    for (const query of QUERIES) {
      await addDestination(page, query);
    }

    expect(await getAdCount()).toBe(4);
  });

  await test.step('puts Shibuya Station before Meiji Jingu', async () => {
    await tapButton(page, 'Move Shibuya Station up');

    await expect(getButton(page, /^(Meiji Jingu|Shibuya Station), /)).toHaveText([
      /^3Shibuya Station/,
      /^4Meiji Jingu/,
    ]);
  });

  await test.step('saves the trip', async () => {
    await saveEvent(page);

    await expect(getButton(page, 'April 2027, 1 event, €900.00 + ¥85,000 budget')).toBeVisible();
  });

  await test.step('sees a total for each currency', async () => {
    await tapElement(getCard(page, 'Five days in Tokyo'));

    await expectTripDetail(page);
  });

  await test.step('compares driving and walking on the route map', async () => {
    await tapButton(page, 'Turn on Map display');
    await tapButton(page, 'Show Route Map');
    await expect(getHeading(page, '1 h 2 min')).toBeVisible();
    await selectTab(page, 'Walking');

    await expect(getHeading(page, '6 h 40 min')).toBeVisible();
    await expect(page.getByText('30 km · 8 stops')).toBeVisible();
    await expect(page.getByLabel('Stop 3, Shibuya Station')).toBeVisible();
  });

  await test.step('adds a dinner to day 3', async () => {
    await tapButton(page, 'Back');
    await tapButton(page, /see the first day$/);
    await tapDay(page, '2027-04-03');
    await createEvent(page, {
      title: 'Sushi counter',
      startTime: '19:00',
      budgetItems: [{ category: 'Food', currency: 'JPY', budget: '12000' }],
    });

    await expect(getDayEvents(page)).toHaveText([
      /Five days in Tokyo.*Day 3 of 5/,
      /19:00.*Sushi counter/,
    ]);
  });

  await test.step('makes the dinner an activity', async () => {
    await tapButton(page, 'Back');
    await tapButton(page, 'Add existing events');
    await tapButton(page, 'Select all');
    await tapButton(page, 'Add 1 event');
    await selectOption(page, 'Saturday 3 April 2027');

    await expect(getButton(page, /^Sushi counter, 19:00, /)).toBeVisible();
  });

  await test.step('adds an activity with two addresses to day 3', async () => {
    await tapButton(page, 'Add activity');
    await fillEvent(page, {
      title: 'Guided walk',
      startTime: '13:00',
      budgetItems: [{ currency: 'JPY', budget: '8000', actual: '8000' }],
    });
    await addDestination(page, 'Tokyo Station');
    await addDestination(page, 'Yoyogi Park');
    await saveEvent(page);

    await expect(getButton(page, /^(Guided walk|Sushi counter), /)).toHaveText([
      /Guided walk/,
      /Sushi counter/,
    ]);
  });

  await test.step('opens the route of day 3', async () => {
    await tapButton(page, 'Route');

    await expect(page.getByLabel('Stop 2, Yoyogi Park')).toBeVisible();
  });

  await test.step('types a rate and sees one total', async () => {
    await tapButton(page, 'Back');
    await tapButton(page, 'Add exchange rate for JPY');
    await fillField(page, 'Japanese Yen', '10000');
    await fillField(page, 'Euro', '61.25');
    await tapButton(page, 'Save');

    await expect(getGroup(page, TOTAL_PATTERN)).toBeVisible();
  });

  await test.step('exports the whole trip as one PDF', async () => {
    await tapButton(page, 'PDF');
    const pdf = await downloadFile(getButton(page, /^Whole trip, /));

    const text = extractPdfText(pdf.content);
    expect(pdf.name).toBe('trip-2027-04-01.pdf');
    expect(text).toMatch(
      /Shibuya Station.*Meiji Jingu.*Saturday 3 April.*Guided walk.*Sushi counter/s,
    );
    expect(text).toMatch(TOTAL_PATTERN);
  });

  await test.step('sees one card with that total', async () => {
    await tapButton(page, 'Back');

    await expect(getCards(page)).toHaveText([TOTAL_PATTERN]);
  });

  const backup = await test.step('backs up before leaving', async () => {
    const file = await downloadBackup(page);

    expect(file.name).toBe('wend-backup-2027-03-01.zip');
    await expect(getButton(page, 'Back up, Last backup today')).toBeVisible();
    return file;
  });

  await test.step('restores the trip on another phone on day 3', async () => {
    const otherPhone = await browser.newPage();
    await openApp(otherPhone, { currentTime: '2027-04-03T08:00' });
    await restoreBackup(otherPhone, backup.content);

    await expect(otherPhone.getByText('Restored 3 events')).toBeVisible();
    await tapButton(otherPhone, 'See your Want events');
    await expect(getCard(otherPhone, 'Five days in Tokyo')).toContainText('Day 3 of 5');
    await tapElement(getCard(otherPhone, 'Five days in Tokyo'));
    await expectTripDetail(otherPhone);
    await expect(getGroup(otherPhone, TOTAL_PATTERN)).toBeVisible();
    await expect(getButton(otherPhone, /^Sushi counter, 19:00, /)).toBeVisible();
    await otherPhone.close();
  });
});
