import { screen } from '@testing-library/react-native';

import { openSettings } from '../../../test/screens/settingsActions';
import { createTestContext } from '../../../test/support/createTestContext';

jest.mock('ical.js', () => {
  throw new Error('ical.js was evaluated before its first use');
});
jest.mock('papaparse', () => {
  throw new Error('papaparse was evaluated before its first use');
});

test('launches and opens Settings without evaluating ical.js or papaparse', async () => {
  await openSettings(await createTestContext());

  expect(await screen.findByRole('button', { name: /^Import calendar/ })).toBeOnTheScreen();
});
