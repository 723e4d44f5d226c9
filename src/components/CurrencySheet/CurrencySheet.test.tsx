import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '../../../test/screens/renderComponent';
import { CurrencySheet } from './CurrencySheet';

function renderSheet(value = 'JPY') {
  const onSelect = jest.fn();
  renderComponent(
    <CurrencySheet
      isOpen
      value={value}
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

test.each(['XTS', 'XXX', 'XAU'])('does not offer %s', code => {
  renderSheet();

  fireEvent.changeText(screen.getByRole('searchbox'), code);

  expect(screen.queryByRole('radio')).not.toBeOnTheScreen();
});

test('lists a selected currency that is not in circulation', () => {
  renderSheet('XAU');

  expect(screen.getByRole('radio', { name: /^XAU.*Gold/ })).toBeChecked();
});
