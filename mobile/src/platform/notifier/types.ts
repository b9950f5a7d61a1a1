import type { CurrencyCode } from '@rates/contract';

/** `unsupported` is a browser that cannot show notifications at all. */
export type NotifyPermission = 'granted' | 'unasked' | 'denied' | 'unsupported';

export interface TrayAlert {
  alertId: string;
  /** An alert replaces the one that holds the same slot in the tray. */
  slot: string;
  currencyCode: CurrencyCode;
  title: string;
  lines: string[];
  at: number;
}

export interface Notifier {
  permission(): Promise<NotifyPermission>;
  askPermission(): Promise<NotifyPermission>;
  /** Fires when system settings may have changed. Returns a stop function. */
  onSettingsChange(handler: () => void): () => void;
  /** Null where an app cannot open them, as in a browser. */
  openSettings: (() => Promise<void>) | null;
  /** Without the permission this shows nothing, and may not say so. */
  show(alert: TrayAlert): Promise<void>;
  /** Also reports the tap that launched the app. Returns a stop function. */
  onTap(handler: (currencyCode: CurrencyCode) => void): () => void;
  /** Call as the bundle loads: taps arrive before any screen exists. */
  catchBackgroundTaps(): void;
}

/** Android's foreground service, which keeps a closed app running. */
export interface KeepAwake {
  /** `work` starts with the service, and returns what ends it. */
  register(work: () => () => void): void;
  start(): Promise<void>;
  stop(): Promise<void>;
}

/** Android's battery optimisation, which holds back background work. */
export interface BatterySaver {
  isOn(): Promise<boolean>;
  openSettings(): Promise<void>;
}
