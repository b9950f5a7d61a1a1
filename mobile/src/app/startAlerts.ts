import type { AppStore } from '../store';

export function startAlerts(_store: AppStore): () => void {
  return () => {};
}
