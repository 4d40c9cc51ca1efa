export type PhonePlatform = 'ios' | 'android';

export interface Device {
  platform: PhonePlatform;
  appVersion: string;
  supportsFaceTime(): Promise<boolean>;
  /** BCP 47 tags, the most preferred first. */
  languageTags(): string[];
  /** The ISO country code that national numbers are formatted for. */
  region(): string;
  /** Opens Tidykin's page in the system settings. */
  openSettings(): Promise<void>;
  onForeground(listener: () => void): () => void;
}

/** Calls, composers and web pages, all opened by URL. */
export interface Links {
  canOpen(url: string): Promise<boolean>;
  open(url: string): Promise<void>;
}

export type Haptic = 'tick' | 'tap' | 'lift' | 'success' | 'failure';

export interface Haptics {
  play(haptic: Haptic): void;
}

export interface Clipboard {
  read(): Promise<string>;
  write(text: string): void;
}

export interface Network {
  /** Reports the current state soon after subscribing, then each change. */
  watch(listener: (online: boolean) => void): () => void;
}

export interface BackgroundRefresh {
  /** Asks the system to run the task now and then, for 30 seconds at most. */
  start(task: () => Promise<void>): Promise<'available' | 'denied'>;
  stop(): Promise<void>;
}

export interface LayoutDirection {
  /** The direction in force. A phone keeps its direction until a restart. */
  isRtl(): boolean;
  request(rtl: boolean): void;
  restartApp(): void;
}

export interface Clock {
  now(): Date;
}
