import { createEvent, pickDate, saveEvent } from './pages/editorPage';
import { expectCardTitles, getCard, searchEvents } from './pages/homePage';
import { doubleTapElement, expect, getButton, getCenter, openApp, test } from './support';

test('acceptance 1: a fresh install shows the empty Went tab and "+"', async ({ page }) => {
  await openApp(page);

  await expect(page.getByRole('tab', { name: 'Went', selected: true })).toBeVisible();
  await expect(page.getByText('No events yet — tap + to add one')).toBeVisible();
  const addButton = getButton(page, 'Add event');
  await expect(addButton).toBeInViewport({ ratio: 1 });
  const { x, y } = await getCenter(addButton);
  expect(x).toBeGreaterThan(320);
  expect(y).toBeGreaterThan(740);
});

test('acceptance 5: "#live" lists only the event tagged "live"', async ({ page }) => {
  await openApp(page);
  await createEvent(page, { title: 'Arena show', tags: ['live'] });
  await createEvent(page, { title: 'Live jazz at the café', tags: ['cafe'] });

  await searchEvents(page, '#live');

  await expectCardTitles(page, ['Arena show']);
});

test('scrolls to a saved event that is below the fold', async ({ page }) => {
  await openApp(page, { data: 'sample' });

  await createEvent(page, { title: 'Old recital', date: '2026-03-01' });

  await expect(getCard(page, 'Old recital')).toBeInViewport({ ratio: 1 });
});

test('scrolls to a saved event that is thousands of rows down', async ({ page }) => {
  await openApp(page, { data: 'large' });

  await createEvent(page, { title: 'Old recital', date: '2021-03-01' });

  await expect(getCard(page, 'Old recital')).toBeInViewport({ ratio: 1 });
});

test('scrolls to an event whose new date moves it down the list', async ({ page }) => {
  await openApp(page, { data: 'sample' });
  await doubleTapElement(getCard(page, 'Autumn leaves in Nikko'));

  await pickDate(page, 'Date', '2026-03-01');
  await saveEvent(page);

  await expect(getCard(page, 'Autumn leaves in Nikko')).toBeInViewport({ ratio: 1 });
});
