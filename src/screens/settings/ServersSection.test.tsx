import { screen } from '@testing-library/react-native';

import { FakeAddressSearch } from '../../../test/fakes/FakeAddressSearch';
import { expectText, pressButton, typeText } from '../../../test/screens/controls';
import { openSettingsRow } from '../../../test/screens/settingsActions';
import { createTestContext } from '../../../test/support/createTestContext';
import { getSettings, updateSettings } from '../../database/repositories/settingsRepository';

async function saveUrl(url) {
  await typeText('Server URL', url);
  await pressButton('Save');
}

test('the address client receives the normalized URL', async () => {
  const createAddressSearch = jest.fn(() => new FakeAddressSearch());
  await openSettingsRow(await createTestContext({ createAddressSearch }), /^Address search/);
  const [getBaseUrl] = createAddressSearch.mock.lastCall;

  await saveUrl(' HTTPS://ｇｅｏ.Example.org/ ');

  await expectText('Server saved');
  expect(await getBaseUrl()).toBe('https://geo.example.org');
});

test('the row shows the saved route server', async () => {
  await openSettingsRow(await createTestContext(), /^Routes, routing.openstreetmap.de$/);

  await saveUrl('https://osrm.example.org');

  expect(await screen.findByLabelText('Routes, osrm.example.org')).toBeOnTheScreen();
});

test('rejects a cleartext URL with the reason', async () => {
  const context = await createTestContext();
  await openSettingsRow(context, /^Routes/);

  await saveUrl('http://osrm.example.org');

  await expectText(/^Wend only makes encrypted connections/);
  expect((await getSettings(context.database)).routeServerUrl).toBeNull();
});

test('a reset clears only that server', async () => {
  const context = await createTestContext();
  await updateSettings(context.database, {
    addressServerUrl: 'https://geo.example.org',
    routeServerUrl: 'https://osrm.example.org',
  });
  await openSettingsRow(context, /^Routes/);

  await pressButton('Reset to default');

  await expectText('Using the default server');
  expect(await getSettings(context.database)).toMatchObject({
    addressServerUrl: 'https://geo.example.org',
    routeServerUrl: null,
  });
});
