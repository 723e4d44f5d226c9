import { act, screen } from '@testing-library/react-native';

import { pressButton, pressButtonTwice, tapButtonAt } from '../../../test/screens/controls';
import { renderComponent } from '../../../test/screens/renderComponent';
import { IconButton } from '../IconButton';
import { Row } from '../Row';
import { GUARD_DURATION_MS } from './DoubleTapGuard';

const FIRST_POINT = { pageX: 100, pageY: 300 };

/** Returns the labels of the pressed controls, in order. */
function renderControls() {
  const pressedLabels = [];
  renderComponent(
    <>
      <Row title="First" onPress={() => pressedLabels.push('First')} />
      <Row title="Second" onPress={() => pressedLabels.push('Second')} />
      <IconButton
        isRepeatable
        icon="plus"
        label="More"
        onPress={() => pressedLabels.push('More')}
      />
    </>,
  );
  return pressedLabels;
}

function queryOverlay() {
  return screen.queryByTestId('double-tap-overlay', { includeHiddenElements: true });
}

test('counts a double tap with no render in between as one press', async () => {
  const pressedLabels = renderControls();

  await pressButtonTwice('First');

  expect(pressedLabels).toEqual(['First']);
});

test('ignores a second tap on another control near the same point', async () => {
  const pressedLabels = renderControls();

  await tapButtonAt('First', FIRST_POINT);
  await tapButtonAt('Second', { pageX: 110, pageY: 290 });

  expect(pressedLabels).toEqual(['First']);
});

test('accepts an immediate tap one row lower', async () => {
  const pressedLabels = renderControls();

  await tapButtonAt('First', FIRST_POINT);
  await tapButtonAt('Second', { pageX: 100, pageY: 344 });

  expect(pressedLabels).toEqual(['First', 'Second']);
});

test('covers the tapped point with an overlay', async () => {
  renderControls();

  await tapButtonAt('First', FIRST_POINT);

  expect(queryOverlay()).toHaveStyle({ left: 100, top: 300, width: 48, height: 48, margin: -24 });
});

test('accepts a tap at the same point after GUARD_DURATION_MS', async () => {
  const pressedLabels = renderControls();
  await tapButtonAt('First', FIRST_POINT);

  await act(() => jest.advanceTimersByTimeAsync(GUARD_DURATION_MS));
  expect(queryOverlay()).toBeNull();
  await tapButtonAt('First', FIRST_POINT);

  expect(pressedLabels).toEqual(['First', 'First']);
});

test('accepts both taps on a repeatable control', async () => {
  const pressedLabels = renderControls();

  await pressButtonTwice('More');

  expect(pressedLabels).toEqual(['More', 'More']);
});

test('accepts a press without a touch directly after a tap', async () => {
  const pressedLabels = renderControls();

  await tapButtonAt('First', FIRST_POINT);
  await pressButton('Second');

  expect(pressedLabels).toEqual(['First', 'Second']);
});
