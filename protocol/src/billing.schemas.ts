import { z } from 'zod';
import { tidyText } from './text';

export const planIdSchema = z.enum(['individual_month', 'individual_year', 'family_month', 'family_year']);
export type PlanId = z.infer<typeof planIdSchema>;

export const planSchema = z.object({
  id: planIdSchema,
  title: z.string(),
  period: z.enum(['month', 'year']),
  /** Ready to show, as a store gives it. */
  price: z.string(),
  people: z.int(),
  /** Null unless this account is eligible for a trial. */
  trialDays: z.int().nullable(),
});
export type Plan = z.infer<typeof planSchema>;

export const entitlementSchema = z.object({
  active: z.boolean(),
  plan: planIdSchema,
  trial: z.boolean(),
  expiresAt: z.iso.datetime(),
  /** True when somebody else's family plan covers this account. */
  throughFamily: z.boolean(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export const purchaseSchema = z.object({ planId: planIdSchema, receipt: z.string().min(1).max(8192) });

export const familyCodeSchema = z.object({
  code: z
    .string('Family code is needed')
    .overwrite((text) => tidyText(text).normalize('NFKC').replace(/[ -]/g, '').toUpperCase())
    .min(1, 'Family code cannot be blank')
    .max(40, 'Family code is too long'),
});

export const familySchema = z.object({
  members: z.array(z.object({ userId: z.uuid(), displayName: z.string().nullable() })),
  freePlaces: z.int(),
});
export type Family = z.infer<typeof familySchema>;
