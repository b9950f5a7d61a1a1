// Decides how long a source is left alone after a poll.
import { DAY, MINUTE } from '@rates/contract';
import type { SourceError } from '../sources/sourceError';

export const POLL_EVERY = MINUTE;
const LONGEST_BACK_OFF = 15 * MINUTE;
const LONGEST_RETRY_AFTER = DAY;

function backOff({ kind }: SourceError, failuresInARow: number): number {
  switch (kind) {
    // Sites buckle exactly when rates move, so this is no time to look away.
    case 'unreachable':
      return POLL_EVERY;
    case 'blocked':
      return LONGEST_BACK_OFF;
    // In steps, since a maintenance page is often gone in a minute or two.
    default:
      return Math.min(POLL_EVERY * 2 ** (failuresInARow - 1), LONGEST_BACK_OFF);
  }
}

export function pollDelay(
  failure: SourceError | null,
  failuresInARow: number,
): number {
  if (!failure) {
    return POLL_EVERY;
  }
  const asked = Math.min(failure.retryAfterMs ?? 0, LONGEST_RETRY_AFTER);
  return Math.max(backOff(failure, failuresInARow), asked);
}
