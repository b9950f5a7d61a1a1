// The charts loaded most recently, newest first, for opening at once and offline.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { isTimedPrices, type SavedSeries } from '../chart/series';
import { isFiniteNumber, isRecord } from '../utils/guards';
import type { StoredForm } from './storedForm';

// About 15 KB each at most, and all of them are read before the first screen.
export const MOST_SAVED_SERIES = 15;

function isSavedSeries(value: unknown): value is SavedSeries {
  return (
    isRecord(value) &&
    typeof value.key === 'string' &&
    isFiniteNumber(value.knownUntil) &&
    Array.isArray(value.points) &&
    value.points.every(isTimedPrices)
  );
}

export const historyForm: StoredForm<SavedSeries[]> = {
  key: 'history',
  version: 1,
  defaults: [],
  parse: (data, version) =>
    version === 1 && Array.isArray(data) ? data.filter(isSavedSeries) : null,
};

const slice = createSlice({
  name: 'history',
  initialState: historyForm.defaults,
  reducers: {
    seriesLoaded: (state, { payload }: PayloadAction<SavedSeries>) =>
      [payload, ...state.filter(({ key }) => key !== payload.key)].slice(
        0,
        MOST_SAVED_SERIES,
      ),
  },
});

export const { seriesLoaded } = slice.actions;
export const historyReducer = slice.reducer;
