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
import { allLeadTo, withoutPrices, type PriceNews } from './crossedMessages';

const POLL_EVERY = MINUTE;
const BACK_OFF = 5 * MINUTE;
const FAILURES_BEFORE_BACK_OFF = 3;

export interface SyncQuery {
  have: string[];
  /** The newest digest heard of, which keeps a proxy from answering older. */
  seen: string | null;
}

export type SyncOutcome = { reply: SyncReply } | { failure: FailureCause };

interface SyncIo {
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
  // The digest of the last heartbeat since the last request.
  let lastBeat: string | null = null;
  // What happened while the request was on its way.
  let askAgain = false;
  let heard: PriceNews[] = [];

  function applyIfNext(message: PriceNews) {
    if (message.type === 'prices' && message.from === held().digest) {
      store.dispatch(pricesPushed(message));
    }
  }

  function fail(cause: FailureCause) {
    store.dispatch(syncFailed(cause));
    if (selectIsOnline(store.getState())) {
      io.reportFailure(cause);
    }
  }

  /** Returns whether live prices overtook the reply. */
  function accept(reply: SyncReply, askedFrom: RatesState): boolean {
    const overtaken = held() !== askedFrom && held().digest !== reply.digest;
    store.dispatch(
      syncReplied({
        reply: overtaken ? withoutPrices(reply, askedFrom, held()) : reply,
        receivedAt: io.now(),
      }),
    );
    if (!overtaken) {
      heard.forEach(applyIfNext);
    }
    if (heard.length === 0) {
      seen = reply.digest;
    }
    return overtaken;
  }

  async function syncUntilSettled() {
    cancelPoll();
    let timesOvertaken = 0;
    do {
      askAgain = false;
      heard = [];
      const askedFrom = held();
      // One short name does for all 33 while the socket says that they match.
      const have =
        lastBeat !== null && lastBeat === askedFrom.digest
          ? [lastBeat]
          : Object.values(askedFrom.units).map(unit => unit.hash);
      lastBeat = null;
      const outcome = await io.request({ have, seen });
      if (stopped) {
        return;
      }
      if ('failure' in outcome) {
        fail(outcome.failure);
      } else if (accept(outcome.reply, askedFrom) && ++timesOvertaken === 1) {
        askAgain = true;
      }
    } while (askAgain || (!allLeadTo(heard, held().digest) && !isBackingOff()));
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
      lastBeat = message.type === 'beat' ? digest : lastBeat;
      store.dispatch(serverTimeHeard({ seconds, receivedAt: io.now() }));
      applyIfNext(message);
      // A failing server is asked once a beat, not once a price.
      const mayAsk = message.type === 'beat' || !isBackingOff();
      if (running) {
        heard.push(message);
      } else if (digest !== held().digest && mayAsk) {
        sync();
      }
    },

    stop() {
      stopped = true;
      cancelPoll();
    },
  };
}
