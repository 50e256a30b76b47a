import type {SkData, Skia} from '@shopify/react-native-skia';
import type {ComponentType} from 'react';
import type {Billing} from './billing';
import type {Clock} from './clock';
import type {DateTimeInputProps} from './dateTimeInput';
import type {DeviceAuthentication} from './deviceAuthentication';
import type {ExternalFiles} from './externalFiles';
import type {FilePicker} from './filePicker';
import type {FileStorage} from './fileStorage';
import type {IdentityProvider} from './identity';
import type {IncomingShares} from './incomingShares';
import type {KeyValueStorage} from './keyValueStorage';
import type {NetworkMonitor} from './network';
import type {PdfRenderer} from './pdfRenderer';
import type {DevicePermissions} from './permissions';
import type {SecureStorage} from './secureStorage';
import type {ShareSheet} from './shareSheet';
import type {SpeechRecognizer} from './speech';
import type {SqliteProvider} from './sqlite';
import type {TextRecognizer} from './textRecognizer';
import type {HomeScreenWidgets} from './widgets';

/** Everything that the app needs from its host. Each entry point passes its own implementations to `App`. */
export interface PlatformServices {
  /** Base URL of the Tallygoose server. */
  apiUrl: string;
  /** BCP 47 tag of the device's preferred language. */
  languageTag: string;
  billing: Billing;
  clock: Clock;
  DateTimeInput: ComponentType<DateTimeInputProps>;
  deviceAuthentication: DeviceAuthentication;
  externalFiles: ExternalFiles;
  filePicker: FilePicker;
  fileStorage: FileStorage;
  identity: IdentityProvider;
  incomingShares: IncomingShares;
  keyValueStorage: KeyValueStorage;
  /** Nothing may use Skia, or a library that draws with it, before this resolves. */
  loadSkia(): Promise<typeof Skia>;
  /** In order of preference. Skia must be loaded. */
  loadWatermarkFonts(): Promise<SkData[]>;
  network: NetworkMonitor;
  pdfRenderer: PdfRenderer;
  permissions: DevicePermissions;
  secureStorage: SecureStorage;
  shareSheet: ShareSheet;
  speech: SpeechRecognizer;
  sqlite: SqliteProvider;
  textRecognizer: TextRecognizer;
  widgets: HomeScreenWidgets;
}

export type ImageServices = Pick<
  PlatformServices,
  'externalFiles' | 'loadSkia'
>;
