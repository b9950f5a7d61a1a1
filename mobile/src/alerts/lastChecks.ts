// When alerts were last checked. An open app checks all the time, so only the
// background time tells whether the phone lets a closed one work.
import { MINUTE } from '@rates/contract';
import { AppState } from 'react-native';
import { loadStored, saveStored } from '../store/storage';
import type { StoredForm } from '../store/storedForm';
import { isFiniteNumber, isRecord } from '../utils/guards';

export interface LastChecks {
  at: number | null;
  backgroundAt: number | null;
}

const timeOrNull = (value: unknown) => (isFiniteNumber(value) ? value : null);

const form: StoredForm<LastChecks> = {
  key: 'alertChecks',
  version: 1,
  defaults: { at: null, backgroundAt: null },
  parse: (data, version) =>
    version === 1 && isRecord(data)
      ? { at: timeOrNull(data.at), backgroundAt: timeOrNull(data.backgroundAt) }
      : null,
};

const watchers = new Set<(checks: LastChecks) => void>();

export async function recordCheck(): Promise<void> {
  // The screen shows minutes, and instant mode checks more often than that.
  const at = Math.floor(Date.now() / MINUTE) * MINUTE;
  const last = await loadStored(form);
  const backgroundAt =
    AppState.currentState === 'background' ? at : last.backgroundAt;
  if (at !== last.at || backgroundAt !== last.backgroundAt) {
    await saveStored(form, { at, backgroundAt });
  }
  watchers.forEach(watcher => watcher({ at, backgroundAt }));
}

/** Reports what is stored, and then each check. Returns a stop function. */
export function watchChecks(watcher: (checks: LastChecks) => void): () => void {
  watchers.add(watcher);
  loadStored(form).then(checks => watchers.has(watcher) && watcher(checks));
  return () => watchers.delete(watcher);
}
