import type { Locator } from '@playwright/test';

/** Presses `button` and picks a calendar file that contains `text`. */
export async function chooseCalendarFile(
  button: Locator,
  text: string,
  name = 'season.ics',
): Promise<void> {
  const fileChooser = button.page().waitForEvent('filechooser');
  await button.tap();
  await (
    await fileChooser
  ).setFiles({ name, mimeType: 'text/calendar', buffer: Buffer.from(text) });
}
