import type { AlertChoices, RateAlert } from '@rates/contract';

/** Resolves true once the alert is dealt with. Otherwise it comes again. */
export type AlertHandler = (alert: RateAlert) => Promise<boolean>;

/** `shared` closes when the app leaves the screen, and `own` does not. */
export type SocketChoice = 'shared' | 'own';

/** How alerts reach this device. Each subscription returns a stop function. */
export interface PushChannel {
  /** Does nothing when this installation is already registered. */
  register(deviceId: string): Promise<void>;
  /** These two ask the server only when it may hold something else. */
  setTags(prefs: AlertChoices): Promise<void>;
  clearTags(): Promise<void>;
  onMessage(handler: AlertHandler): () => void;

  // With no vendor to wake the app, the app has to ask.

  /** Takes alerts as they fall due. */
  listen(socket: SocketChoice): () => void;
  /** Takes what is due now. Resolves true if all of it was dealt with. */
  collect(): Promise<boolean>;
  /** Called each time the sender answers, with alerts or without. */
  onChecked(handler: () => Promise<void>): () => void;
  /** Resolves once the sender has been asked and its answer collected. */
  sendTest(): Promise<void>;
}
