// Reads and writes stored forms. It needs neither React nor the store, so a
// background task can use it, and it never throws.
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { StoredForm } from './storedForm';

export async function loadStored<T>(form: StoredForm<T>): Promise<T> {
  try {
    const text = await AsyncStorage.getItem(form.key);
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
    await AsyncStorage.setItem(form.key, text);
    return true;
  } catch {
    return false;
  }
}
