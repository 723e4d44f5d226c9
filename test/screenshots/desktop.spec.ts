import { captureWhenVisible, getButton, getHeading, getRow, getSheet, test } from './support';

test.use({
  viewport: { width: 1280, height: 800 },
  hasTouch: false,
  isMobile: false,
  locale: 'en-US',
});

test('the preview in a desktop window', async ({ page }) => {
  await page.clock.install({ time: '2027-03-02T09:00+09:00' });
  await page.goto('/');
  await captureWhenVisible(getRow(page, 'Aurora Lane: Winter Tour'), 'desktop-home');

  await getButton(page, 'Insights').click();
  await captureWhenVisible(getHeading(page, 'Spending by month'), 'desktop-insights');

  await getButton(page, 'Back').click();
  await getButton(page, 'Settings').click();
  await getRow(page, 'Time').click();
  await captureWhenVisible(getSheet(page), 'desktop-time-picker');
});
