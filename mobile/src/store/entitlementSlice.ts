import { createSlice } from '@reduxjs/toolkit';
import { isRecord } from '../utils/guards';
import type { StoredForm } from './storedForm';

export type EntitlementState = Record<string, unknown>;

export const entitlementForm: StoredForm<EntitlementState> = {
  key: 'entitlement',
  version: 1,
  defaults: {},
  parse: (data, version) => (version === 1 && isRecord(data) ? data : null),
};

const slice = createSlice({
  name: 'entitlement',
  initialState: entitlementForm.defaults,
  reducers: {},
});

export const entitlementReducer = slice.reducer;
