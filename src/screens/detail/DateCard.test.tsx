import { screen } from '@testing-library/react-native';

import { openSeededDetail } from '../../../test/screens/detailActions';

test.each([
  ['23:30', '22:00–23:30 · see this day'],
  ['01:00', '22:00–01:00 the next day · see this day'],
])('shows the end time %s', async (endTime, expectedText) => {
  await openSeededDetail({ startTime: '22:00', endTime });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
