// Reads and writes stored forms. It needs neither React nor the store, so a
// background task can use it, and it never throws.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { lockstepStorage } from '../platform/lockstepStorage';
import type { StoredForm } from './storedForm';

function storageOf(form: StoredForm<unknown>) {
  return form.lockstep ? lockstepStorage : AsyncStorage;
}

export async function loadStored<T>(form: StoredForm<T>): Promise<T> {
  try {
    const text = await storageOf(form).getItem(form.key);
    if (text === null) {
      return form.defaults;
    }
    const { version, data } = JSON.parse(text);
    return form.parse(data, version) ?? form.defaults;
  } catch {
    return form.defaults;
  }
}

/** Resolves to whether the value was written. */
export async function saveStored<T>(
  form: StoredForm<T>,
  value: T,
): Promise<boolean> {
  try {
    const data = form.keep ? form.keep(value) : value;
    const text = JSON.stringify({ version: form.version, data });
    await storageOf(form).setItem(form.key, text);
    return true;
  } catch {
    return false;
  }
}
