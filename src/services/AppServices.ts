import type { AxiosAdapter } from 'axios';
import type { ComponentType } from 'react';
import type { Notifications } from './Notifications';

export type Unsubscribe = () => void;

export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes all `entries` in one transaction. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

export interface TokenStorage {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  removeToken(): Promise<void>;
}

export interface SharedFile {
  fileName: string;
  mimeType: string;
  /** Written as UTF-8. */
  content: string;
}

/** Both methods resolve normally when the user cancels the share sheet. */
export interface Sharing {
  shareText(text: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
}

export interface Clipboard {
  setText(text: string): void;
}

export interface Haptics {
  triggerSuccess(): void;
  triggerSelection(): void;
}

export interface Connectivity {
  /** Calls `listener` with the current state, then on every change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface DeviceLocale {
  /** BCP 47 tags, in the user's order of preference. */
  getLanguageTags(): string[];
  /** An IANA time zone name. */
  getTimeZone(): string;
}

export interface DeviceInfo {
  getAppVersion(): string;
}

/** Neither method throws: a report that cannot be delivered is dropped. */
export interface CrashReporter {
  setEnabled(isEnabled: boolean): void;
  recordError(error: Error): void;
}

export interface SubscriptionStatus {
  proActive: boolean;
  proUntil: string | null;
}

export type PurchaseResult =
  | { outcome: 'completed'; status: SubscriptionStatus }
  | { outcome: 'pending' | 'cancelled' | 'unavailable' };

export interface Billing {
  getStatus(): Promise<SubscriptionStatus>;
  purchaseSubscription(): Promise<PurchaseResult>;
  restorePurchase(): Promise<PurchaseResult>;
}

/** The picker is open while it is mounted. `value` and the result are in the device's zone. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  value: Date;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}

export interface Clock {
  getNow(): Date;
}

/** The part of a Socket.IO client that the app uses. */
export interface ServerSocket {
  on(eventName: string, listener: (...payload: never[]) => void): unknown;
  /** Removes every listener of `eventName`. */
  off(eventName: string): unknown;
  connect(): unknown;
  disconnect(): unknown;
}

export interface Network {
  apiUrl: string;
  /** Replaces axios's own transport, for a server that runs in the same process. */
  httpAdapter?: AxiosAdapter;
  /** Returns a socket that is not yet connected. */
  createSocket(token: string): ServerSocket;
}

/** Everything that touches the device or a vendor. Each entry point supplies its own. */
export interface AppServices {
  billing: Billing;
  clipboard: Clipboard;
  clock: Clock;
  connectivity: Connectivity;
  crashReporter: CrashReporter;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  deviceInfo: DeviceInfo;
  haptics: Haptics;
  locale: DeviceLocale;
  network: Network;
  notifications: Notifications;
  sharing: Sharing;
  storage: KeyValueStorage;
  tokenStorage: TokenStorage;
}
