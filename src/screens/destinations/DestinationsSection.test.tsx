import { screen } from '@testing-library/react-native';

import { pressButton, pressControl, typeText } from '../../../test/screens/controls';
import {
  editDestinations,
  PARK,
  STATION,
  UNLOCATED_BAR,
} from '../../../test/screens/destinationActions';

test.each([
  ['Move Tokyo Station up', [STATION, PARK, UNLOCATED_BAR]],
  ['Move Tokyo Station down', [PARK, UNLOCATED_BAR, STATION]],
])('"%s" changes the stored order', async (label, expectedDestinations) => {
  const { saveAndReadEvent } = await editDestinations([PARK, STATION, UNLOCATED_BAR]);

  await pressButton(label);

  expect((await saveAndReadEvent()).destinations).toEqual(expectedDestinations);
});

test('disables a move past either end of the list', async () => {
  await editDestinations([PARK, STATION]);

  expect(screen.getByLabelText('Move Yoyogi Park up')).toBeDisabled();
  expect(screen.getByLabelText('Move Tokyo Station down')).toBeDisabled();
});

test('a renamed destination keeps its index and its address', async () => {
  const { saveAndReadEvent } = await editDestinations([PARK, STATION]);

  await pressButton(/^Yoyogi Park, /);
  await typeText('Name', 'Picnic spot');
  await pressButton('Save destination');

  expect((await saveAndReadEvent()).destinations).toEqual([
    { ...PARK, name: 'Picnic spot' },
    STATION,
  ]);
});

test('removes a destination', async () => {
  const { saveAndReadEvent } = await editDestinations([PARK, STATION]);

  await pressButton(/^Yoyogi Park, /);
  await pressButton('Remove destination');

  expect((await saveAndReadEvent()).destinations).toEqual([STATION]);
});

test('removes the only destination', async () => {
  const { saveAndReadEvent } = await editDestinations([PARK]);

  await pressButton(/^Yoyogi Park, /);
  await pressButton('Remove destination');

  expect(screen.queryByText('Yoyogi Park')).not.toBeOnTheScreen();
  expect((await saveAndReadEvent()).destinations).toEqual([]);
});

test('stores the map-display switch', async () => {
  const { saveAndReadEvent } = await editDestinations();

  await pressControl('switch', 'Map display');

  expect((await saveAndReadEvent()).mapDisplay).toBe(true);
});
