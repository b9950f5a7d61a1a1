import { SIDES, type Side } from '@rates/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { TAB_NAMES, type TabName } from '../navigation/routes';
import { isOneOf, isRecord } from '../utils/guards';
import type { StoredForm } from './storedForm';

const SORT_DIRECTIONS = ['asc', 'desc'] as const;

export interface SortOrder {
  sortKey: Side;
  sortDir: (typeof SORT_DIRECTIONS)[number];
}

interface UiPrefs extends SortOrder {
  lastTab: TabName;
}

export const uiPrefsForm: StoredForm<UiPrefs> = {
  key: 'uiPrefs',
  version: 1,
  defaults: { sortKey: 'buy', sortDir: 'desc', lastTab: 'Currencies' },
  parse: (data, version) =>
    version === 1 &&
    isRecord(data) &&
    isOneOf(SIDES, data.sortKey) &&
    isOneOf(SORT_DIRECTIONS, data.sortDir) &&
    isOneOf(TAB_NAMES, data.lastTab)
      ? { sortKey: data.sortKey, sortDir: data.sortDir, lastTab: data.lastTab }
      : null,
};

const slice = createSlice({
  name: 'uiPrefs',
  initialState: uiPrefsForm.defaults,
  reducers: {
    sortChosen(state, { payload }: PayloadAction<SortOrder>) {
      state.sortKey = payload.sortKey;
      state.sortDir = payload.sortDir;
    },
    tabOpened(state, { payload }: PayloadAction<TabName>) {
      state.lastTab = payload;
    },
  },
});

export const { sortChosen, tabOpened } = slice.actions;
export const uiPrefsReducer = slice.reducer;
