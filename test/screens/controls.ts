import { act, fireEvent, screen } from '@testing-library/react-native';

type Name = string | RegExp;

const FRAME_DURATION_MS = 16;

/** Advances the fake timers by one frame, in which finished queries notify their components. */
export async function advanceFrame(): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(FRAME_DURATION_MS));
}

/** Runs `triggerUpdate` inside `act`, and renders the frame that follows it. */
export async function performAction(triggerUpdate: () => unknown): Promise<void> {
  await act(async () => void triggerUpdate());
  await advanceFrame();
}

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

/** Presses the button twice with no render in between, as a quick double tap can. */
export async function pressButtonTwice(name: Name): Promise<void> {
  const button = await screen.findByRole('button', { name });
  await performAction(() => {
    fireEvent.press(button);
    fireEvent.press(button);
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
