import type { ComponentType } from 'react';
import type { RefreshControlProps } from 'react-native';
import type { ApiClient, IdentityClient } from '../api/clients';

export type Unsubscribe = () => void;

export type SqlValue = string | number | null;

export interface SqlResult {
  rows: Record<string, unknown>[];
}

export interface SqlConnection {
  executeSql: (sql: string, parameters: readonly SqlValue[]) => Promise<SqlResult>;
  close: () => Promise<void>;
}

export interface DatabaseFile {
  /** Creates the file if it does not exist. */
  open: () => Promise<SqlConnection>;
  /** Requires that no connection is open. */
  delete: () => Promise<void>;
}

export interface TokenStore {
  read: () => Promise<string | null>;
  write: (token: string) => Promise<void>;
  delete: () => Promise<void>;
}

export interface Network {
  /** Calls `listener` with the current state, and after each change. */
  subscribe: (listener: (isConnected: boolean) => void) => Unsubscribe;
}

/** `background`: the app left the screen. `focusLost`: a call, the app switcher or a system panel covered it. */
export type InterruptionCause = 'background' | 'focusLost';

export interface Lifecycle {
  subscribeToForeground: (listener: () => void) => Unsubscribe;
  subscribeToInterruptions: (listener: (cause: InterruptionCause) => void) => Unsubscribe;
}

export interface Clock {
  /** The wall clock, which the user can change. Never use it to measure an interval of a run. */
  getCurrentDate: () => Date;
}

export interface Random {
  createUuid: () => string;
  /** 32 lowercase hexadecimal digits. */
  createFreeSeed: () => string;
  /** An integer from 0 to `upperBound` - 1. */
  createInteger: (upperBound: number) => number;
}

export interface Toast {
  show: (title: string) => void;
}

export type HapticKind = 'tap' | 'selection' | 'success' | 'error';

export interface Haptics {
  play: (kind: HapticKind) => void;
}

export interface ExportedFile {
  name: string;
  mimeType: 'text/csv' | 'application/json';
  content: string;
}

export interface Sharing {
  /** Opens the share sheet. It reports no result, because neither platform gives a reliable one. */
  shareText: (text: string) => void;
  shareFile: (file: ExportedFile) => Promise<void>;
  deleteExportedFiles: () => Promise<void>;
}

export interface Clipboard {
  readText: () => Promise<string>;
  writeText: (text: string) => Promise<void>;
}

export interface Confirmation {
  title: string;
  message: string;
  /** The label of the destructive button. The other button is "Cancel". */
  confirmLabel: string;
}

export interface Dialogs {
  confirm: (confirmation: Confirmation) => Promise<boolean>;
}

export interface Links {
  getInitialUrl: () => Promise<string | null>;
  subscribe: (listener: (url: string) => void) => Unsubscribe;
}

export interface ScreenWakeLock {
  /** Keeps the screen on until the returned function is called. */
  acquire: () => () => void;
}

export interface ErrorReporter {
  reportError: (error: unknown) => void;
}

export interface SplashScreen {
  hide: () => void;
}

/** Everything that the app takes from its platform. An entry point creates these and passes them to `App`. */
export interface Services {
  databaseFile: DatabaseFile;
  tokenStore: TokenStore;
  identityClient: IdentityClient;
  apiClient: ApiClient;
  network: Network;
  lifecycle: Lifecycle;
  clock: Clock;
  random: Random;
  toast: Toast;
  haptics: Haptics;
  sharing: Sharing;
  clipboard: Clipboard;
  dialogs: Dialogs;
  links: Links;
  screenWakeLock: ScreenWakeLock;
  errorReporter: ErrorReporter;
  splashScreen: SplashScreen;
  RefreshControl: ComponentType<RefreshControlProps>;
}
