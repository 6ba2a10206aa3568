import type { Entitlement, PlanId } from '@gcv/protocol';
import { format } from 'date-fns';

const PLAN_NAMES: Record<PlanId, string> = {
  individual_month: 'Individual, monthly',
  individual_year: 'Individual, yearly',
  family_month: 'Family, monthly',
  family_year: 'Family, yearly',
};

export function entitlementWords(entitlement: Entitlement | null | undefined) {
  if (!entitlement?.active) return { title: 'No subscription', hint: 'Choose a plan before your next ride' };
  const { plan, trial, expiresAt, throughFamily } = entitlement;
  return {
    title: throughFamily ? 'Covered by a family plan' : PLAN_NAMES[plan],
    hint: `${trial ? 'Free trial' : 'Active'} until ${format(expiresAt, 'd MMMM yyyy')}`,
  };
}

export const paysForFamily = (entitlement: Entitlement | null | undefined) =>
  Boolean(entitlement?.active && !entitlement.throughFamily && entitlement.plan.startsWith('family'));
