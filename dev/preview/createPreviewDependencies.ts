import { describeError } from '../../src/domain/describeError';
import type { AppDependencies } from '../../src/interfaces/AppDependencies';
import { createSystemClock } from '../../src/native/clock';
import { getDeviceLocale } from '../../src/native/deviceLocale';
import { FakeAddressSearch } from '../../test/fakes/FakeAddressSearch';
import { FakeRoutePlanner } from '../../test/fakes/FakeRoutePlanner';
import { FflateArchiver } from '../../test/fakes/FflateArchiver';
import { createBrowserAttachmentPicker } from '../adapters/browserAttachmentPicker';
import { createBrowserCamera } from '../adapters/browserCamera';
import { createBrowserFileExchange } from '../adapters/browserFileExchange';
import { BrowserFileStorage } from '../adapters/BrowserFileStorage';
import { browserHaptics } from '../adapters/browserHaptics';
import { createBrowserImageResizer } from '../adapters/browserImageResizer';
import { browserLinkOpener } from '../adapters/browserLinkOpener';
import { BrowserNotifier } from '../adapters/BrowserNotifier';
import { createBrowserPdfRenderer } from '../adapters/browserPdfRenderer';
import { createBrowserPdfViewer } from '../adapters/browserPdfViewer';
import { browserPhotoLibrary } from '../adapters/browserPhotoLibrary';
import { browserTimePicker } from '../adapters/browserTimePicker';
import { IndexedDbSqlDriver } from '../adapters/IndexedDbSqlDriver';
import { FakeAdGate } from '../ads';
import type { PreviewOptions } from './previewOptions';
import type { PreviewStore } from './previewStore';

export async function createPreviewDependencies(options: PreviewOptions, store: PreviewStore) {
  const fileStorage = await BrowserFileStorage.load(store.fileStore);
  // react-native-localize reads the browser's settings when it runs in one.
  const locale = getDeviceLocale();
  const isOffline = options.network === 'offline';
  const addressSearch = new FakeAddressSearch({ isOffline });
  const routePlanner = new FakeRoutePlanner({ isOffline });
  const adGate = new FakeAdGate();

  return {
    sqlDriver: await IndexedDbSqlDriver.load(store.databaseStore),
    fileStorage,
    archiver: new FflateArchiver(fileStorage),
    clock: createSystemClock(),
    reportError: error => console.warn(describeError(error)),
    getDeviceLocale: () => ({ ...locale, currency: options.currency ?? locale.currency }),
    createAddressSearch: () => addressSearch,
    createRoutePlanner: () => routePlanner,
    adGate,
    notifier: new BrowserNotifier(options.notifications === 'granted'),
    camera: createBrowserCamera(options.camera === 'granted'),
    photoLibrary: browserPhotoLibrary,
    attachmentPicker: createBrowserAttachmentPicker(fileStorage),
    imageResizer: createBrowserImageResizer(fileStorage),
    pdfRenderer: createBrowserPdfRenderer(fileStorage),
    pdfViewer: createBrowserPdfViewer(fileStorage),
    fileExchange: createBrowserFileExchange(fileStorage),
    linkOpener: browserLinkOpener,
    haptics: browserHaptics,
    setSystemAppearance: appearance => {
      adGate.appearance = appearance;
    },
    timePicker: browserTimePicker,
    TileMap: null,
  } satisfies AppDependencies;
}
