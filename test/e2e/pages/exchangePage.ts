import type { Locator, Page } from '@playwright/test';

import { chooseFiles, downloadFile, getButton, tapButton } from '../support';

/** Taps `button` and picks a calendar file that contains `text`. */
export function chooseCalendarFile(
  button: Locator,
  text: string,
  name = 'season.ics',
): Promise<void> {
  return chooseFiles(button, { name, mimeType: 'text/calendar', buffer: Buffer.from(text) });
}

/** Resolves with the text of the file that the row `rowTitle` exports. */
export async function downloadExport(
  page: Page,
  rowTitle: 'Export calendar' | 'Export costs',
): Promise<string> {
  await tapButton(page, new RegExp(`^${rowTitle}, `));
  const { content } = await downloadFile(getButton(page, 'Save to files'));
  return content.toString();
}
