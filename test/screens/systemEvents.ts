import { AppState, BackHandler } from 'react-native';

import { performAction } from './controls';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

/** The newest listener is first, which is the order that Android calls them in. */
let backListeners: BackListener[] = [];

beforeEach(() => jest.mocked(AppState.addEventListener).mockClear());

// Jest loads the iOS BackHandler, which ignores its listeners.
beforeEach(() => {
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    backListeners = [listener, ...backListeners];
    return {
      remove: () => {
        backListeners = backListeners.filter(other => other !== listener);
      },
    };
  });
});

/** Calls the back listeners until one of them handles the press. */
export async function pressHardwareBack(): Promise<void> {
  await performAction(() => backListeners.some(listener => listener()));
}

/** Notifies the app's listeners that it has returned from the background. */
export async function enterForeground(): Promise<void> {
  const listeners = jest
    .mocked(AppState.addEventListener)
    .mock.calls.map(([, listener]) => listener);
  await performAction(() => listeners.forEach(listener => listener('active')));
}
