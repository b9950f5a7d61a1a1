// The alert preferences as last saved with success. Edits stay on the screen.
import { DEFAULT_ALERT_CHOICES, type NotificationPrefs } from '@rates/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { isAlertChoices } from '../alerts/guards';
import { isRecord } from '../utils/guards';
import type { StoredForm } from './storedForm';

interface SavedPrefs extends NotificationPrefs {
  /** Android's instant mode. The server never hears of it. */
  instant: boolean;
}

export type AlertPrefs = Omit<SavedPrefs, 'updatedAt'>;

/** Null until the first save. */
type AlertsState = SavedPrefs | null;

const UNSAVED: AlertPrefs = { ...DEFAULT_ALERT_CHOICES, instant: false };

export const alertsForm: StoredForm<AlertsState> = {
  key: 'alerts',
  version: 1,
  defaults: null,
  parse: (data, version) =>
    version === 1 &&
    isRecord(data) &&
    typeof data.updatedAt === 'string' &&
    isAlertChoices(data)
      ? { ...data, updatedAt: data.updatedAt, instant: data.instant === true }
      : null,
};

const slice = createSlice({
  name: 'alerts',
  initialState: alertsForm.defaults,
  reducers: {
    alertPrefsSaved: (_, { payload }: PayloadAction<SavedPrefs>) => payload,
  },
});

export const { alertPrefsSaved } = slice.actions;
export const alertsReducer = slice.reducer;

export function selectAlertPrefs(state: { alerts: AlertsState }): AlertPrefs {
  return state.alerts ?? UNSAVED;
}
