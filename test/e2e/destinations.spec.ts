import {
  addDestination,
  getAd,
  getCandidates,
  searchAddress,
  startAdCounter,
} from './pages/destinationPage';
import { fillEvent, saveEvent } from './pages/editorPage';
import { getCard } from './pages/homePage';
import {
  expect,
  getButton,
  getHeading,
  openApp,
  selectTab,
  tapElement,
  tapButton,
  test,
  toggleSwitch,
} from './support';

test('acceptance 7: only the second address search shows an ad, and each lists at most 5 candidates', async ({
  page,
}) => {
  await openApp(page);
  const getAdCount = await startAdCounter(page);
  await tapButton(page, 'Add event');
  await tapButton(page, 'Add destination');

  await searchAddress(page, 'Yoyogi Park');
  await expect(getCandidates(page)).toHaveCount(3);
  expect(await getAdCount()).toBe(0);

  await searchAddress(page, 'Tokyo');
  await expect(getCandidates(page)).toHaveCount(5);
  expect(await getAdCount()).toBe(1);
  await expect(getAd(page)).toBeHidden();
});

test('acceptance 8: a second address enables the route map, where walking changes the duration', async ({
  page,
}) => {
  const routeButton = getButton(page, 'Show Route Map');
  await openApp(page);
  await tapButton(page, 'Add event');
  await fillEvent(page, { title: 'Tokyo walk' });
  await addDestination(page, 'Yoyogi Park');
  await toggleSwitch(page, 'Map display');
  await saveEvent(page);

  await tapElement(getCard(page, 'Tokyo walk'));
  await expect(routeButton).toBeDisabled();

  await tapButton(page, 'Edit');
  await addDestination(page, 'Tokyo Station');
  await saveEvent(page);
  await expect(routeButton).toBeEnabled();

  const getAdCount = await startAdCounter(page);
  await routeButton.tap();
  await expect(getHeading(page, '14 min')).toBeVisible();
  await selectTab(page, 'Walking');
  await expect(getHeading(page, '1 h 28 min')).toBeVisible();
  expect(await getAdCount()).toBe(1);
});
