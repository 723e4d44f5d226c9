import { screen } from '@testing-library/react-native';

import { openSeededDetail } from '../../../test/screens/detailActions';

test.each([
  ['23:30', 'Sat 9 Jan 2027 · 22:00–23:30'],
  ['01:00', 'Sat 9 Jan 2027 · 22:00–01:00 the next day'],
])('shows the end time %s', async (endTime, expectedText) => {
  await openSeededDetail({ date: '2027-01-09', startTime: '22:00', endTime });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
