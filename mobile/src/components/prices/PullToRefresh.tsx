import { RefreshControl, type RefreshControlProps } from 'react-native';
import { palette } from '../../theme';
import { useRefresh } from './useRefresh';

/** A list's `refreshControl`. The list passes in the props. */
export default function PullToRefresh(props: Partial<RefreshControlProps>) {
  const { refreshing, refresh } = useRefresh();
  return (
    <RefreshControl
      {...props}
      refreshing={refreshing}
      onRefresh={refresh}
      tintColor={palette.gold}
      colors={[palette.gold]}
      progressBackgroundColor={palette.raised}
    />
  );
}
