import { useEffect, useState, type ReactNode } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { followReducedMotion } from '../platform/reducedMotion';
import type { AppStore } from '../store';
import { restoreStore } from '../store/restoreStore';
import { palette } from '../theme';
import CrashBoundary from './CrashBoundary';
import { startAlerts } from './startAlerts';
import { startBilling } from './startBilling';
import { startSync } from './startSync';

// react-native-web ignores I18nManager and takes its direction from here.
const BROWSER_DIRECTION = { dir: 'rtl' };

interface Props {
  children: ReactNode;
}

/** Draws nothing until the store is restored, so no default ever flashes. */
export default function Providers({ children }: Props) {
  const [store, setStore] = useState<AppStore>();

  useEffect(followReducedMotion, []);

  useEffect(() => {
    restoreStore().then(setStore);
  }, []);

  useEffect(() => {
    if (store) {
      const stops = [startSync(store), startAlerts(store), startBilling(store)];
      return () => stops.forEach(stop => stop());
    }
  }, [store]);

  return (
    <View style={styles.root} {...BROWSER_DIRECTION}>
      <StatusBar barStyle="light-content" />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        {store && (
          <Provider store={store}>
            <CrashBoundary>{children}</CrashBoundary>
          </Provider>
        )}
      </SafeAreaProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: palette.page },
});
