import { DAY } from '@rates/contract';

/** The product ids in both stores, with the longest that one period lasts. */
export const PLAN_PERIODS = {
  ad_free_monthly: 31 * DAY,
  ad_free_yearly: 366 * DAY,
} as const;

export type PlanId = keyof typeof PLAN_PERIODS;

export const PLAN_IDS = Object.keys(PLAN_PERIODS) as PlanId[];

export function isPlanId(value: unknown): value is PlanId {
  return PLAN_IDS.includes(value as PlanId);
}

export interface Plan {
  productId: PlanId;
  /** As the store writes it, with its currency. */
  price: string;
}

/** A subscription that the store says is in force. */
export interface Grant {
  productId: PlanId;
  expiresAt: number;
}

export type PurchaseResult = Grant | 'cancelled' | 'pending';

/**
 * A call rejects when the store fails or cannot be asked. Null is an answer:
 * there is no subscription.
 */
export interface Billing {
  getProducts(): Promise<Plan[]>;
  purchase(productId: PlanId): Promise<PurchaseResult>;
  restore(): Promise<Grant | null>;
  currentEntitlement(): Promise<Grant | null>;
  /** Hears of renewals and of pending payments that clear. */
  onChange?(listener: () => void): () => void;
  /** Opens the store's page for changing or cancelling the subscription. */
  manage?(productId: PlanId): Promise<void>;
}
