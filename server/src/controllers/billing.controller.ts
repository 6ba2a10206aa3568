import type { ServerContext } from '../context';
import type { Controllers } from '../routes/api.routes';
import { readAccount, type AccountRides } from '../services/account.service';
import { createFamilyCode, joinFamily, readFamily, removeFamilyMember } from '../services/family.service';
import { plansFor, purchase } from '../services/purchase.service';

export function billingControllers(context: ServerContext, rides: AccountRides): Controllers {
  return {
    plans: async (_, { userId }) => ({ plans: await plansFor(context, userId) }),
    async purchase(input, { userId }) {
      await purchase(context, userId, input);
      return readAccount(context, rides, userId);
    },
    family: (_, { userId }) => readFamily(context, userId),
    createFamilyCode: async (_, { userId }) => ({ code: await createFamilyCode(context, userId) }),
    async joinFamily({ code }, { userId }) {
      await joinFamily(context, userId, code);
      return readAccount(context, rides, userId);
    },
    removeFamilyMember: (member, payer) => removeFamilyMember(context, payer.userId, member.userId),
  };
}
