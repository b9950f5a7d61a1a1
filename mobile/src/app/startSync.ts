// Connects the sync engine to the phone for as long as the app is on screen.
import { SECOND } from '@rates/contract';
import { liveConnection, openLiveConnection } from '../api/liveConnection';
import { requestSync } from '../api/sync';
import { t } from '../i18n';
import { whileInForeground } from '../platform/foreground';
import { watchNetwork } from '../platform/network';
import type { AppStore } from '../store';
import { clockTicked } from '../store/clockSlice';
import { networkChanged, socketFailed } from '../store/syncSlice';
import { toastShown } from '../store/toastSlice';
import { createSyncEngine, type SyncEngine } from '../sync/syncEngine';

const CLOCK_TICK = 30 * SECOND;

let activeEngine: SyncEngine | undefined;

/** Syncs now, whatever the back-off. It never rejects. */
export async function refreshPrices(): Promise<void> {
  await activeEngine?.refresh();
}

function followNetwork(store: AppStore, engine: SyncEngine) {
  let isFirstReport = true;
  return watchNetwork(up => {
    store.dispatch(networkChanged(up));
    if (up && !isFirstReport) {
      liveConnection.reconnect();
      engine.refresh();
    }
    isFirstReport = false;
  });
}

function followSocket(store: AppStore, engine: SyncEngine) {
  return liveConnection.subscribe({
    onOpen() {
      if (store.getState().sync.lastError === 'unreachable') {
        engine.refresh();
      }
    },
    onMessage: engine.receive,
    onDown: () => store.dispatch(socketFailed()),
  });
}

function runClock(store: AppStore) {
  const tick = () => store.dispatch(clockTicked(Date.now()));
  const timer = setInterval(tick, CLOCK_TICK);
  tick();
  return () => clearInterval(timer);
}

export function startSync(store: AppStore): () => void {
  return whileInForeground(() => {
    const engine = createSyncEngine({
      store,
      request: requestSync,
      now: () => Date.now(),
      schedule(task, delay) {
        const timer = setTimeout(task, delay);
        return () => clearTimeout(timer);
      },
      reportFailure: cause =>
        store.dispatch(toastShown(t(`common.syncFailed.${cause}`))),
    });
    const stops = [
      runClock(store),
      openLiveConnection(),
      followSocket(store, engine),
      followNetwork(store, engine),
      engine.stop,
    ];
    activeEngine = engine;
    engine.refresh();
    return () => stops.forEach(stop => stop());
  });
}
