import { screen } from '@testing-library/react-native';

import { buildRule } from '../../../test/builders/events';
import { pressButton } from '../../../test/screens/controls';
import { openFirstDetail } from '../../../test/screens/detailActions';
import { createSeriesFixture } from '../../../test/support/seriesFixture';

beforeEach(async () => {
  const series = await createSeriesFixture({ recurrence: buildRule() });
  await series.editOccurrence('2027-09-27', 'thisOne', { list: 'went' });
  await openFirstDetail(series.context);
  await pressButton('Show all 53 dates');
  await screen.findByRole('button', { name: /^Mon 27 Sept? 2027, This/ });
});

function getFirstDateRow() {
  return screen.getAllByRole('button', { name: /^Mon \d+ / })[0];
}

test('opens two dates before the event that Detail shows', () => {
  expect(getFirstDateRow()).toHaveAccessibleName(/^Mon 13 Sept? 2027/);
});

test('shows the earlier dates on request', async () => {
  await pressButton('Show 28 earlier dates');

  expect(getFirstDateRow()).toHaveAccessibleName(/^Mon 1 Mar 2027/);
});
