import type { Entitlement, PlanId } from '@gcv/protocol';
import type { Queryable } from '../db/database';

interface Cover {
  plan: PlanId;
  trial: boolean;
  expires_at: Date;
  through_family: boolean;
}

/** The account's own plan while it runs; otherwise whichever of its own and its family's ends last. */
export async function entitlementOf(db: Queryable, userId: string, nowMs: number): Promise<Entitlement | null> {
  const covers = await db.query<Cover>(
    `SELECT plan, trial, expires_at, false AS through_family FROM entitlements WHERE user_id = $1
     UNION ALL
     SELECT plan, trial, expires_at, true FROM family_members JOIN entitlements ON entitlements.user_id = payer_id
     WHERE family_members.user_id = $1 AND plan IN ('family_month', 'family_year')
     ORDER BY expires_at DESC`,
    [userId],
  );
  const isActive = (cover: Cover) => cover.expires_at.getTime() > nowMs;
  const cover = covers.find((each) => isActive(each) && !each.through_family) ?? covers[0];
  if (!cover) return null;
  const { plan, trial, expires_at, through_family } = cover;
  return { active: isActive(cover), plan, trial, expiresAt: expires_at.toISOString(), throughFamily: through_family };
}

export async function isEntitled(db: Queryable, userId: string, nowMs: number): Promise<boolean> {
  return (await entitlementOf(db, userId, nowMs))?.active ?? false;
}
