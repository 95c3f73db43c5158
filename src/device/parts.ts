import type { Persistence } from 'firebase/auth';
import type { ComponentType } from 'react';
import type { TextInputProps } from 'react-native';
import * as z from 'zod';
import type { FileAnswer } from '@domain/calls/call';
import type { Biometrics } from './biometrics';

export const savedFileSchema = z.object({ uri: z.string(), fileName: z.string(), contentType: z.string() });
export type SavedFile = z.infer<typeof savedFileSchema>;

export interface Files {
  /** Keeps a download where only this app can read it, and where no backup goes. */
  save: (file: FileAnswer) => SavedFile;
  share: (file: SavedFile) => Promise<void>;
  /** Reads a file that the document picker gave. */
  read: (uri: string) => Promise<Uint8Array>;
  /** Removes every download, and the picker's copies. */
  removeAll: () => void;
}

export interface PdfViewProps {
  uri: string;
  title: string;
  onError: () => void;
}

/** Dates are calendar dates, such as `2026-03-31`. */
export interface DatePickerProps {
  label: string;
  value: string;
  max?: string;
  onChange: (date: string) => void;
}

/** What only a phone has. An entry point hands in the real parts or stand-ins. */
export interface DeviceParts {
  authPersistence: Persistence;
  biometrics: Biometrics;
  hideInAppSwitcher: () => Promise<void>;
  /** Tells at once, and on every change. */
  watchConnection: (onChange: (isConnected: boolean) => void) => void;
  files: Files;
  PdfView: ComponentType<PdfViewProps>;
  DatePicker: ComponentType<DatePickerProps>;
  SheetTextInput: ComponentType<TextInputProps>;
}
