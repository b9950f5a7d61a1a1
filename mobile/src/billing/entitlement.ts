// Decides whether ads are hidden, from what the store last said.
import { DAY } from '@rates/contract';
import type { Grant, PlanId } from '../platform/billing/types';

export interface Entitlement {
  adFree: boolean;
  productId: PlanId | null;
  expiresAt: number | null;
  /** Null until the store first answers. */
  lastVerifiedAt: number | null;
}

export const NEVER_VERIFIED: Entitlement = {
  adFree: false,
  productId: null,
  expiresAt: null,
  lastVerifiedAt: null,
};

const TRUST_PAST_EXPIRY = 7 * DAY;

/** An answer replaces what was known: "expired" gets no days of trust. */
export function answered(grant: Grant | null, now: number): Entitlement {
  return {
    ...NEVER_VERIFIED,
    ...grant,
    adFree: grant !== null,
    lastVerifiedAt: now,
  };
}

export function unanswered(cached: Entitlement, now: number): Entitlement {
  const trusted = now <= (cached.expiresAt ?? -Infinity) + TRUST_PAST_EXPIRY;
  return { ...cached, adFree: cached.adFree && trusted };
}
