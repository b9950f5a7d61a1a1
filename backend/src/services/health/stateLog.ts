import type { Backend } from '../../backend';
import type { SourceId } from '../../sources/types';
import { sourceStatuses, type SourceState } from './sourceStates';

/** One line when a source's state changes, however often it is polled. */
export function logStateChanges({ board, collector, log }: Backend): void {
  const states = new Map<SourceId, SourceState>();
  board.on('refresh', () => {
    const { market } = board.snapshot;
    for (const status of sourceStatuses(market, collector.sourceIds)) {
      const { id: source, state, cause } = status;
      // Assumed to be working, so that start-up names only those that are not.
      const was = states.get(source) ?? 'working';
      if (state !== was && state !== 'not-polled') {
        const level = state === 'working' || state === 'off' ? 'info' : 'warn';
        const change = { source, state, was: states.get(source), cause };
        log[level](change, 'source state changed');
        states.set(source, state);
      }
    }
  });
}
