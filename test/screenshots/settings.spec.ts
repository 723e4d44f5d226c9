import type { Page } from '@playwright/test';

import {
  captureScreen,
  captureWhenVisible,
  closeSheet,
  openApp,
  openNewEvent,
  openSettings,
  scrollToSection,
  tapButton,
  tapRow,
  test,
  translate,
} from './support';

async function saveText(page: Page, text: string): Promise<void> {
  await page.getByRole('textbox').fill(text);
  await tapButton(page, translate('common:save'));
}

test('Settings and its sheets', async ({ page }) => {
  await openApp(page, { data: 'sample' });
  await openSettings(page);
  await captureScreen(page, 'settings');

  await tapRow(page, translate('settings:appearance.title'));
  await captureScreen(page, 'settings-appearance');
  await closeSheet(page);

  await tapRow(page, translate('common:currency.title'));
  await captureScreen(page, 'settings-currency');
  await closeSheet(page);

  await tapRow(page, translate('settings:servers.routeServerUrl.row'));
  await saveText(page, 'http://osrm.example.org');
  await captureScreen(page, 'settings-server-error');

  await saveText(page, 'osrm.example.org');
  await scrollToSection(page, translate('settings:about.section'));
  await captureScreen(page, 'settings-custom-server');
});

test('About', async ({ page }) => {
  await openApp(page);
  await openSettings(page);
  await tapRow(page, translate('settings:about.title'));
  await captureScreen(page, 'about');

  await scrollToSection(page, translate('about:credits.section'));
  await captureScreen(page, 'about-credits');
});

test('Genre Picker', async ({ page }) => {
  await openApp(page, { data: 'sample' });
  await openNewEvent(page);
  await tapRow(page, translate('editor:chooseGenre'));
  await page.getByRole('radio', { name: translate('genres:builtIn.Jazz') }).tap();
  await tapRow(page, translate('genres:builtIn.Jazz'));
  await captureScreen(page, 'genre-picker');

  await page.getByRole('searchbox').fill('Sumo');
  await captureScreen(page, 'genre-picker-no-match');

  await tapButton(page, translate('genres:noMatch.create', { name: 'Sumo' }));
  await captureScreen(page, 'genre-new');

  await saveText(page, 'Contemporary ceramics workshop');
  await tapRow(page, 'Contemporary ceramics workshop');
  await page.getByRole('searchbox').fill('on');
  await captureScreen(page, 'genre-picker-search');
});

test('Manage genres', async ({ page }) => {
  await openApp(page, { data: 'sample' });
  await openSettings(page);
  await tapRow(page, translate('genres:manageTitle'));
  await captureWhenVisible(page.getByText('Pottery', { exact: true }).last(), 'genres');

  await tapRow(page, 'Pottery');
  await saveText(page, translate('genres:builtIn.Jazz'));
  await captureScreen(page, 'genres-edit-error');

  await tapButton(page, translate('genres:deletion.action'));
  await captureScreen(page, 'genres-delete');
});

test('Manage tags', async ({ page }) => {
  await openApp(page, { data: 'sample' });
  await openSettings(page);
  await tapRow(page, translate('tags:title'));
  await captureScreen(page, 'tags');

  await tapRow(page, 'cafe');
  await captureScreen(page, 'tags-menu');

  await tapButton(page, translate('tags:merge.action'));
  await captureScreen(page, 'tags-merge-target');
  await closeSheet(page);

  await tapRow(page, 'cafe');
  await tapButton(page, translate('tags:rename.action'));
  await captureScreen(page, 'tags-rename');

  await saveText(page, 'live');
  await captureScreen(page, 'tags-merge');
  await tapButton(page, translate('tags:merge.confirm'));

  await tapRow(page, 'live');
  await tapButton(page, translate('tags:deletion.action'));
  await captureScreen(page, 'tags-delete');
  await tapButton(page, translate('common:cancel'));

  await page.getByRole('searchbox').fill('opera');
  await captureScreen(page, 'tags-no-match');
});

test('Manage tags without tags', async ({ page }) => {
  await openApp(page);
  await openSettings(page);
  await tapRow(page, translate('tags:title'));
  await captureScreen(page, 'tags-empty');
});
