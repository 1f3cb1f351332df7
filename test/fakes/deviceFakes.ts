import type {
  Clipboard,
  CrashReporter,
  DeviceLocale,
  Haptics,
  SharedFile,
  Sharing,
} from '@services/AppServices';

export class FakeSharing implements Sharing {
  readonly sharedTexts: string[] = [];
  readonly sharedFiles: SharedFile[] = [];

  shareText(text: string): Promise<void> {
    this.sharedTexts.push(text);
    return Promise.resolve();
  }

  shareFile(file: SharedFile): Promise<void> {
    this.sharedFiles.push(file);
    return Promise.resolve();
  }
}

export class FakeClipboard implements Clipboard {
  text: string | null = null;

  setText(text: string): void {
    this.text = text;
  }
}

export class FakeHaptics implements Haptics {
  readonly triggered: ('success' | 'selection')[] = [];

  triggerSuccess(): void {
    this.triggered.push('success');
  }

  triggerSelection(): void {
    this.triggered.push('selection');
  }
}

export class FakeLocale implements DeviceLocale {
  languageTags = ['en-US'];
  timeZone = 'Asia/Tokyo';

  getLanguageTags(): string[] {
    return this.languageTags;
  }

  getTimeZone(): string {
    return this.timeZone;
  }
}

export class FakeCrashReporter implements CrashReporter {
  isEnabled = false;
  readonly recordedErrors: Error[] = [];

  setEnabled(isEnabled: boolean): void {
    this.isEnabled = isEnabled;
  }

  recordError(error: Error): void {
    this.recordedErrors.push(error);
  }
}
