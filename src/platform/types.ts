// All that differs between a phone, a browser and a test.
import type { BuildSettings } from '@config/build';
import type { ReportFailure } from '@domain/failure';
import type { Fix } from '@domain/places/locate';
import type { WidgetSnapshot } from '@domain/widgetSnapshot';

type Unsubscribe = () => void;

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

/**
 * `denied` may be asked again; `blocked` changes only in system settings.
 * `off`: location is switched off and hides the permission, as on iOS.
 */
export type LocationAccess = 'granted' | 'denied' | 'blocked' | 'off';

export type FixFailure = 'off' | 'denied' | 'noFix';

export interface LocationProvider {
  /** Never prompts. An approximate grant is a grant. */
  access(): Promise<LocationAccess>;
  /** Asks for while-in-use permission. */
  requestAccess(): Promise<LocationAccess>;
  fix(): Promise<Fix | FixFailure>;
  /** Null where no settings can be opened, as in a browser. */
  openSettings: ((reason: 'blocked' | 'off') => Promise<void>) | null;
}

export interface ShownNotification {
  id: string;
  /** The app's own note, kept with the notification and never shown. */
  memo: string | null;
}

export interface LocalNotification extends ShownNotification {
  memo: string;
  title: string;
  body: string;
  /** False only to rewrite one that is shown. */
  sound: boolean;
  expiresAt: number;
  /** What Android's settings call this kind of notification. */
  channelName: string;
}

export type SettingsPage = 'notifications' | 'application';

export interface Notifier {
  isAllowed(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  /** It takes the place of any with the same id. */
  show(notification: LocalNotification): Promise<void>;
  shown(): Promise<ShownNotification[]>;
  remove(id: string): Promise<void>;
  /** Also reports the tap that started the app. */
  onTap(handler: () => void): Unsubscribe;
  openSettings: ((page: SettingsPage) => Promise<void>) | null;
}

export interface Connectivity {
  isOnline(): Promise<boolean>;
  onChange(handler: (online: boolean) => void): Unsubscribe;
}

export interface Platform {
  build: BuildSettings;
  storage: KeyValueStorage;
  location: LocationProvider;
  notifier: Notifier;
  connectivity: Connectivity;
  /** Asks for background runs. False while the system's settings forbid them. */
  scheduleChecks(): Promise<boolean>;
  /** Null puts the widgets in their "open the app" state. */
  publishWidget(snapshot: WidgetSnapshot | null): Promise<void>;
  /** Hands text to the system's share sheet, or else to the clipboard. */
  share(text: string): Promise<'shared' | 'copied'>;
  setStatusBar(light: boolean): void;
  openUrl(url: string): Promise<unknown>;
  /** Hears of the faults that the platform goes on without. */
  onFailure(report: ReportFailure): void;
  languageTag(): string | undefined;
  version(): string;
  /** A text size that the platform leaves the app to apply; 1 on phones. */
  ownFontScale: number;
  loadChartEngine(): Promise<void>;
}
