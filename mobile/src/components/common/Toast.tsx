import { SECOND } from '@rates/contract';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { toastExpired } from '../../store/toastSlice';
import { GUTTER, palette, radius, space } from '../../theme';
import AppText from './AppText';

const SHOWN_FOR = 5 * SECOND;

/** Shows the text of the last `toastShown` on whichever screen is in front. */
export default function Toast() {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const toast = useAppSelector(state => (isFocused ? state.toast : null));

  useEffect(() => {
    if (toast) {
      AccessibilityInfo.announceForAccessibility(toast.text);
      const timer = setTimeout(() => dispatch(toastExpired()), SHOWN_FOR);
      return () => clearTimeout(timer);
    }
  }, [dispatch, toast]);

  return (
    toast && (
      <View role="alert" testID="toast" style={styles.toast}>
        <AppText centered>{toast.text}</AppText>
      </View>
    )
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    start: GUTTER,
    end: GUTTER,
    bottom: space.sm,
    padding: space.md,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: palette.gold,
    backgroundColor: palette.raised,
    pointerEvents: 'none',
  },
});
