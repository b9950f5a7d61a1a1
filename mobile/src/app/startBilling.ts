import { checkEntitlement, selectBilling } from '../billing/actions';
import { whileInForeground } from '../platform/foreground';
import type { AppStore } from '../store';
import { selectIsOnline } from '../store/syncSlice';

/** Asks the store whenever the app comes on screen or its answer may differ. */
export function startBilling(store: AppStore): () => void {
  const check = () => store.dispatch(checkEntitlement());
  // The browser learns that it has the demo's store only from the server.
  const conditions = () => {
    const state = store.getState();
    return [selectBilling(state) !== null, selectIsOnline(state)].join();
  };

  return whileInForeground(() => {
    let checkedUnder = conditions();
    const stops = [
      selectBilling(store.getState())?.onChange?.(check),
      store.subscribe(() => {
        if (conditions() !== checkedUnder) {
          checkedUnder = conditions();
          check();
        }
      }),
    ];
    check();
    return () => stops.forEach(stop => stop?.());
  });
}
