import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { renderComponent } from '../../../test/screens/renderComponent';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { useSnackbar } from './SnackbarProvider';

function MoveButton({ action }) {
  const { showSnackbar } = useSnackbar();
  return <Button label="Move" onPress={() => showSnackbar({ message: 'Moved', action })} />;
}

function renderSnackbar(action?) {
  renderComponent(<MoveButton action={action} />);
  fireEvent.press(screen.getByRole('button', { name: 'Move' }));
}

test('announces its message', () => {
  renderSnackbar();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Moved');
});

test('disappears after 4 seconds', () => {
  renderSnackbar();

  act(() => jest.advanceTimersByTime(4000));

  expect(screen.queryByRole('status')).toBeNull();
});

test('restarts the timeout when the same message is shown again', () => {
  renderSnackbar();
  act(() => jest.advanceTimersByTime(3000));

  fireEvent.press(screen.getByRole('button', { name: 'Move' }));
  act(() => jest.advanceTimersByTime(3000));

  expect(screen.getByRole('status')).toHaveTextContent('Moved');
});

test('disappears when a sheet opens', () => {
  renderSnackbar();

  screen.rerender(<Sheet isOpen title="Delete?" onClose={jest.fn()} />);

  expect(screen.queryByText('Moved', { includeHiddenElements: true })).toBeNull();
});

test('runs its action and disappears', () => {
  const onPress = jest.fn();
  renderSnackbar({ label: 'Undo', onPress });

  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByRole('status')).toBeNull();
});
