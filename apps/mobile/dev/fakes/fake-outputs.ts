import type {
  Clipboard,
  Confirmation,
  Dialogs,
  ErrorReporter,
  ExportedFile,
  HapticKind,
  Haptics,
  Sharing,
  SplashScreen,
  Toast,
} from '../../src/services/services';

export class FakeToast implements Toast {
  readonly titles: string[] = [];
  readonly show = (title: string): void => void this.titles.push(title);
}

export class FakeHaptics implements Haptics {
  readonly playedKinds: HapticKind[] = [];
  readonly play = (kind: HapticKind): void => void this.playedKinds.push(kind);
}

export class FakeErrorReporter implements ErrorReporter {
  readonly errors: unknown[] = [];
  readonly reportError = (error: unknown): void => void this.errors.push(error);
}

export class FakeSplashScreen implements SplashScreen {
  isVisible = true;

  readonly hide = (): void => {
    this.isVisible = false;
  };
}

export class FakeSharing implements Sharing {
  readonly texts: string[] = [];
  files: ExportedFile[] = [];

  shareText(text: string): void {
    this.texts.push(text);
  }

  shareFile(file: ExportedFile): Promise<void> {
    this.files.push(file);
    return Promise.resolve();
  }

  deleteExportedFiles(): Promise<void> {
    this.files = [];
    return Promise.resolve();
  }
}

export class FakeClipboard implements Clipboard {
  text = '';

  readText(): Promise<string> {
    return Promise.resolve(this.text);
  }

  writeText(text: string): Promise<void> {
    this.text = text;
    return Promise.resolve();
  }
}

export class FakeDialogs implements Dialogs {
  /** The answer to every confirmation. */
  isConfirmed = true;
  readonly confirmations: Confirmation[] = [];

  confirm(confirmation: Confirmation): Promise<boolean> {
    this.confirmations.push(confirmation);
    return Promise.resolve(this.isConfirmed);
  }
}
