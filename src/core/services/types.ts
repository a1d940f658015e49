import type React from 'react';

import type { Haptics } from '@shared/hooks';

import type { DateTimePickerProps } from './dateTimePicker';
import type { NotificationService, VendorServices } from './vendorTypes';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface DeviceLocale {
  languageTag: string;
  languageCode: string;
  currencyCode: string | null;
  timeZone: string | null;
  uses24HourClock: boolean;
}

export interface MediaSource {
  uri: string;
  headers?: Record<string, string>;
}

export interface PickedFile {
  uri: string;
  name: string;
  mimeType: string;
  sizeBytes: number | undefined;
  /** The value to append to a FormData. */
  formPart: Parameters<FormData['append']>[1];
}

/** Each picker resolves with null when the user cancels. */
export interface FileService {
  pickImage(): Promise<PickedFile | null>;
  pickImageOrVideo(): Promise<PickedFile | null>;
  /** Rejects when the camera permission is denied. */
  takePhoto(): Promise<PickedFile | null>;
  pickDocument(mimeTypes?: string[]): Promise<PickedFile | null>;
  /** Describes the M4A file that the recorder wrote to `uri`. */
  readRecording(uri: string): Promise<PickedFile>;
  /** Downloads `source` and opens the share sheet with it. */
  shareRemoteFile(source: MediaSource, fileName: string): Promise<void>;
}

export interface LinkService {
  /** Opens one of the server's pages in the browser; it ends with a `deskbell://` link. */
  openSignInPage(url: string): Promise<unknown>;
  /** Reports each link that opens the app. Returns a function that unsubscribes `listener`. */
  subscribeToLinks(listener: (url: string) => void): () => void;
}

/** Everything that depends on the device. The entry point passes the implementations to `App`. */
export type Services = DeviceServices & VendorServices;

export interface DeviceServices {
  serverUrl: string;
  locale: DeviceLocale;
  storage: KeyValueStorage;
  /** The iOS keychain or the Android keystore. */
  secureStorage: KeyValueStorage;
  haptics: Haptics;
  files: FileService;
  links: LinkService;
  notifications: NotificationService;
  DateTimePicker: React.FC<DateTimePickerProps>;
  copyText(text: string): Promise<unknown>;
  openWebSocket(url: string, token: string): WebSocket;
  buildMediaSource(url: string, token: string): MediaSource;
  /** Returns a function that unsubscribes `listener`. */
  subscribeToNetwork(listener: (isConnected: boolean) => void): () => void;
}
