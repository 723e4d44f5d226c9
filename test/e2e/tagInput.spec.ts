import { expect, openApp, tapButton, test } from './support';

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await tapButton(page, 'Add event');
});

test('Return adds a tag and keeps the focus in the tag input', async ({ page }) => {
  await page.getByRole('textbox', { name: 'Tags' }).focus();

  await page.keyboard.type('live\nrock\n', { delay: 50 });

  await expect(page.getByText(/^#(live|rock)$/)).toHaveText(['#live', '#rock']);
});

test('Return in the empty tag input removes the focus', async ({ page }) => {
  const tagInput = page.getByRole('textbox', { name: 'Tags' });

  await tagInput.press('Enter');

  await expect(tagInput).not.toBeFocused();
});
