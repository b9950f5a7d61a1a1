import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  StyleSheet,
  View,
  type RefreshControlProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, PAGE_MAX_WIDTH, space } from '../../theme';
import AdBanner from '../ads/AdBanner';
import ScreenHeader from './ScreenHeader';
import SyncNotices from './SyncNotices';
import Toast from './Toast';

interface Props {
  title: string;
  /** Drawn before the title. */
  badge?: ReactNode;
  /** Drawn at the header's end. */
  aside?: ReactNode;
  /** False for a screen that brings its own list. */
  scroll?: boolean;
  refreshControl?: ReactElement<RefreshControlProps>;
  /** Stays in view below the content, above the ad. */
  footer?: ReactNode;
  children?: ReactNode;
}

// An edge-to-edge Android window does not shrink for the keyboard. On iOS the
// scroll views make room by themselves.
const KEYBOARD_BEHAVIOR = Platform.OS === 'android' ? 'padding' : undefined;

/** What every screen has: header, notices, toast, ad and safe areas. */
export default function ScreenFrame({
  scroll = true,
  refreshControl,
  footer,
  children,
  ...header
}: Props) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isPushed = navigation.getState()?.type === 'stack';
  const safeArea = {
    paddingTop: insets.top,
    // Under a tab, the tab bar keeps clear of the home bar.
    paddingBottom: isPushed ? insets.bottom : 0,
    paddingHorizontal: Math.max(insets.left, insets.right),
  };

  return (
    <KeyboardAvoidingView behavior={KEYBOARD_BEHAVIOR} style={styles.fill}>
      <View style={[styles.page, safeArea]}>
        <ScreenHeader
          {...header}
          onBack={isPushed ? navigation.goBack : undefined}
        />
        <SyncNotices />
        <View style={styles.fill}>
          {scroll ? (
            <ScrollView
              automaticallyAdjustKeyboardInsets

              keyboardShouldPersistTaps="handled"
              refreshControl={refreshControl}
              tabIndex={0}
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          ) : (
            children
          )}
          <Toast />
        </View>
        {footer && <View style={styles.footer}>{footer}</View>}
        <AdBanner />
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    width: '100%',
    maxWidth: PAGE_MAX_WIDTH,
    alignSelf: 'center',
  },
  fill: { flex: 1 },
  content: {
    gap: space.md,
    paddingHorizontal: GUTTER,
    paddingBottom: space.md,
  },
  footer: { paddingHorizontal: GUTTER, paddingVertical: space.sm },
});
