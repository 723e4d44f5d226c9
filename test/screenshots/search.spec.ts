import {
  captureScreen,
  captureWhenVisible,
  closeSheet,
  getButton,
  openApp,
  openInsights,
  tapButton,
  test,
  translate,
} from './support';

test('the count and totals of a search in both lists', async ({ page }) => {
  await openApp(page, { data: 'sample' });
  await page.getByRole('checkbox', { name: translate('home:search.allLists'), exact: true }).tap();
  await page.getByRole('searchbox').fill('tour #live');
  await captureWhenVisible(page.getByTestId('result-summary'), 'search-results');
});

test('alternatives to a search without a match', async ({ page }) => {
  await openApp(page, { data: 'sample' });
  await page.getByRole('searchbox').fill('friends');
  const alternatives = page.getByTestId('event-list').getByRole('button', { name: /#friends/ });
  await page.getByText(translate('home:noMatch.title')).waitFor();
  await captureWhenVisible(alternatives.first(), 'search-alternatives');

  await tapButton(page, translate('home:tags.chip'));
  await captureWhenVisible(
    page.getByText(translate('home:tags.noneListedTitle')),
    'search-no-tags',
  );
});

test('filters from Insights', async ({ page }) => {
  await openApp(page, { data: 'sample' });
  await openInsights(page);
  await page.getByRole('button', { name: /^family/ }).tap();
  await getButton(page, translate('home:filters.remove', { name: '#family' })).waitFor();
  await tapButton(page, translate('home:tags.chip'));
  await page.getByRole('checkbox', { name: /^#abroad/ }).tap();
  await captureScreen(page, 'search-tag-sheet');

  await closeSheet(page);
  await captureScreen(page, 'search-active-filters');
});
