import { noop } from 'es-toolkit';

import type { AppDependencies } from '../../src/interfaces/AppDependencies';
import type { DeviceLocale } from '../../src/interfaces/DeviceLocale';
import { FakeAddressSearch } from '../fakes/FakeAddressSearch';
import { FakeAttachmentPicker } from '../fakes/FakeAttachmentPicker';
import { FakeCamera } from '../fakes/FakeCamera';
import { FakeClock } from '../fakes/FakeClock';
import { FakeFileExchange } from '../fakes/FakeFileExchange';
import { FakeHaptics } from '../fakes/FakeHaptics';
import { FakeImageResizer } from '../fakes/FakeImageResizer';
import { FakeLinkOpener } from '../fakes/FakeLinkOpener';
import { FakeNotifier } from '../fakes/FakeNotifier';
import { FakePdfRenderer } from '../fakes/FakePdfRenderer';
import { FakePdfViewer } from '../fakes/FakePdfViewer';
import { FakePhotoLibrary } from '../fakes/FakePhotoLibrary';
import { FakeRoutePlanner } from '../fakes/FakeRoutePlanner';
import { FakeTimePicker } from '../fakes/FakeTimePicker';
import { NodeArchiver } from '../fakes/NodeArchiver';
import { NodeFileStorage } from '../fakes/NodeFileStorage';
import { SqlJsDriver } from '../fakes/SqlJsDriver';

export function buildDeviceLocale(overrides: Partial<DeviceLocale> = {}): DeviceLocale {
  return {
    languageTag: 'en-GB',
    currency: 'JPY',
    decimalSeparator: '.',
    groupingSeparator: ',',
    usesMetricSystem: true,
    uses24HourClock: true,
    firstWeekday: 1,
    ...overrides,
  };
}

/** A fresh install on Saturday 2027-01-09 at 09:00. Each fake keeps its own type. */
export function createTestDependencies<Overrides extends Partial<AppDependencies> = object>(
  overrides?: Overrides,
) {
  const fileStorage = overrides?.fileStorage ?? new NodeFileStorage();
  const addressSearch = new FakeAddressSearch();
  const routePlanner = new FakeRoutePlanner();
  const reportedErrors: unknown[] = [];
  const dependencies = {
    sqlDriver: new SqlJsDriver(),
    fileStorage,
    archiver: new NodeArchiver(),
    clock: new FakeClock('2027-01-09T09:00'),
    reportError: error => {
      reportedErrors.push(error);
    },
    getDeviceLocale: () => buildDeviceLocale(),
    createAddressSearch: () => addressSearch,
    createRoutePlanner: () => routePlanner,
    adGate: { showIfDue: () => Promise.resolve() },
    notifier: new FakeNotifier(),
    camera: new FakeCamera(),
    photoLibrary: new FakePhotoLibrary(),
    attachmentPicker: new FakeAttachmentPicker(),
    imageResizer: new FakeImageResizer(fileStorage),
    pdfRenderer: new FakePdfRenderer(fileStorage),
    pdfViewer: new FakePdfViewer(),
    fileExchange: new FakeFileExchange(fileStorage),
    linkOpener: new FakeLinkOpener(),
    haptics: new FakeHaptics(),
    setSystemAppearance: noop,
    timePicker: new FakeTimePicker(),
    TileMap: null,
  } satisfies AppDependencies;
  const fakes = { ...dependencies, addressSearch, routePlanner, reportedErrors };
  const defaults: Omit<typeof fakes, keyof Overrides> = fakes;
  return Object.assign(defaults, overrides);
}

export type TestDependencies = ReturnType<typeof createTestDependencies<object>>;
