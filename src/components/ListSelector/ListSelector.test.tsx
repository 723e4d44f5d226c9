import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '../../../test/screens/renderComponent';
import { ListSelector } from './ListSelector';

test('reports the pressed list', () => {
  const onChange = jest.fn();
  renderComponent(<ListSelector value="went" onChange={onChange} />);

  fireEvent.press(screen.getByRole('tab', { name: 'Want', selected: false }));

  expect(onChange).toHaveBeenCalledWith('want');
});

test('exposes radios in a radio group', () => {
  renderComponent(<ListSelector role="radiogroup" value="went" onChange={jest.fn()} />);

  expect(screen.getByRole('radio', { name: 'Went' })).toBeChecked();
});
