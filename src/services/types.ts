import type {ComponentType} from 'react';
import type {ApiClient} from '../api/client';
import type {Schemas} from '../api/types';
import type {AddressSearch} from './addressSearch';
import type {LocationService} from './location';
import type {MapViewProps} from './map';
import type {NotificationService} from './notifications';
import type {Transport} from './transport';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface TokenStore {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  clearToken(): Promise<void>;
}

export interface NetworkMonitor {
  /** Calls `listener` with the current state and with each change. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

export interface PushService {
  /** The address at which the server's PushGateway reaches this installation. */
  getDeviceToken(): Promise<Schemas['RegisterDeviceTokenBody']>;
}

export interface CrashReporter {
  recordError(error: Error): void;
}

export interface Haptics {
  trigger(type: 'success' | 'error' | 'selection'): void;
}

export interface PickedFile {
  name: string;
  size: number | null;
  /** The value to append to a FormData. */
  formValue: Blob | {uri: string; name: string; type: string};
}

export interface FileService {
  /** Picks a PDF, JPEG or PNG; resolves with null when the user cancels. */
  pickDocument(): Promise<PickedFile | null>;
  shareFile(file: {fileName: string; content: Blob}): Promise<void>;
}

export interface SystemService {
  /** The user's preferred languages, best first. */
  getLanguageCodes(): string[];
  hideSplashScreen(): void;
  openUrl(url: string): Promise<void>;
  copyText(text: string): void;
  shareText(text: string): Promise<void>;
  requestStoreReview(): Promise<void>;
}

export interface TimePickerProps {
  /** A wall-clock time as HH:mm, in no time zone. */
  value: string;
  label: string;
  onChange: (value: string) => void;
}

export interface DeviceServices {
  storage: KeyValueStorage;
  tokenStore: TokenStore;
  network: NetworkMonitor;
  location: LocationService;
  notifications: NotificationService;
  push: PushService;
  crashReports: CrashReporter;
  haptics: Haptics;
  files: FileService;
  system: SystemService;
}

/** Everything that an entry point passes to <App>. */
export interface Services extends DeviceServices {
  transport: Transport;
  createAddressSearch(api: ApiClient): AddressSearch;
  MapView: ComponentType<MapViewProps>;
  TimePicker: ComponentType<TimePickerProps>;
}
