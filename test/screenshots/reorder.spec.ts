import {
  captureWhenVisible,
  getButton,
  longPressElement,
  openApp,
  selectList,
  tapButton,
  test,
  translate,
} from './support';

test('the menu of a held card, and Undo', async ({ page }) => {
  const label = translate('home:reorder.moveToEdge.bottom');
  await openApp(page, { data: 'sample' });
  await selectList(page, 'want');
  await page.getByText(translate('home:past.message')).waitFor();

  await longPressElement(page.getByTestId('event-card').first());
  await captureWhenVisible(getButton(page, label), 'home-reorder-menu');

  await tapButton(page, label);
  await captureWhenVisible(page.getByRole('status'), 'home-moved-to-bottom');
});
