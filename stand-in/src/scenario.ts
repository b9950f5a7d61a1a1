// What the stand-in has been told through its control routes, and its clock.
import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import type { BankId, CurrencyCode } from '@rates/contract';
import type { Clock } from '../../backend/src/core/clock';
import type { SourceId } from '../../backend/src/sources/types';
import { BANK_SITES } from './bankSites';
import { bankRates, type Prices, type RateRow } from './market/bankRates';
import { marketGold, type GoldAnchor } from './market/goldPrices';

export interface Fault {
  status?: number;
  delayMs?: number;
}

export interface ScenarioState {
  version: 1;
  startedAt: number;
  clockAheadMs: number;
  /** The moment at which the market stands, when it is still. */
  stillSince: number | null;
  quotes: Partial<Record<BankId, Partial<Record<CurrencyCode, Prices>>>>;
  gold: GoldAnchor | null;
  /** In base64. */
  pages: Partial<Record<SourceId, string>>;
  faults: Partial<Record<SourceId, Fault>>;
}

export interface ScenarioOptions {
  /** Nothing moves unless told. */
  still?: boolean;
  /** Every source answers 404 until it is given a page or a price. */
  empty?: boolean;
  /** Keeps the scenario across restarts. */
  stateFile?: string;
  /** The clock that `/control/clock` adds to; the system's by default. */
  clock?: Clock;
}

export class Scenario implements Clock {
  readonly state: ScenarioState;

  constructor(private readonly options: ScenarioOptions) {
    const { stateFile, still } = options;
    this.state =
      stateFile && existsSync(stateFile)
        ? JSON.parse(readFileSync(stateFile, 'utf8'))
        : {
            version: 1,
            startedAt: this.baseTime(),
            clockAheadMs: 0,
            stillSince: null,
            quotes: {},
            gold: null,
            pages: {},
            faults: {},
          };
    this.change(state => {
      state.stillSince = still ? (state.stillSince ?? this.now()) : null;
    });
  }

  now = (): number => this.baseTime() + this.state.clockAheadMs;

  /** How far the market has run. */
  get elapsed(): number {
    return (this.state.stillSince ?? this.now()) - this.state.startedAt;
  }

  get isEmpty(): boolean {
    return this.options.empty === true;
  }

  change(edit: (state: ScenarioState) => void): void {
    edit(this.state);
    const { stateFile } = this.options;
    if (stateFile) {
      // Renamed into place, so that a kill never leaves half a file.
      writeFileSync(`${stateFile}.new`, JSON.stringify(this.state));
      renameSync(`${stateFile}.new`, stateFile);
    }
  }

  /** The market's rows, with the quotes that were set laid over them. */
  rows(id: BankId): RateRow[] {
    const market = this.isEmpty
      ? []
      : bankRates(id, BANK_SITES[id], this.elapsed);
    const rows = new Map(market.map(row => [row.code, row]));
    for (const [key, prices] of Object.entries(this.state.quotes[id] ?? {})) {
      const code = key as CurrencyCode;
      rows.set(code, { code, cash: prices, transfer: prices });
    }
    return [...rows.values()];
  }

  gold(): GoldAnchor | null {
    return this.state.gold ?? (this.isEmpty ? null : marketGold(this.elapsed));
  }

  private baseTime(): number {
    return (this.options.clock ?? Date).now();
  }
}
