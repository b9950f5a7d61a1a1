// The parts of one running process, as routers and jobs see them.
import type { Clock } from './core/clock';
import type { Log } from './core/log';
import type { Settings } from './core/settings';
import type { Database } from './db/engine';
import type { WriteProbe } from './db/writeProbe';
import type { Collector } from './jobs/collector';
import type { AlertService } from './services/alerts/alertService';
import type { Board } from './services/rates/board';
import type { Ledger } from './services/rates/ledger';

export interface Backend {
  settings: Settings;
  clock: Clock;
  log: Log;
  database: Database;
  probeWrites: WriteProbe;
  board: Board;
  ledger: Ledger;
  collector: Collector;
  alerts: AlertService;
}
