import type { Page } from '@playwright/test';

import { captureScreen, openApp, test, translate } from './support';

function tapButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name }).tap();
}

async function openSettings(page: Page, data: 'empty' | 'sample' = 'sample'): Promise<void> {
  await openApp(page, { data });
  await tapButton(page, translate('settings:title'));
}

async function scrollToSection(page: Page, name: string): Promise<void> {
  await page.getByRole('heading', { name }).evaluate(heading => heading.scrollIntoView());
}

async function saveText(page: Page, text: string): Promise<void> {
  await page.getByRole('textbox').fill(text);
  await tapButton(page, translate('common:save'));
}

test('Settings and its sheets', async ({ page }) => {
  await openSettings(page);
  await captureScreen(page, 'settings');

  await tapButton(page, translate('settings:appearance.title'));
  await captureScreen(page, 'settings-appearance');
  await tapButton(page, translate('common:close'));

  await tapButton(page, translate('settings:servers.routeServerUrl.row'));
  await saveText(page, 'http://osrm.example.org');
  await captureScreen(page, 'settings-server-error');

  await saveText(page, 'osrm.example.org');
  await scrollToSection(page, translate('settings:about.section'));
  await captureScreen(page, 'settings-custom-server');
});

test('About', async ({ page }) => {
  await openSettings(page, 'empty');
  await tapButton(page, translate('settings:about.title'));
  await captureScreen(page, 'about');

  await scrollToSection(page, translate('about:credits.section'));
  await captureScreen(page, 'about-credits');
});

test('Genre Picker', async ({ page }) => {
  await openApp(page, { data: 'sample' });
  await tapButton(page, translate('home:addEvent'));
  await tapButton(page, translate('editor:chooseGenre'));
  await page.getByRole('radio', { name: translate('genres:builtIn.Jazz') }).tap();
  await tapButton(page, translate('genres:builtIn.Jazz') + ',');
  await captureScreen(page, 'genre-picker');

  await page.getByRole('searchbox').fill('Sumo');
  await captureScreen(page, 'genre-picker-no-match');

  await tapButton(page, translate('genres:noMatch.create', { name: 'Sumo' }));
  await captureScreen(page, 'genre-new');

  await saveText(page, 'Contemporary ceramics workshop');
  await tapButton(page, 'Contemporary ceramics workshop');
  await page.getByRole('searchbox').fill('on');
  await captureScreen(page, 'genre-picker-search');
});

test('Manage genres', async ({ page }) => {
  await openSettings(page);
  await tapButton(page, translate('genres:manageTitle'));
  await page.getByText('Pottery', { exact: true }).last().waitFor();
  await captureScreen(page, 'genres');

  await tapButton(page, 'Pottery');
  await saveText(page, translate('genres:builtIn.Jazz'));
  await captureScreen(page, 'genres-edit-error');

  await tapButton(page, translate('genres:deletion.action'));
  await captureScreen(page, 'genres-delete');
});

test('Manage tags', async ({ page }) => {
  await openSettings(page);
  await tapButton(page, translate('tags:title'));
  await captureScreen(page, 'tags');

  await tapButton(page, /^cafe, /);
  await captureScreen(page, 'tags-menu');

  await tapButton(page, translate('tags:merge.action'));
  await captureScreen(page, 'tags-merge-target');
  await tapButton(page, translate('common:close'));

  await tapButton(page, /^cafe, /);
  await tapButton(page, translate('tags:rename.action'));
  await captureScreen(page, 'tags-rename');

  await saveText(page, 'live');
  await captureScreen(page, 'tags-merge');
  await tapButton(page, translate('tags:merge.confirm'));

  await tapButton(page, /^live, /);
  await tapButton(page, translate('tags:deletion.action'));
  await captureScreen(page, 'tags-delete');
  await tapButton(page, translate('common:cancel'));

  await page.getByRole('searchbox').fill('opera');
  await captureScreen(page, 'tags-no-match');
});

test('Manage tags without tags', async ({ page }) => {
  await openSettings(page, 'empty');
  await tapButton(page, translate('tags:title'));
  await captureScreen(page, 'tags-empty');
});
