import type {ComponentType} from 'react';
import type {Clock} from './clock';
import type {DateTimeInputProps} from './dateTimeInput';
import type {FileStorage} from './fileStorage';
import type {KeyValueStorage} from './keyValueStorage';
import type {NetworkMonitor} from './network';
import type {SqliteProvider} from './sqlite';

/** Everything that the app needs from its host. Each entry point passes its own implementations to `App`. */
export interface PlatformServices {
  /** Base URL of the Tallygoose server. */
  apiUrl: string;
  /** BCP 47 tag of the device's preferred language. */
  languageTag: string;
  clock: Clock;
  DateTimeInput: ComponentType<DateTimeInputProps>;
  fileStorage: FileStorage;
  keyValueStorage: KeyValueStorage;
  network: NetworkMonitor;
  sqlite: SqliteProvider;
}
