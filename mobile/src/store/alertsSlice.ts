import { createSlice } from '@reduxjs/toolkit';
import { isRecord } from '../utils/guards';
import type { StoredForm } from './storedForm';

export type AlertsState = Record<string, unknown>;

export const alertsForm: StoredForm<AlertsState> = {
  key: 'alerts',
  version: 1,
  defaults: {},
  parse: (data, version) => (version === 1 && isRecord(data) ? data : null),
};

const slice = createSlice({
  name: 'alerts',
  initialState: alertsForm.defaults,
  reducers: {},
});

export const alertsReducer = slice.reducer;
