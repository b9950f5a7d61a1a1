import type { AppStore } from '../store';

export function startBilling(_store: AppStore): () => void {
  return () => {};
}
