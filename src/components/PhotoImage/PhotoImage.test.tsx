import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'react-native';

import { renderComponent } from '../../../test/screens/renderComponent';
import { PhotoImage } from './PhotoImage';

function renderMissingPhoto() {
  renderComponent(<PhotoImage uri="file:///missing.jpg" label="Photo 1" />);
  fireEvent(screen.UNSAFE_getByType(Image), 'error');
}

test('shows a placeholder for a missing file', () => {
  renderMissingPhoto();

  expect(screen.getByRole('img')).toHaveAccessibleName('Photo unavailable');
});

test('loads a new uri after a failure', () => {
  renderMissingPhoto();

  screen.rerender(<PhotoImage uri="file:///present.jpg" label="Photo 2" />);

  expect(screen.getByRole('img')).toHaveAccessibleName('Photo 2');
});
