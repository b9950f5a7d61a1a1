import { createStoreBilling } from './storeBilling';
import type { Billing } from './types';

const storeBilling = createStoreBilling();

/** A phone always pays through its store, even if the server is a demo. */
export const billingFor: (isDemo: boolean) => Billing | null = () =>
  storeBilling;
