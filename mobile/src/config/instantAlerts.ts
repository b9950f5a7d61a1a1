import { Platform } from 'react-native';

/** The same setting keeps the foreground service out of Android's manifest. */
export const INSTANT_ALERTS_AVAILABLE: boolean =
  Platform.OS === 'android' && process.env.EXPO_PUBLIC_INSTANT_ALERTS !== 'off';
