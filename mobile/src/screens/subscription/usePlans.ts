import { useEffect, useState } from 'react';
import type { Billing, Plan } from '../../platform/billing/types';

/** `plans` is undefined while the store is asked, and empty if it gave none. */
export function usePlans(billing: Billing, isOnline: boolean) {
  const [plans, setPlans] = useState<Plan[]>();
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    let wanted = true;
    billing.getProducts().then(
      found => wanted && setPlans(found),
      () => wanted && setPlans(known => known ?? []),
    );
    return () => {
      wanted = false;
    };
  }, [billing, isOnline, attempt]);

  const retry = () => {
    setPlans(undefined);
    setAttempt(attempt + 1);
  };
  return { plans, retry };
}
