import { setTimeout as sleep } from 'node:timers/promises';
import type { Log } from '../core/log';

export interface Job {
  /** Resolves once the run under way has ended. */
  stop(): Promise<void>;
}

/** Runs a task now and after every pause. A failed run is logged, not fatal. */
export function repeat(
  name: string,
  pause: number,
  log: Log,
  task: (signal: AbortSignal) => Promise<unknown>,
): Job {
  const stopping = new AbortController();
  const { signal } = stopping;
  const running = (async () => {
    while (!signal.aborted) {
      await task(signal).catch(err => {
        if (!signal.aborted) {
          log.error({ job: name, err }, 'a scheduled job failed');
        }
      });
      await sleep(pause, null, { signal }).catch(() => {});
    }
  })();
  return {
    stop() {
      stopping.abort();
      return running;
    },
  };
}
