// react-native-web's RefreshControl does nothing.
import { useEffect, useRef, useState } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  View,
  type RefreshControlProps,
} from 'react-native';
import { t } from '../../i18n';
import { palette, space } from '../../theme';
import { useRefresh } from './useRefresh';

const PULL_DISTANCE = 70;

export default function PullToRefresh({
  children,
}: Partial<RefreshControlProps>) {
  const { refreshing, refresh } = useRefresh();
  const [pulledFar, setPulledFar] = useState(false);
  const frame = useRef<View>(null);

  useEffect(() => {
    const element = frame.current as unknown as HTMLElement;
    const listening = new AbortController();
    const options = { passive: true, signal: listening.signal };
    let startY = NaN;
    const isFar = ({ changedTouches: [touch] }: TouchEvent) =>
      (touch?.clientY ?? NaN) - startY > PULL_DISTANCE;
    const handlers = {
      touchstart({ touches: [touch] }: TouchEvent) {
        const isAtTop = element.firstElementChild?.scrollTop === 0;
        startY = isAtTop && touch ? touch.clientY : NaN;
      },
      touchmove: (event: TouchEvent) => setPulledFar(isFar(event)),
      touchcancel: () => setPulledFar(false),
      touchend(event: TouchEvent) {
        setPulledFar(false);
        if (isFar(event)) {
          refresh();
        }
      },
    };
    for (const type of Object.keys(handlers) as (keyof typeof handlers)[]) {
      element.addEventListener(type, handlers[type], options);
    }
    return () => listening.abort();
  }, [refresh]);

  return (
    <View ref={frame} style={styles.frame}>
      {children}
      {(pulledFar || refreshing) && (
        <ActivityIndicator
          aria-label={t('common.noPrices.loading')}
          color={palette.gold}
          style={styles.spinner}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  spinner: {
    position: 'absolute',
    top: space.sm,
    alignSelf: 'center',
    padding: space.sm,
    borderRadius: space.xl,
    backgroundColor: palette.line,
  },
});
