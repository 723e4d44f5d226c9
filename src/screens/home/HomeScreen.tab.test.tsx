import { screen } from '@testing-library/react-native';

import { pressControl } from '../../../test/screens/controls';
import { renderApp } from '../../../test/screens/renderApp';
import { createTestContext } from '../../../test/support/createTestContext';

test('a fresh install opens Went', async () => {
  await renderApp(await createTestContext());

  expect(await screen.findByRole('tab', { name: 'Went' })).toBeSelected();
});

test('the next launch opens the selected tab', async () => {
  const context = await createTestContext();
  await renderApp(context);
  await pressControl('tab', 'Want');
  screen.unmount();

  // The query cache belongs to the dependencies object, so a copy starts without one.
  await renderApp({ ...context });

  expect(await screen.findByRole('tab', { name: 'Want' })).toBeSelected();
});
