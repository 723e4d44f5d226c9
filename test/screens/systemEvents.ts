import { AppState, BackHandler, type AppStateStatus } from 'react-native';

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

async function emitAppState(appState: AppStateStatus): Promise<void> {
  const listeners = jest
    .mocked(AppState.addEventListener)
    .mock.calls.map(([, listener]) => listener);
  await performAction(() => listeners.forEach(listener => listener(appState)));
}

export function enterForeground(): Promise<void> {
  return emitAppState('active');
}

export function enterBackground(): Promise<void> {
  return emitAppState('background');
}
