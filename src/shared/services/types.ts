import type { ComponentType } from 'react';

import type { DeviceLocale, LocalDateTime } from '../datetime';

export type KeyValueStorage = {
  /** A missing key maps to `null`. */
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Atomic: either every entry is written or none is. */
  setMany(entries: Record<string, string>): Promise<void>;
  getAllKeys(): Promise<string[]>;
  clear(): Promise<void>;
};

export type Clock = {
  getNowMs(): number;
};

export type DeviceLocaleReader = {
  getLocale(): DeviceLocale;
};

export type PageSize = 'A4' | 'Letter';

/** The page margin on all four sides. The HTML's `@page` rule and the iOS adapter both apply it. */
export const PDF_MARGIN_POINTS = 36;

export type PdfGenerator = {
  /** Resolves with the file path. `fileName` is ASCII and has no extension. */
  generatePdf(request: {
    html: string;
    fileName: string;
    pageSize: PageSize;
  }): Promise<string>;
};

/** Both methods also resolve when the user cancels the share sheet. */
export type ShareSheet = {
  shareFile(file: { path: string; mimeType: string }): Promise<void>;
  shareText(text: string): Promise<void>;
};

export type PickedFile =
  | { status: 'picked'; text: string }
  | { status: 'cancelled' }
  | { status: 'tooLarge' };

export type FileSystem = {
  /** Writes UTF-8 text to the export cache and resolves with the file path. `fileName` is ASCII. */
  writeExportFile(fileName: string, text: string): Promise<string>;
  /** Deletes every file made by `writeExportFile` and `generatePdf`. */
  deleteExportFiles(): Promise<void>;
  /** Opens the system's document picker. Rejects when the file cannot be read as text. */
  pickTextFile(options: { maxBytes: number }): Promise<PickedFile>;
};

export type Reminder = {
  id: string;
  profileId: string;
  fireAtMs: number;
  title: string;
  body: string;
};

export type ReminderScheduler = {
  /** Never prompts. */
  hasPermission(): Promise<boolean>;
  /** Prompts if the system still allows it, and resolves with the result. */
  requestPermission(): Promise<boolean>;
  openSystemSettings(): Promise<void>;
  /** False while Android denies "Alarms & reminders", so that a reminder can be late. Always true on iOS. */
  hasExactAlarmPermission(): Promise<boolean>;
  /** Once the user returns with the permission, the pending reminders become exact. */
  openExactAlarmSettings(): Promise<void>;
  listPending(): Promise<Reminder[]>;
  listDelivered(): Promise<Reminder[]>;
  /** Replaces a pending reminder that has the same `id`. */
  schedule(reminder: Reminder): Promise<void>;
  /** Removes the reminders, whether pending or delivered. */
  cancel(ids: string[]): Promise<void>;
  /** Also reports the press that launched the app. Returns the unsubscribe function. */
  subscribeToPresses(listener: (profileId: string) => void): () => void;
};

/** Values are wall-clock fields, so a picker needs no time zone. `date` mode leaves `time` unchanged. */
export type DateTimeRequest = {
  mode: 'date' | 'dateTime';
  value: LocalDateTime;
  maxDate: string;
  uses24HourClock: boolean;
};

export type InlinePickerProps = DateTimeRequest & {
  colorScheme: 'light' | 'dark';
  onChange(value: LocalDateTime): void;
};

/** Android shows its own dialogs. iOS supplies a view, which the app places in a sheet. */
export type DateTimePicker =
  | {
      presentation: 'dialog';
      /** Resolves with `null` when the user cancels. */
      openDialog(request: DateTimeRequest): Promise<LocalDateTime | null>;
    }
  | { presentation: 'inline'; InlinePicker: ComponentType<InlinePickerProps> };

export type SystemAppearance = {
  /** Themes native dialogs and the keyboard. `system` follows the device. */
  setColorScheme(scheme: 'system' | 'light' | 'dark'): void;
};

/** Everything that touches the device. `src/platform` and `dev` implement it. */
export type Services = {
  storage: KeyValueStorage;
  clock: Clock;
  deviceLocale: DeviceLocaleReader;
  pdfGenerator: PdfGenerator;
  shareSheet: ShareSheet;
  fileSystem: FileSystem;
  reminderScheduler: ReminderScheduler;
  dateTimePicker: DateTimePicker;
  systemAppearance: SystemAppearance;
};
