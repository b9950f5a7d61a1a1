// Every price that the server has, in the units in which it sends them.
import {
  SECOND,
  type PricesMessage,
  type SyncReply,
  type SyncUnit,
  type UnitId,
} from '@rates/contract';
import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import { isSyncUnit, isTimeTable } from '../sync/wireGuards';
import { isRecord } from '../utils/guards';
import type { StoredForm } from './storedForm';

export interface RatesState {
  /** Null until the first sync. */
  digest: string | null;
  units: Partial<Record<UnitId, SyncUnit>>;
  /** Each unit's last good read, on the server's clock. */
  readAt: Partial<Record<UnitId, number>>;
  demo: boolean;
}

export const ratesForm: StoredForm<RatesState> = {
  key: 'rates',
  version: 1,
  defaults: { digest: null, units: {}, readAt: {}, demo: false },
  // All or nothing, since the digest vouches for the whole set.
  parse(data, version) {
    if (version !== 1 || !isRecord(data)) {
      return null;
    }
    const { digest, units, readAt, demo } = data;
    const isWhole =
      typeof digest === 'string' &&
      isRecord(units) &&
      isTimeTable(readAt) &&
      Object.entries(units).every(
        ([id, unit]) => isSyncUnit(unit) && unit.id === id && id in readAt,
      );
    return isWhole ? { digest, units, readAt, demo: demo === true } : null;
  },
};

/** `receivedAt` is on the phone's clock. */
export const syncReplied = createAction<{
  reply: SyncReply;
  receivedAt: number;
}>('rates/syncReplied');

export const pricesPushed = createAction<PricesMessage>('rates/pricesPushed');

/** Keeps the objects of whatever did not change, so its rows stay drawn. */
function replaceUnit(held: SyncUnit | undefined, unit: SyncUnit): SyncUnit {
  if (held?.hash === unit.hash) {
    return held;
  }
  const known = new Map(held?.quotes.map(quote => [quote.join(), quote]));
  const quotes = unit.quotes.map(quote => known.get(quote.join()) ?? quote);
  return { ...unit, quotes };
}

function merge(state: RatesState, update: Omit<SyncReply, 'demo'>): RatesState {
  const units = { ...state.units };
  const readAt = { ...state.readAt };
  for (const unit of update.units) {
    units[unit.id] = replaceUnit(units[unit.id], unit);
  }
  for (const [id, age] of Object.entries(update.readAges)) {
    readAt[id as UnitId] = (update.now - age) * SECOND;
  }
  return { ...state, digest: update.digest, units, readAt };
}

// A plain reducer: Immer would walk and freeze every quote of each reply.
export function ratesReducer(
  state = ratesForm.defaults,
  action: UnknownAction,
): RatesState {
  if (pricesPushed.match(action) && action.payload.from === state.digest) {
    return merge(state, action.payload);
  }
  if (syncReplied.match(action)) {
    const { reply } = action.payload;
    const units = Object.fromEntries(
      Object.entries(state.units).filter(([id]) => id in reply.readAges),
    );
    const demo = reply.demo === true;
    return merge({ ...state, units, readAt: {}, demo }, reply);
  }
  return state;
}
