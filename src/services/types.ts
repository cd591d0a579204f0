import type { ComponentType, PropsWithChildren } from 'react';

import type { Language, ThemePreference } from '@/domain/settings';

import type { CalendarGateway } from './calendarGateway';
import type { Unsubscribe } from './common';
import type { LauncherGateway } from './launcherGateway';
import type { Notifier } from './notifier';

export type * from './calendarGateway';
export type * from './common';
export type * from './launcherGateway';
export type * from './notifier';

export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
  getAllKeys: () => Promise<readonly string[]>;
}

/**
 * Remembers across launches which keys could not be read. It lives outside `KeyValueStorage`,
 * which must not be written after a rejected read.
 */
export interface ReadFailureLog {
  readKeys: () => Promise<string[]>;
  writeKeys: (keys: readonly string[]) => Promise<void>;
}

export interface PickedFile {
  sizeBytes: number;
  readText: () => Promise<string>;
}

export interface ShareGateway {
  shareText: (text: string) => Promise<void>;
  shareJsonFile: (fileName: string, json: string) => Promise<void>;
  /** Resolves to null when the user closes the picker. */
  pickFile: () => Promise<PickedFile | null>;
}

export interface SystemGateway {
  appVersion: string;
  getLanguage: () => Language;
  uses24HourClock: () => boolean;
  getFontScale: () => number;
  addFontScaleListener: (listener: () => void) => Unsubscribe;
  isForeground: () => boolean;
  addForegroundListener: (listener: (isForeground: boolean) => void) => Unsubscribe;
  /** Extends `defaultMs` where the accessibility timeout or a screen reader needs more time. */
  getAccessibleTimeout: (defaultMs: number) => Promise<number>;
  /** Applies the theme to native views: system dialogs, the keyboard and the window background. */
  applyTheme: (preference: ThemePreference, backgroundColor: string) => Promise<void>;
  playHapticPulse: () => Promise<void>;
  openAppSettings: () => Promise<void>;
  /** Null on iOS, which does not suspend an app's scheduled notifications. */
  openBatterySettings: (() => Promise<void>) | null;
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  language: Language;
  is24Hour: boolean;
  /** A dialog calls this once, on confirmation. An inline picker calls it on each change. */
  onChange: (value: Date) => void;
  /** A dialog calls this when it closes without a value. */
  onDismiss: () => void;
}

interface DateTimePickerService {
  /** Android shows its own dialog. The iOS picker is a view that the app puts in a sheet. */
  presentation: 'dialog' | 'inline';
  Picker: ComponentType<DateTimePickerProps>;
}

/** What the store needs from outside the JavaScript runtime. */
export interface CoreServices {
  storage: KeyValueStorage;
  readFailureLog: ReadFailureLog;
  notifier: Notifier;
  calendar: CalendarGateway;
  share: ShareGateway;
  system: SystemGateway;
  /** Milliseconds since the Unix epoch. */
  getTime: () => number;
  createId: () => string;
  /** Writes to the device's log. Nothing leaves the phone. */
  logError: (operation: string, error: unknown) => void;
}

/** What an entry point passes to `registerApp`. */
export interface AppServices extends CoreServices {
  launcher: LauncherGateway;
  dateTimePicker: DateTimePickerService;
  /** Supplies the insets and frame that react-native-safe-area-context's hooks return. */
  SafeAreaProvider: ComponentType<PropsWithChildren>;
}
