import { configure } from '@testing-library/react-native';
import { WebSocket } from 'ws';

Object.assign(globalThis, { WebSocket });
configure({ asyncUtilTimeout: 30_000 });

// A live backend updates the app whenever it likes, not inside act().
const logError = console.error;
console.error = (...parts) =>
  String(parts[0]).includes('not wrapped in act') || logError(...parts);

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-image', () => ({ Image: require('react-native').Image }));
jest.mock('expo-linear-gradient', () => ({
  LinearGradient: require('react-native').View,
}));
// Nothing is laid out under Jest: this makes a list tall enough for every row.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (height: number) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual(
      '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
    ),
    measureParentSize: sized(4000),
    measureFirstChildLayout: sized(4000),
    measureItemLayout: sized(58),
  };
});
