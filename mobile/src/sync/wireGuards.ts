// A captive portal, a proxy or a damaged cache can hand the app anything, so
// prices are checked before they reach the store.
import type {
  PricesMessage,
  ServerMessage,
  SyncReply,
  SyncUnit,
} from '@rates/contract';
import { isFiniteNumber, isRecord } from '../utils/guards';

const PACKED_NUMBERS = 9;

function isPackedQuote(value: unknown): boolean {
  if (!Array.isArray(value)) {
    return false;
  }
  const [code, buy, spread] = value;
  return (
    typeof code === 'string' &&
    value.length > PACKED_NUMBERS &&
    value.every((field, index) => index === 0 || Number.isInteger(field)) &&
    buy > 0 &&
    spread >= 0
  );
}

export function isSyncUnit(value: unknown): value is SyncUnit {
  return (
    isRecord(value) &&
    typeof value.id === 'string' &&
    typeof value.hash === 'string' &&
    Array.isArray(value.quotes) &&
    value.quotes.every(isPackedQuote)
  );
}

export function isTimeTable(value: unknown): value is Record<string, number> {
  return isRecord(value) && Object.values(value).every(isFiniteNumber);
}

function isStamped(value: unknown): value is Record<string, unknown> {
  return (
    isRecord(value) &&
    isFiniteNumber(value.now) &&
    typeof value.digest === 'string'
  );
}

export function isSyncReply(value: unknown): value is SyncReply {
  return (
    isStamped(value) &&
    isTimeTable(value.readAges) &&
    Array.isArray(value.units) &&
    value.units.every(isSyncUnit)
  );
}

/** Null for a frame that is broken, or of a type that a later server added. */
export function parseServerMessage(frame: string): ServerMessage | null {
  try {
    const message: ServerMessage = JSON.parse(frame);
    return isKnownMessage(message) ? message : null;
  } catch {
    return null;
  }
}

function isKnownMessage(message: ServerMessage): boolean {
  switch (message.type) {
    case 'beat':
      return isStamped(message);
    case 'prices':
      return isSyncReply(message satisfies PricesMessage);
    case 'alerts':
      return Array.isArray(message.alerts);
    default:
      return message.type === 'unauthorized';
  }
}
