import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '../../../test/screens/renderComponent';
import { CurrencySheet } from './CurrencySheet';

function renderSheet() {
  const onSelect = jest.fn();
  renderComponent(
    <CurrencySheet
      isOpen
      value="JPY"
      suggestedCurrencies={['NOK']}
      onClose={jest.fn()}
      onSelect={onSelect}
    />,
  );
  return onSelect;
}

test('lists the selected and the suggested currencies first', () => {
  renderSheet();

  const [firstRow, secondRow] = screen.getAllByRole('radio');

  expect(firstRow).toHaveAccessibleName(/^JPY/);
  expect(secondRow).toHaveAccessibleName(/^NOK/);
});

test.each(['kwd', 'ＫＷＤ ', 'Kuwait'])('finds KWD by "%s"', query => {
  const onSelect = renderSheet();

  fireEvent.changeText(screen.getByRole('searchbox'), query);
  fireEvent.press(screen.getByRole('radio'));

  expect(onSelect).toHaveBeenCalledWith('KWD');
});

test('says when no currency matches', () => {
  renderSheet();

  fireEvent.changeText(screen.getByRole('searchbox'), 'zzz');

  expect(screen.getByText('No currency matches')).toBeOnTheScreen();
});
