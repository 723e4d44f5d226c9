import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '../../../test/screens/renderComponent';
import { AppText } from '../AppText';
import { ErrorBoundary } from './ErrorBoundary';

beforeEach(() => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
});

test('passes a render error to onError', () => {
  const error = new Error('render failed');
  const onError = jest.fn();
  function Content() {
    throw error;
  }

  renderComponent(
    <ErrorBoundary onError={onError}>
      <Content />
    </ErrorBoundary>,
  );

  expect(onError.mock.lastCall[0]).toBe(error);
});

test('renders its children again after Try again', () => {
  let shouldThrow = true;
  function Content() {
    if (shouldThrow) {
      throw new Error('render failed');
    }
    return <AppText>Recovered</AppText>;
  }
  renderComponent(
    <ErrorBoundary onError={jest.fn()}>
      <Content />
    </ErrorBoundary>,
  );

  shouldThrow = false;
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
