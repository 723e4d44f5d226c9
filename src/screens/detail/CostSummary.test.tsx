import { screen } from '@testing-library/react-native';

import { renderComponent } from '../../../test/screens/renderComponent';
import { CostSummary } from './CostSummary';

test.each([
  [62_000, 12_000, '¥12,000 of ¥62,000, ¥50,000 left'],
  [62_000, null, '¥0 of ¥62,000, ¥62,000 left'],
  [8000, 8500, '¥8,500 of ¥8,000, ¥500 over'],
  [8000, 8000, '¥8,000 of ¥8,000, On budget'],
  [0, 650, '¥650 spent'],
])(
  'summarizes the budget %d and the actual %s',
  async (budgetMinor, actualMinor, expectedLabel) => {
    await renderComponent(<CostSummary totals={[{ currency: 'JPY', budgetMinor, actualMinor }]} />);

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  },
);
