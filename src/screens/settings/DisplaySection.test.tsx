import { screen } from '@testing-library/react-native';

import { buildBudgetItem } from '../../../test/builders/events';
import { expectText, pressButton, selectOption, typeText } from '../../../test/screens/controls';
import { saveForm } from '../../../test/screens/editorActions';
import { renderApp } from '../../../test/screens/renderApp';
import { openSettings, openSettingsRow } from '../../../test/screens/settingsActions';
import { enterForeground } from '../../../test/screens/systemEvents';
import { createTestContext } from '../../../test/support/createTestContext';
import { buildDeviceLocale } from '../../../test/support/createTestDependencies';
import { failStatement } from '../../../test/support/queryInspection';
import { readEvent, seedEvent } from '../../../test/support/seedData';
import { getSettings, updateSettings } from '../../database/repositories/settingsRepository';

function createContextWithLocale(overrides) {
  return createTestContext({ getDeviceLocale: () => buildDeviceLocale(overrides) });
}

test('the currency and the distance unit start from the region of the device', async () => {
  await openSettings(await createContextWithLocale({ currency: 'USD', usesMetricSystem: false }));

  expect(screen.getByLabelText('Currency, USD')).toBeOnTheScreen();
  expect(screen.getByLabelText('Distance, Miles')).toBeOnTheScreen();
});

test('a currency change affects new budget items only', async () => {
  const context = await createTestContext();
  const eventId = await seedEvent(context, { budgetItems: [buildBudgetItem()] });
  await openSettingsRow(context, /^Currency, JPY$/);

  await selectOption(/^EUR/);
  await pressButton('Back');
  await pressButton(/^Summer Fest, /);
  await pressButton('Edit');
  await pressButton('Add budget item');
  await typeText('Budget', '45');
  await pressButton('Done');
  await saveForm();

  expect((await readEvent(context, eventId)).budgetItems).toMatchObject([
    { currency: 'JPY', budgetMinor: 8000 },
    { currency: 'EUR', budgetMinor: 4500 },
  ]);
});

test('stores the distance unit', async () => {
  const context = await createTestContext();
  await openSettingsRow(context, /^Distance, Kilometres$/);

  await selectOption('Miles');

  await screen.findByLabelText('Distance, Miles');
  expect((await getSettings(context.database)).routeUnits).toBe('mi');
});

test('applies the dark appearance at once', async () => {
  await openSettingsRow(await createTestContext(), /^Appearance, System$/);

  await selectOption('Dark');

  await screen.findByLabelText('Appearance, Dark');
  expect(screen.getByText('Distance')).toHaveStyle({ color: '#eef2f0' });
});

test('applies the appearance to what the system draws', async () => {
  const setSystemAppearance = jest.fn();
  await openSettingsRow(await createTestContext({ setSystemAppearance }), /^Appearance/);

  await selectOption('Dark');

  await screen.findByLabelText('Appearance, Dark');
  expect(setSystemAppearance).toHaveBeenLastCalledWith('dark');
});

test('reports a setting that could not be saved', async () => {
  const context = await createTestContext();
  await openSettingsRow(context, /^Distance/);
  failStatement(context.sqlDriver, 'update "settings"');

  await selectOption('Miles');

  await expectText(/^This could not be saved/);
});

describe('language', () => {
  test.each([
    ['ja-JP', '設定'],
    ['de-DE', 'Settings'],
  ])('follows a device that is set to %s', async (languageTag, expectedLabel) => {
    await renderApp(await createContextWithLocale({ languageTag }));

    expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  test('follows a change of the device language on foreground', async () => {
    const deviceLocale = { languageTag: 'en-GB' };
    await renderApp(await createContextWithLocale(deviceLocale));

    deviceLocale.languageTag = 'ja-JP';
    await enterForeground();

    expect(await screen.findByLabelText('設定')).toBeOnTheScreen();
  });

  test('the setting overrides the device at once', async () => {
    await openSettingsRow(await createTestContext(), /^Language, System$/);

    await selectOption('日本語');

    expect(await screen.findByLabelText('言語, 日本語')).toBeOnTheScreen();
  });

  test('"System" returns to the language of the device', async () => {
    const context = await createContextWithLocale({ languageTag: 'ja-JP' });
    await updateSettings(context.database, { language: 'en' });
    await openSettingsRow(context, /^Language, English$/);

    await selectOption('System');

    expect(await screen.findByLabelText('言語, 端末の設定')).toBeOnTheScreen();
  });
});
