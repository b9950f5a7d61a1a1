import { createAppStore, type AppStore, type RootState } from '.';
import { alertsForm } from './alertsSlice';
import { clockForm, clockTicked } from './clockSlice';
import { entitlementForm } from './entitlementSlice';
import { historyForm } from './historySlice';
import { ratesForm } from './ratesSlice';
import { loadStored, saveStored } from './storage';
import type { StoredForm } from './storedForm';
import { syncForm } from './syncSlice';
import { uiPrefsForm } from './uiPrefsSlice';

const FORMS: { [Slice in keyof RootState]?: StoredForm<RootState[Slice]> } = {
  alerts: alertsForm,
  clock: clockForm,
  entitlement: entitlementForm,
  history: historyForm,
  rates: ratesForm,
  sync: syncForm,
  uiPrefs: uiPrefsForm,
};

type StoredSlice = [name: keyof RootState, form: StoredForm<unknown>];

/** One write at a time, so that an older value cannot land on a newer one. */
function saveOnChange(store: AppStore, [name, form]: StoredSlice) {
  let saved = store.getState()[name];
  let writing = false;
  store.subscribe(async () => {
    while (!writing && store.getState()[name] !== saved) {
      const value = store.getState()[name];
      writing = true;
      const written = await saveStored(form, value);
      writing = false;
      if (!written) {
        // The next action tries again.
        return;
      }
      saved = value;
    }
  });
}

/** A store that starts from what the phone kept, and keeps each change. */
export async function restoreStore(): Promise<AppStore> {
  const slices = Object.entries(FORMS) as StoredSlice[];
  const restored = await Promise.all(
    slices.map(async ([name, form]) => [name, await loadStored(form)]),
  );
  const store = createAppStore(Object.fromEntries(restored));
  store.dispatch(clockTicked(Date.now()));
  slices.forEach(slice => saveOnChange(store, slice));
  return store;
}
