import { screen } from '@testing-library/react-native';

import { selectOption } from '../../../test/screens/controls';
import { openNewEvent, openSavedEvent } from '../../../test/screens/editorActions';
import { pickDate } from '../../../test/screens/pickerActions';
import { createTestContext } from '../../../test/support/createTestContext';
import { seedEvent } from '../../../test/support/seedData';

test.each([
  ['2027-01-10', 'Want'],
  ['2027-01-09', 'Went'],
])('a new event on %s is in %s', async (date, expectedList) => {
  await openNewEvent(await createTestContext());

  await pickDate('Date', date);

  expect(screen.getByRole('radio', { name: expectedList })).toBeChecked();
});

test('a past date does not move a new event to Went', async () => {
  await openNewEvent(await createTestContext());
  await pickDate('Date', '2027-01-10');

  await pickDate('Date', '2027-01-01');

  expect(screen.getByRole('radio', { name: 'Want' })).toBeChecked();
});

test('a future date keeps a list that the user has selected', async () => {
  await openNewEvent(await createTestContext());
  await selectOption('Went');

  await pickDate('Date', '2027-01-10');

  expect(screen.getByRole('radio', { name: 'Went' })).toBeChecked();
});

test('a future date keeps the list of a saved event', async () => {
  const context = await createTestContext();
  await seedEvent(context, { list: 'went' });
  await openSavedEvent(context);

  await pickDate('Date', '2027-01-10');

  expect(screen.getByRole('radio', { name: 'Went' })).toBeChecked();
});
