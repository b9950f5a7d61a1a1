import { createSlice } from '@reduxjs/toolkit';
import { isRecord } from '../utils/guards';
import type { StoredForm } from './storedForm';

export type HistoryState = Record<string, unknown>;

export const historyForm: StoredForm<HistoryState> = {
  key: 'history',
  version: 1,
  defaults: {},
  parse: (data, version) => (version === 1 && isRecord(data) ? data : null),
};

const slice = createSlice({
  name: 'history',
  initialState: historyForm.defaults,
  reducers: {},
});

export const historyReducer = slice.reducer;
