import type { ComponentType } from 'react';

import type { Settings } from '../domain/settings/settings';
import type { AddressSearch } from './AddressSearch';
import type { AdGate } from './AdGate';
import type { Archiver } from './Archiver';
import type { AttachmentPicker } from './AttachmentPicker';
import type { Camera } from './Camera';
import type { Clock } from './Clock';
import type { DeviceLocale } from './DeviceLocale';
import type { ErrorReporter } from './ErrorReporter';
import type { FileExchange } from './FileExchange';
import type { FileStorage } from './FileStorage';
import type { Haptics } from './Haptics';
import type { ImageResizer } from './ImageResizer';
import type { LinkOpener } from './LinkOpener';
import type { Notifier } from './Notifier';
import type { PdfRenderer } from './PdfRenderer';
import type { PdfViewer } from './PdfViewer';
import type { PhotoLibrary } from './PhotoLibrary';
import type { RoutePlanner } from './RoutePlanner';
import type { SqlDriver } from './SqlDriver';
import type { TileMapProps } from './TileMap';
import type { TimePicker } from './TimePicker';

/** Resolves with a service's current base URL, which is a setting. It has no trailing slash. */
export type BaseUrlProvider = () => Promise<string>;

/** Everything outside JavaScript that the app uses. Each entry point passes one to `App`. */
export interface AppDependencies {
  sqlDriver: SqlDriver;
  fileStorage: FileStorage;
  archiver: Archiver;
  clock: Clock;
  reportError: ErrorReporter;
  getDeviceLocale: () => DeviceLocale;
  createAddressSearch: (getBaseUrl: BaseUrlProvider) => AddressSearch;
  createRoutePlanner: (getBaseUrl: BaseUrlProvider) => RoutePlanner;
  adGate: AdGate;
  notifier: Notifier;
  camera: Camera;
  photoLibrary: PhotoLibrary;
  attachmentPicker: AttachmentPicker;
  imageResizer: ImageResizer;
  pdfRenderer: PdfRenderer;
  pdfViewer: PdfViewer;
  fileExchange: FileExchange;
  linkOpener: LinkOpener;
  haptics: Haptics;
  /** Sets the color scheme of what the system draws for the app: dialogs, pickers and bars. */
  setSystemAppearance: (appearance: Settings['appearance']) => void;
  timePicker: TimePicker;
  /** Null when the build has no map token. */
  TileMap: ComponentType<TileMapProps> | null;
}
