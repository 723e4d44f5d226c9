import { fireEvent, screen } from '@testing-library/react-native';

import { version } from '../../../package.json';
import { expectText, pressControl } from '../../../test/screens/controls';
import { openSettingsRow } from '../../../test/screens/settingsActions';
import { createTestContext } from '../../../test/support/createTestContext';
import { updateSettings } from '../../database/repositories/settingsRepository';

function openAbout(context) {
  return openSettingsRow(context, /^About Wend/);
}

test('shows the version of package.json', async () => {
  await openAbout(await createTestContext());

  await expectText(`version ${version}`);
});

test('names a custom server as the recipient of searches', async () => {
  const context = await createTestContext();
  await updateSettings(context.database, { addressServerUrl: 'https://geo.example.org' });

  await openAbout(context);

  await expectText('Your search and your phone’s language go to geo.example.org.');
});

test('names Mapbox as a recipient in a build with a tile map', async () => {
  await openAbout(await createTestContext({ TileMap: () => null }));

  await expectText(/^Mapbox gets/);
});

test('omits Mapbox as a recipient in a build without a tile map', async () => {
  await openAbout(await createTestContext());

  await expectText('When you open a route');
  expect(screen.queryByText(/^Mapbox gets/)).toBeNull();
});

test('a credit opens its link', async () => {
  const context = await createTestContext();
  await openAbout(context);

  fireEvent.press(screen.getByRole('link', { name: /^OpenStreetMap/ }));

  expect(context.linkOpener.openedUrls).toEqual(['https://www.openstreetmap.org/copyright']);
});

test('reports a link that no app can open', async () => {
  const context = await createTestContext();
  jest.spyOn(context.linkOpener, 'openUrl').mockRejectedValue(new Error('no browser'));
  await openAbout(context);

  await pressControl('link', /^Nominatim/);

  await expectText('The link could not be opened.');
});
