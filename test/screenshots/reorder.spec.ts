import {
  captureWhenVisible,
  getButton,
  longPressElement,
  openApp,
  tapButton,
  test,
  translate,
} from './support';

test('the menu of a held card, and Undo', async ({ page }) => {
  const label = translate('home:reorder.moveToEdge.bottom');
  await openApp(page, { data: 'sample' });
  await page.getByText(translate('home:onThisDay.title')).waitFor();

  await longPressElement(page.getByTestId('event-card').first());
  await captureWhenVisible(getButton(page, label), 'home-reorder-menu');

  await tapButton(page, label);
  await captureWhenVisible(page.getByRole('status'), 'home-moved-to-bottom');
});
