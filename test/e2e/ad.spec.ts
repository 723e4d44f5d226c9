import { createEvent } from './pages/editorPage';
import { expect, openApp, selectOption, tapButton, test } from './support';

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await createEvent(page, { title: 'Summer Fest' });
  // A long duration keeps the ad open for the assertions.
  await page.evaluate(() => {
    window.previewDependencies.adGate.durationMs = 60_000;
  });
  await tapButton(page, 'Settings');
});

test('the placeholder ad follows the language setting', async ({ page }) => {
  await tapButton(page, /^Language, /);
  await selectOption(page, '日本語');
  await tapButton(page, '戻る');
  await tapButton(page, 'カレンダー');

  await tapButton(page, 'PDF');

  await expect(page.getByRole('dialog', { name: '広告' })).toContainText('ちょっとひと休み');
});

test('the placeholder ad follows the appearance setting', async ({ page }) => {
  await tapButton(page, /^Appearance, /);
  await selectOption(page, 'Dark');
  await tapButton(page, 'Back');
  await tapButton(page, 'Calendar');

  await tapButton(page, 'PDF');

  await expect(page.getByText('A short break')).toHaveCSS('color', 'rgb(238, 242, 240)');
});
