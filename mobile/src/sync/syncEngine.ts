// Keeps the store's prices equal to the server's. Live messages are a short
// cut: whenever one does not follow from what the store holds, /sync decides.
// It is given its I/O and imports nothing from React Native.
import { MINUTE, type ServerMessage, type SyncReply } from '@rates/contract';
import type { UnknownAction } from '@reduxjs/toolkit';
import { serverTimeHeard } from '../store/clockSlice';
import {
  pricesPushed,
  syncReplied,
  type RatesState,
} from '../store/ratesSlice';
import {
  selectIsOnline,
  syncFailed,
  type FailureCause,
  type SyncState,
} from '../store/syncSlice';

export const POLL_EVERY = MINUTE;
export const BACK_OFF = 5 * MINUTE;
const FAILURES_BEFORE_BACK_OFF = 3;

export interface SyncQuery {
  have: string[];
  /** The newest digest heard of, which keeps a proxy from answering older. */
  seen: string | null;
}

export type SyncOutcome = { reply: SyncReply } | { failure: FailureCause };

export interface SyncIo {
  store: {
    getState(): { rates: RatesState; sync: SyncState };
    dispatch(action: UnknownAction): unknown;
  };
  /** Never rejects. */
  request(query: SyncQuery): Promise<SyncOutcome>;
  /** The phone's clock. */
  now(): number;
  /** Returns a function that cancels the task. */
  schedule(task: () => void, delay: number): () => void;
  /** Not called while offline, when the banner says it instead. */
  reportFailure(cause: FailureCause): void;
}

export interface SyncEngine {
  /** Syncs now, whatever the back-off, and polls from then on. */
  refresh(): Promise<void>;
  receive(message: ServerMessage): void;
  /** Final: a reply that is still on its way is ignored. */
  stop(): void;
}

export function createSyncEngine(io: SyncIo): SyncEngine {
  const { store } = io;
  const held = () => store.getState().rates;
  const isBackingOff = () =>
    store.getState().sync.failuresInARow >= FAILURES_BEFORE_BACK_OFF;

  let running: Promise<void> | null = null;
  let cancelPoll = () => {};
  let stopped = false;
  let seen = held().digest;
  // Reasons for another request, gathered while one is on its way.
  let askAgain = false;
  const announced = new Set<string>();

  function settle(outcome: SyncOutcome, askedFrom: RatesState) {
    if ('failure' in outcome) {
      store.dispatch(syncFailed(outcome.failure));
      if (selectIsOnline(store.getState())) {
        io.reportFailure(outcome.failure);
      }
      return;
    }
    const { reply } = outcome;
    // Digests have no order, so a reply that a live message overtook may be
    // the older of the two.
    if (held() !== askedFrom && held().digest !== reply.digest) {
      askAgain = true;
      return;
    }
    store.dispatch(syncReplied({ reply, receivedAt: io.now() }));
    announced.delete(reply.digest);
    if (announced.size === 0) {
      seen = reply.digest;
    }
  }

  async function syncUntilSettled() {
    cancelPoll();
    do {
      askAgain = false;
      announced.clear();
      const askedFrom = held();
      const have = Object.values(askedFrom.units).map(unit => unit.hash);
      const outcome = await io.request({ have, seen });
      if (stopped) {
        return;
      }
      settle(outcome, askedFrom);
    } while (askAgain || announced.size > 0);
    running = null;
    cancelPoll = io.schedule(sync, isBackingOff() ? BACK_OFF : POLL_EVERY);
  }

  function sync(): Promise<void> {
    return stopped ? Promise.resolve() : (running ??= syncUntilSettled());
  }

  return {
    refresh() {
      askAgain = true;
      return sync();
    },

    receive(message) {
      if (stopped || (message.type !== 'beat' && message.type !== 'prices')) {
        return;
      }
      const { digest, now: seconds } = message;
      seen = digest;
      store.dispatch(serverTimeHeard({ seconds, receivedAt: io.now() }));
      if (digest === held().digest) {
        return;
      }
      if (message.type === 'prices' && message.from === held().digest) {
        store.dispatch(pricesPushed(message));
      } else if (message.type === 'beat' || !isBackingOff()) {
        // A failing server is asked once a beat, not once a price.
        announced.add(digest);
        sync();
      }
    },

    stop() {
      stopped = true;
      cancelPoll();
    },
  };
}
