import { act } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

/** The newest listener is first, which is the order that Android calls them in. */
let listeners: BackListener[] = [];

// Jest loads the iOS BackHandler, which ignores its listeners.
beforeEach(() => {
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners = [listener, ...listeners];
    return {
      remove: () => {
        listeners = listeners.filter(other => other !== listener);
      },
    };
  });
});

/** Calls the listeners until one of them handles the press. */
export async function pressHardwareBack(): Promise<void> {
  await act(async () => listeners.some(listener => listener()));
}
