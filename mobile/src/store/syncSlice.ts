// How the last attempts to reach the server went.
import { SECOND } from '@rates/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { isFiniteNumber, isRecord } from '../utils/guards';
import { syncReplied } from './ratesSlice';
import type { StoredForm } from './storedForm';

/** `unreachable` got no answer; `server` got an error or nonsense. */
export type FailureCause = 'unreachable' | 'server';

export interface SyncState {
  lastSuccessAt: number | null;
  lastError: FailureCause | null;
  failuresInARow: number;
  unansweredInARow: number;
  /** What the phone claims. */
  networkUp: boolean;
}

// One lost request is common on a weak signal.
const OFFLINE_AFTER_UNANSWERED = 2;

const defaults: SyncState = {
  lastSuccessAt: null,
  lastError: null,
  failuresInARow: 0,
  unansweredInARow: 0,
  networkUp: true,
};

export const syncForm: StoredForm<SyncState> = {
  key: 'sync',
  version: 1,
  defaults,
  parse: (data, version) =>
    version === 1 && isRecord(data) && isFiniteNumber(data.lastSuccessAt)
      ? { ...defaults, lastSuccessAt: data.lastSuccessAt }
      : null,
  keep: ({ lastSuccessAt }) => ({ lastSuccessAt }),
};

const slice = createSlice({
  name: 'sync',
  initialState: defaults,
  reducers: {
    syncFailed(state, { payload: cause }: PayloadAction<FailureCause>) {
      state.lastError = cause;
      state.failuresInARow += 1;
      state.unansweredInARow =
        cause === 'unreachable' ? state.unansweredInARow + 1 : 0;
    },
    /** Some networks block only sockets, so this merely bears out a poll. */
    socketFailed(state) {
      if (state.unansweredInARow > 0) {
        state.unansweredInARow = OFFLINE_AFTER_UNANSWERED;
      }
    },
    networkChanged(state, { payload: up }: PayloadAction<boolean>) {
      state.networkUp = up;
    },
  },
  extraReducers: builder =>
    builder.addCase(syncReplied, (_, { payload }) => ({
      ...defaults,
      lastSuccessAt: payload.reply.now * SECOND,
    })),
});

export const { networkChanged, socketFailed, syncFailed } = slice.actions;
export const syncReducer = slice.reducer;

export function selectIsOnline({ sync }: { sync: SyncState }): boolean {
  return sync.networkUp && sync.unansweredInARow < OFFLINE_AFTER_UNANSWERED;
}
