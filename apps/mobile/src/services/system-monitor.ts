/** Each listener receives the current value, then every change, for the lifetime of the app. */
export interface SystemMonitor {
  observeConnection(listener: (isOnline: boolean) => void): void;
  observeForeground(listener: (isForeground: boolean) => void): void;
  observeScreenReader(listener: (isEnabled: boolean) => void): void;
  /** The phone's preferred language, with its region, such as "es-MX". */
  getLanguageTag(): string;
}
