import { Linking, Platform } from 'react-native';

import { linkOpener } from './linkOpener';

const COORDINATES = { lat: 51.5, lng: -0.000001 };

test.each([
  ['ios', COORDINATES, 'https://maps.apple.com/?q=A%26B%20%28Hall%29&ll=51.500000,-0.000001'],
  ['ios', null, 'https://maps.apple.com/?q=A%26B%20%28Hall%29'],
  ['android', COORDINATES, 'geo:51.500000,-0.000001?q=51.500000,-0.000001(A%26B%20%28Hall%29)'],
  ['android', null, 'geo:0,0?q=A%26B%20%28Hall%29'],
])('opens the maps app on %s with coordinates %j', async (platform, coordinates, expectedUrl) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await linkOpener.openMapsApp({ label: 'A&B (Hall)', coordinates });

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});

test('rejects when no app handles the URL', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No Activity found'));

  await expect(linkOpener.openUrl('https://example.org')).rejects.toThrow('No Activity found');
});
