import { useCallback, useState } from 'react';
import { refreshPrices } from '../../app/startSync';

/** A refresh that the user asked for, and whether it is still under way. */
export function useRefresh() {
  const [refreshing, setRefreshing] = useState(false);
  const refresh = useCallback(async () => {
    setRefreshing(true);
    await refreshPrices();
    setRefreshing(false);
  }, []);
  return { refreshing, refresh };
}
