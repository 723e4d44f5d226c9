import { screen } from '@testing-library/react-native';

import { renderComponent } from '../../../test/screens/renderComponent';
import { COLORS } from '../../theme/colors';
import { EventCosts } from './EventCosts';

beforeEach(() => {
  const totals = [
    { currency: 'JPY', budgetMinor: 5000, actualMinor: null },
    { currency: 'GBP', budgetMinor: 0, actualMinor: 1200 },
    { currency: 'EUR', budgetMinor: 4500, actualMinor: 6000 },
  ];
  renderComponent(<EventCosts totals={totals} />);
});

test('shows the first total, with a blank actual as 0', () => {
  expect(screen.getByText('¥0 of ¥5,000')).toBeOnTheScreen();
});

test('shows an overrun in a later currency in the error color', () => {
  expect(screen.getByText('€60.00')).toHaveStyle({ color: COLORS.light.error });
});

test('only counts a later currency that has no budget', () => {
  expect(screen.getByText('€60.00 of €45.00 +1 currency')).toBeOnTheScreen();
});
