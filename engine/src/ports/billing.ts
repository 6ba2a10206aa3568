import type { Entitlement, Plan, PlanId } from '@gcv/protocol';

export type PurchaseResult = { outcome: 'purchased'; entitlement: Entitlement } | { outcome: 'cancelled' | 'refused' };

/** The store. Only the server writes an entitlement. */
export interface Billing {
  getPlans(): Promise<Plan[]>;
  purchase(planId: PlanId): Promise<PurchaseResult>;
  restore(): Promise<Entitlement | null>;
  getEntitlement(): Promise<Entitlement | null>;
}
