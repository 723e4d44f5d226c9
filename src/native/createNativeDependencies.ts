import { MAPBOX_ACCESS_TOKEN } from '@env';

import { createNominatimAddressSearch } from '../api/nominatimAddressSearch';
import { createOsrmRoutePlanner } from '../api/osrmRoutePlanner';
import type { AdGate } from '../interfaces/AdGate';
import type { AppDependencies } from '../interfaces/AppDependencies';
import { createArchiver } from './archiver';
import { attachmentPicker } from './attachmentPicker';
import { camera } from './camera';
import { createSystemClock } from './clock';
import { getDeviceLocale } from './deviceLocale';
import { fileExchange } from './fileExchange';
import { fileStorage } from './fileStorage';
import { haptics } from './haptics';
import { imageResizer } from './imageResizer';
import { linkOpener } from './linkOpener';
import { createNotifier } from './notifier';
import { createPdfRenderer } from './pdfRenderer';
import { pdfViewer } from './pdfViewer';
import { photoLibrary } from './photoLibrary';
import { reportError } from './reportError';
import { createSqlDriver } from './sqlDriver';
import { setSystemAppearance } from './systemAppearance';
import { createTileMap } from './tileMap';
import { createTimePicker } from './timePicker';

function getLanguageTag(): string {
  return getDeviceLocale().languageTag;
}

/**
 * Call once, at the top level of an entry file, because it registers the notification handlers.
 *
 * Metro defers a named import until its first use, but evaluates a default import at once. The
 * adapters import Mapbox and the camera library by name only, so neither loads at launch.
 */
export function createNativeDependencies(adGate: AdGate): AppDependencies {
  const clock = createSystemClock();

  return {
    sqlDriver: createSqlDriver(fileStorage, clock),
    fileStorage,
    archiver: createArchiver(fileStorage),
    clock,
    reportError,
    getDeviceLocale,
    createAddressSearch: getBaseUrl => createNominatimAddressSearch({ getBaseUrl, getLanguageTag }),
    createRoutePlanner: getBaseUrl => createOsrmRoutePlanner({ getBaseUrl }),
    adGate,
    notifier: createNotifier(clock),
    camera,
    photoLibrary,
    attachmentPicker,
    imageResizer,
    pdfRenderer: createPdfRenderer(fileStorage),
    pdfViewer,
    fileExchange,
    linkOpener,
    haptics,
    setSystemAppearance,
    timePicker: createTimePicker(),
    TileMap: createTileMap(MAPBOX_ACCESS_TOKEN),
  };
}
