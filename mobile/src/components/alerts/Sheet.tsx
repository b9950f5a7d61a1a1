import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PAGE_MAX_WIDTH, palette, radius, space } from '../../theme';
import AppText from '../common/AppText';

interface Props {
  title: string;
  /** Keeps its full height, so that a search does not make it jump. */
  tall?: boolean;
  onClose(): void;
  children: ReactNode;
}

/** A panel over the foot of the screen, open for as long as it is drawn. */
export default function Sheet({ title, tall, onClose, children }: Props) {
  const insets = useSafeAreaInsets();
  const clearOfStatusBar = { minHeight: insets.top + space.xl };
  const clearOfHomeBar = { paddingBottom: insets.bottom + space.md };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <View
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
          style={[clearOfStatusBar, !tall && styles.grow]}
        />
        <View style={[styles.sheet, clearOfHomeBar, tall && styles.fill]}>
          <AppText role="heading" variant="section">
            {title}
          </AppText>
          {children}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: `${palette.page}C0` },
  grow: { flexGrow: 1 },
  fill: { flex: 1 },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: PAGE_MAX_WIDTH,
    alignSelf: 'center',
    gap: space.md,
    padding: space.lg,
    backgroundColor: palette.raised,
    borderColor: palette.line,
    borderWidth: 1,
    borderTopStartRadius: radius.lg,
    borderTopEndRadius: radius.lg,
  },
});
