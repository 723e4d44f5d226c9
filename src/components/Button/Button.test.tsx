import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '../../../test/screens/renderComponent';
import { Button } from './Button';

test.each(['isLoading', 'isDisabled'])('ignores a press while %s', propName => {
  const onPress = jest.fn();
  renderComponent(<Button label="Save" onPress={onPress} {...{ [propName]: true }} />);

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(onPress).not.toHaveBeenCalled();
});
