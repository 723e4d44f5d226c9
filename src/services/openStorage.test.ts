import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';

import { createTestContext, launchContext } from '../../test/support/createTestContext';
import { buildDeviceLocale } from '../../test/support/createTestDependencies';
import { readAllEvents, seedEvent } from '../../test/support/seedData';
import { NewerSchemaError } from '../database/migrateDatabase';
import { getSettings } from '../database/repositories/settingsRepository';

function getAmericanLocale() {
  return buildDeviceLocale({ currency: 'USD', usesMetricSystem: false });
}

test("takes the default currency and distance unit from the device's region", async () => {
  const { database } = await createTestContext({ getDeviceLocale: getAmericanLocale });

  expect(await getSettings(database)).toMatchObject({ currency: 'USD', routeUnits: 'mi' });
});

test("keeps the settings when the device's region changes", async () => {
  const context = await createTestContext();

  const { database } = await launchContext({ ...context, getDeviceLocale: getAmericanLocale });

  expect(await getSettings(database)).toMatchObject({ currency: 'JPY', routeUnits: 'km' });
});

test('creates 64 built-in genres, each with its own icon from the icon font', async () => {
  const { database } = await createTestContext();

  const genres = await database.selectFrom('genre').select('iconKey').distinct().execute();

  expect(genres.filter(genre => genre.iconKey in glyphMap)).toHaveLength(64);
});

test('refuses a newer schema without changing the data', async () => {
  const context = await createTestContext();
  await seedEvent(context);
  await context.sqlDriver.execute('PRAGMA user_version = 99');

  await expect(launchContext(context)).rejects.toThrow(NewerSchemaError);

  expect(await readAllEvents(context)).toHaveLength(1);
});
