import type { Page } from '@playwright/test';

import {
  captureScreen,
  captureWhenVisible,
  executeSql,
  getButton,
  getHeading,
  getSheet,
  injectFault,
  openApp,
  selectList,
  tapButton,
  test,
  translate,
} from './support';

test.beforeEach(({ page }) => openApp(page, { data: 'sample' }));

function openSortSheet(page: Page) {
  const mode = translate('home:sort.chip.date');
  return tapButton(page, translate('home:sort.chipLabel', { mode }));
}

async function selectAllInWant(page: Page) {
  await selectList(page, 'want');
  await openSortSheet(page);
  await tapButton(page, translate('selection:open'));
  await tapButton(page, translate('selection:selectAll'));
}

test('selecting cards and tagging them', async ({ page }) => {
  await openSortSheet(page);
  await captureWhenVisible(getSheet(page), 'selection-sort-sheet');

  await tapButton(page, translate('selection:open'));
  await getSheet(page).waitFor({ state: 'hidden' });
  await captureScreen(page, 'selection-none');

  await page.getByTestId('selectable-card').nth(0).tap();
  await page.getByTestId('selectable-card').nth(2).tap();
  await captureScreen(page, 'selection-some');

  await tapButton(page, translate('selection:tag.action'));
  await captureWhenVisible(getSheet(page), 'selection-tag');

  await page.getByLabel(translate('selection:tag.name')).fill('2026');
  await tapButton(page, translate('selection:tag.confirm'));
  await captureWhenVisible(getButton(page, translate('common:undo')), 'selection-tagged');
});

test('moving a selection', async ({ page }) => {
  await selectAllInWant(page);
  await captureScreen(page, 'selection-all');

  await tapButton(page, translate('selection:move.action'));
  await captureWhenVisible(getSheet(page), 'selection-move');
});

test('deleting a selection', async ({ page }) => {
  await selectAllInWant(page);
  await tapButton(page, translate('common:delete'));
  await captureWhenVisible(getSheet(page), 'selection-delete');
});

test('a failed count of a selection', async ({ page }) => {
  await selectAllInWant(page);
  await injectFault(page, 'sqlDriver', 'fail');
  await tapButton(page, translate('common:delete'));
  await captureWhenVisible(getSheet(page), 'selection-count-error');
});

test('the selection while loading', async ({ page }) => {
  await openSortSheet(page);
  await injectFault(page, 'sqlDriver', 'stall');
  await tapButton(page, translate('selection:open'));
  await captureWhenVisible(
    page.getByRole('progressbar', { name: translate('common:loading') }),
    'selection-loading',
  );
});

test('the selection after a load error', async ({ page }) => {
  await openSortSheet(page);
  await injectFault(page, 'sqlDriver', 'fail');
  await tapButton(page, translate('selection:open'));
  await captureWhenVisible(getButton(page, translate('common:tryAgain')), 'selection-load-error');
});

test('a selection without events', async ({ page }) => {
  await selectAllInWant(page);
  await executeSql(page, "UPDATE event SET list = 'went' WHERE date IS NOT NULL");
  await executeSql(page, 'DELETE FROM event WHERE date IS NULL');
  // The edit makes the screen read its events again.
  await tapButton(page, translate('selection:genre.action'));
  await page.getByText(translate('genres:noGenre')).tap();
  await captureWhenVisible(getHeading(page, translate('selection:empty.title')), 'selection-empty');
});
