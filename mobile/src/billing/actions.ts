import { SECOND } from '@rates/contract';
import { billingFor } from '../platform/billing';
import type { Billing, Grant, PlanId } from '../platform/billing/types';
import type { AppThunk, RootState } from '../store';
import { storeAnswered, storeUnreachable } from '../store/entitlementSlice';
import { selectIsOnline } from '../store/syncSlice';

export type BillingOutcome =
  'granted' | 'cancelled' | 'pending' | 'failed' | 'nothingToRestore';

export const CHECK_TIMEOUT = 10 * SECOND;

/** Null where nothing can be bought. */
export function selectBilling(state: RootState): Billing | null {
  return billingFor(state.rates.demo);
}

const answer = (grant: Grant | null) =>
  storeAnswered({ grant, now: Date.now() });

export function checkEntitlement(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { lastVerifiedAt } = getState().entitlement;
    const giveUp = () => dispatch(storeUnreachable(Date.now()));
    const timer = setTimeout(giveUp, CHECK_TIMEOUT);
    try {
      const grant = await selectBilling(getState())?.currentEntitlement();
      // A purchase that ended meanwhile is the newer word.
      const overtaken =
        getState().entitlement.lastVerifiedAt !== lastVerifiedAt;
      if (grant) {
        dispatch(answer(grant));
      } else if (!selectIsOnline(getState())) {
        // Offline, a store goes by its cache, which may lack a renewal.
        giveUp();
      } else if (!overtaken) {
        dispatch(answer(null));
      }
    } catch {
      giveUp();
    } finally {
      clearTimeout(timer);
    }
  };
}

/** Only a grant changes the entitlement. */
function attempt(
  call: () => Promise<Grant | BillingOutcome>,
): AppThunk<Promise<BillingOutcome>> {
  return async dispatch => {
    const result = await call().catch(() => 'failed' as const);
    if (typeof result === 'string') {
      return result;
    }
    dispatch(answer(result));
    return 'granted';
  };
}

export function buyPlan(billing: Billing, productId: PlanId) {
  return attempt(() => billing.purchase(productId));
}

export function restorePlan(billing: Billing) {
  return attempt(async () => (await billing.restore()) ?? 'nothingToRestore');
}
