import { act, fireEvent, screen } from '@testing-library/react-native';

type Name = string | RegExp;

interface TouchPoint {
  pageX: number;
  pageY: number;
}

const FRAME_DURATION_MS = 16;
const DOUBLE_TAP_POINT = { pageX: 100, pageY: 100 };

/** Advances the fake timers by one frame, in which finished queries notify their components. */
export async function advanceFrame(): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(FRAME_DURATION_MS));
}

/** Runs `triggerUpdate` inside `act`, and renders the frame that follows it. */
export async function performAction(triggerUpdate: () => unknown): Promise<void> {
  await act(async () => void triggerUpdate());
  await advanceFrame();
}

/** Presses without a touch point, so `DoubleTapGuard` accepts every call. */
export async function pressControl(role: string, name: Name): Promise<void> {
  const control = await screen.findByRole(role, { name });
  await performAction(() => fireEvent.press(control));
}

export function pressButton(name: Name): Promise<void> {
  return pressControl('button', name);
}

export function selectOption(name: Name): Promise<void> {
  return pressControl('radio', name);
}

function fireTap(control: typeof screen.root, point: TouchPoint): void {
  // fireEvent has no capture phase.
  const { onStartShouldSetResponderCapture } = screen.getByTestId('double-tap-guard').props;
  onStartShouldSetResponderCapture({ nativeEvent: point });
  fireEvent.press(control);
}

/** Presses with a touch at `point`, to which `DoubleTapGuard` applies. */
export async function tapButtonAt(name: Name, point: TouchPoint): Promise<void> {
  const button = await screen.findByRole('button', { name });
  await performAction(() => fireTap(button, point));
}

/** Taps the button twice at one point with no render in between, as a quick double tap can. */
export async function pressButtonTwice(name: Name): Promise<void> {
  const button = await screen.findByRole('button', { name });
  await performAction(() => {
    fireTap(button, DOUBLE_TAP_POINT);
    fireTap(button, DOUBLE_TAP_POINT);
  });
}

/** Replaces the text of the input that has `label`. */
export async function typeText(label: string, text: string): Promise<void> {
  const input = await screen.findByLabelText(label);
  await performAction(() => fireEvent.changeText(input, text));
}

export async function expectText(text: string | RegExp): Promise<void> {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}
