import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '../../../test/screens/renderComponent';
import { AppText } from '../AppText';
import { ErrorBoundary } from './ErrorBoundary';

test('renders its children again after Try again', () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  let shouldThrow = true;
  function Content() {
    if (shouldThrow) {
      throw new Error('render failed');
    }
    return <AppText>Recovered</AppText>;
  }
  renderComponent(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );

  shouldThrow = false;
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
