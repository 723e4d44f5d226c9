import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '../../../test/screens/renderComponent';
import { SwitchRow } from './SwitchRow';

test('requests the opposite state when pressed', () => {
  const onChange = jest.fn();
  renderComponent(<SwitchRow title="Map display" isOn onChange={onChange} />);

  fireEvent.press(screen.getByRole('switch', { name: 'Map display', checked: true }));

  expect(onChange).toHaveBeenCalledWith(false);
});
