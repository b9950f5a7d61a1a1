import { Component, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import EmptyState from '../components/common/EmptyState';
import { t } from '../i18n';
import { GUTTER } from '../theme';

interface Props {
  children: ReactNode;
}

/** Offers a fresh start when a screen throws, in place of a blank page. */
export default class CrashBoundary extends Component<Props> {
  override state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  override render() {
    if (!this.state.crashed) {
      return this.props.children;
    }
    return (
      <View style={styles.page}>
        <EmptyState
          title={t('common.crash.title')}
          message={t('common.crash.message')}
          action={{
            label: t('common.retry'),
            onPress: () => this.setState({ crashed: false }),
          }}
        />
      </View>
    );
  }
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center', padding: GUTTER },
});
