// The messages of the `/live` WebSocket, each one JSON text frame.
import type { RateAlert } from './alerts';
import type { SyncReply } from './sync';
import { SECOND } from './time';

export const HEARTBEAT_EVERY = 25 * SECOND;

/** Sent on connecting and every `HEARTBEAT_EVERY`. */
export interface BeatMessage extends Pick<SyncReply, 'now' | 'digest'> {
  type: 'beat';
}

/**
 * Leads from the digest `from` to `digest`; an app that holds neither calls
 * `/sync`. `readAges` covers only the units in the message.
 */
export interface PricesMessage extends Omit<SyncReply, 'demo'> {
  type: 'prices';
  from: string;
}

export type ServerMessage =
  | BeatMessage
  | PricesMessage
  /** Answers `identify`, even with no alerts, and is sent as more fall due. */
  | { type: 'alerts'; alerts: RateAlert[] }
  | { type: 'unauthorized' };

export type ClientMessage =
  | { type: 'identify'; deviceId: string; token: string }
  | { type: 'ack'; ids: string[] };
