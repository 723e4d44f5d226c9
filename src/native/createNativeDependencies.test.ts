import notifee from '@notifee/react-native';
import { setAccessToken } from '@rnmapbox/maps';
import { open } from 'react-native-nitro-sqlite';

import { unavailableAdGate } from './adGate';
import { createNativeDependencies } from './createNativeDependencies';

jest.mock('@bam.tech/react-native-image-resizer', () => ({}));
jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('@react-native-documents/viewer', () => ({}));
jest.mock('@rnmapbox/maps', () => ({ setAccessToken: jest.fn() }));
jest.mock('axios', () => ({ create: jest.fn() }));
jest.mock('react-native-fs', () => ({ TemporaryDirectoryPath: '/container/tmp/' }));
jest.mock('react-native-haptic-feedback', () => ({}));
jest.mock('react-native-html-to-pdf', () => ({}));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-localize', () => ({ getTimeZone: () => 'Asia/Tokyo' }));
jest.mock('react-native-nitro-sqlite', () => ({ open: jest.fn() }));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-vision-camera', () => ({}));

beforeEach(() => {
  jest.clearAllMocks();
});

test('uses the ad gate of the entry file', () => {
  expect(createNativeDependencies(unavailableAdGate).adGate).toBe(unavailableAdGate);
});

test('registers the background notification handler before the app mounts', () => {
  createNativeDependencies(unavailableAdGate);

  expect(notifee.onBackgroundEvent).toHaveBeenCalledTimes(1);
});

test('leaves the database closed, so that the app can show a failure to open it', () => {
  createNativeDependencies(unavailableAdGate);

  expect(open).not.toHaveBeenCalled();
});

test('does not start Mapbox at launch', () => {
  createNativeDependencies(unavailableAdGate);

  expect(setAccessToken).not.toHaveBeenCalled();
});
