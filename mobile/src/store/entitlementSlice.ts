import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  answered,
  NEVER_VERIFIED,
  unanswered,
  type Entitlement,
} from '../billing/entitlement';
import { isPlanId, type Grant } from '../platform/billing/types';
import { isFiniteNumber, isRecord } from '../utils/guards';
import type { StoredForm } from './storedForm';

export interface EntitlementState extends Entitlement {
  /** Whether a check has ended since launch, with an answer or without. */
  checked: boolean;
}

const defaults: EntitlementState = { ...NEVER_VERIFIED, checked: false };

export const entitlementForm: StoredForm<EntitlementState> = {
  key: 'entitlement',
  version: 1,
  defaults,
  parse(data, version) {
    if (version !== 1 || !isRecord(data)) {
      return null;
    }
    const { adFree, productId, expiresAt, lastVerifiedAt } = data;
    return {
      adFree: adFree === true,
      productId: isPlanId(productId) ? productId : null,
      expiresAt: isFiniteNumber(expiresAt) ? expiresAt : null,
      lastVerifiedAt: isFiniteNumber(lastVerifiedAt) ? lastVerifiedAt : null,
      checked: false,
    };
  },
  keep: state => ({ ...state, checked: undefined }),
};

const slice = createSlice({
  name: 'entitlement',
  initialState: defaults,
  reducers: {
    storeAnswered: (
      _,
      { payload }: PayloadAction<{ grant: Grant | null; now: number }>,
    ) => ({ ...answered(payload.grant, payload.now), checked: true }),
    storeUnreachable: (state, { payload: now }: PayloadAction<number>) => ({
      ...unanswered(state, now),
      checked: true,
    }),
  },
});

export const { storeAnswered, storeUnreachable } = slice.actions;
export const entitlementReducer = slice.reducer;

/** A fresh install may be a subscriber's, so it waits for the first check. */
export function selectShowsAds(state: { entitlement: EntitlementState }) {
  const { adFree, checked, lastVerifiedAt } = state.entitlement;
  return !adFree && (checked || lastVerifiedAt !== null);
}
