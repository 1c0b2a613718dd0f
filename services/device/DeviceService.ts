export type Unsubscribe = () => void;

export interface DeviceService {
  appVersion: string;
  getLanguageCode(): string | null;
  createUuid(): string;
  /** Also reports the current state once, soon after the call. */
  onConnectivityChange(listener: (isOnline: boolean) => void): Unsubscribe;
  onForegroundChange(listener: (isInForeground: boolean) => void): Unsubscribe;
  /** Opens `url` in the in-app browser. */
  openWebPage(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
  shareText(message: string): Promise<void>;
  playSelectionHaptic(): void;
  /** Themes the system's own dialogs, such as Android's date picker. */
  setNativeTheme(theme: 'dark' | 'light' | 'system'): void;
}
