// Everything that /admin and /metrics show, gathered once.
import type { Backend } from '../../backend';
import { latestRejections } from '../../db/rejectionQueries';
import type { RejectionRow } from '../../db/tables';
import { heldReadings, type HeldReading } from './heldReadings';
import {
  serviceHealth,
  withinDeadline,
  type ServiceHealth,
} from './serviceHealth';
import { sourceStatuses, type SourceStatus } from './sourceStates';

// More than every quote at every bank, as on the day of a devaluation.
const MOST_REJECTIONS = 1000;

export interface OperatorReport {
  now: number;
  health: ServiceHealth;
  sources: SourceStatus[];
  held: HeldReading[];
  /** Newest first. Null, like `alerts`, while the database cannot be read. */
  rejections: RejectionRow[] | null;
  alerts: Record<string, number> | null;
}

export async function operatorReport(
  backend: Backend,
): Promise<OperatorReport> {
  const { board, collector, database, clock } = backend;
  const orNull = <T>(query: Promise<T>) =>
    withinDeadline(query).catch(() => null);
  const [health, rejections, alerts] = await Promise.all([
    serviceHealth(backend),
    orNull(latestRejections(database.db, MOST_REJECTIONS)),
    orNull(backend.alerts.counts()),
  ]);
  const { market } = board.snapshot;
  return {
    now: clock.now(),
    health,
    sources: sourceStatuses(market, collector.sourceIds),
    held: heldReadings(market),
    rejections,
    alerts,
  };
}
