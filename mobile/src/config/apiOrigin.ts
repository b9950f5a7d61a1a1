// `adb reverse` carries this to the development machine on Android.
const DEVELOPMENT_ORIGIN = __DEV__ ? 'http://localhost:8000' : '';

/**
 * Has no trailing slash. A release cannot lack it: `scripts/bundle.ts` checks
 * the setting first.
 */
export const API_ORIGIN: string = (
  process.env.EXPO_PUBLIC_API_ORIGIN || DEVELOPMENT_ORIGIN
).replace(/\/$/, '');
