// The server's time, carried forward by the phone's clock between messages.
import { SECOND } from '@rates/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { isFiniteNumber, isRecord } from '../utils/guards';
import { syncReplied } from './ratesSlice';
import type { StoredForm } from './storedForm';

interface ClockState {
  now: number;
  /** The phone's time when the server's was `now`. */
  phoneNow: number;
}

export const clockForm: StoredForm<ClockState> = {
  key: 'clock',
  version: 1,
  defaults: { now: 0, phoneNow: 0 },
  parse: (data, version) =>
    version === 1 &&
    isRecord(data) &&
    isFiniteNumber(data.now) &&
    isFiniteNumber(data.phoneNow)
      ? { now: data.now, phoneNow: data.phoneNow }
      : null,
};

/** Setting the phone's clock back must not make an old price look fresh. */
function advance(state: ClockState, phoneNow: number): ClockState {
  return { now: state.now + Math.max(0, phoneNow - state.phoneNow), phoneNow };
}

const slice = createSlice({
  name: 'clock',
  initialState: clockForm.defaults,
  reducers: {
    clockTicked: (state, { payload }: PayloadAction<number>) =>
      advance(state, payload),
    /** A live message may be late, so it only moves the clock forward. */
    serverTimeHeard(
      state,
      { payload }: PayloadAction<{ seconds: number; receivedAt: number }>,
    ) {
      const { now, phoneNow } = advance(state, payload.receivedAt);
      return { now: Math.max(now, payload.seconds * SECOND), phoneNow };
    },
  },
  extraReducers: builder =>
    builder.addCase(syncReplied, (_, { payload }) => ({
      now: payload.reply.now * SECOND,
      phoneNow: payload.receivedAt,
    })),
});

export const { clockTicked, serverTimeHeard } = slice.actions;
export const clockReducer = slice.reducer;

/** The server's time, at most half a minute behind while the app is open. */
export function selectNow(state: { clock: ClockState }): number {
  return state.clock.now;
}
