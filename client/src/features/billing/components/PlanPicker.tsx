import type { Plan, PlanId } from '@gcv/protocol';
import { useState } from 'react';
import { Pressable, View } from 'react-native';
import { isWorthRetrying } from '../../../api';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { ErrorLine, LoadFailed, Loading } from '../../../components/States';
import { Text } from '../../../components/Text';
import { onSpaceKey } from '../../../utils/keyboard';
import { usePlans, usePurchase } from '../hooks/usePlans';

/** The plans on offer, other than the `current` one, and the button that buys the chosen one. */
export function PlanPicker({ current }: { current?: PlanId | undefined }) {
  const { data, error, refetch } = usePlans();
  const purchase = usePurchase();
  const [chosenId, choose] = useState<PlanId>();
  const plans = data?.filter(({ id }) => id !== current) ?? [];
  const chosen = plans.find(({ id }) => id === chosenId) ?? plans[0];
  if (!chosen) return error ? <LoadFailed error={error} onRetry={refetch} /> : <Loading label="Loading plans" />;

  const price = `${chosen.price} per ${chosen.period}`;
  return (
    <View className="gap-3">
      <View role="radiogroup" aria-label="Plans" className="gap-2">
        {plans.map((plan) => (
          <PlanOption key={plan.id} plan={plan} chosen={plan === chosen} onChoose={() => choose(plan.id)} />
        ))}
      </View>
      <ErrorLine message={purchase.error?.message} />
      <Button
        title="Subscribe"
        busy={purchase.isPending}
        retrying={isWorthRetrying(purchase.error)}
        onPress={() => purchase.mutate(chosen.id)}
      />
      <Text variant="detail" tone="muted" className="text-center">
        {chosen.trialDays ? `Free for ${chosen.trialDays} days, then ${price}.` : `${price}.`}
      </Text>
    </View>
  );
}

function PlanOption({ plan, chosen, onChoose }: { plan: Plan; chosen: boolean; onChoose(): void }) {
  return (
    <Pressable
      role="radio"
      aria-checked={chosen}
      onPress={onChoose}
      {...onSpaceKey(onChoose)}
      className={`flex-row items-center gap-3 rounded-2xl border-2 bg-surface px-3 py-2.5 active:opacity-70 ${chosen ? 'border-primary-ink' : 'border-line'}`}
    >
      <View
        className={`h-6 w-6 rounded-full ${chosen ? 'border-[7px] border-primary-ink' : 'border-2 border-outline'}`}
      />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <View className="max-w-full">
          <Text variant="strong">
            {plan.price} per {plan.period}
          </Text>
          <Text variant="detail" tone="muted">
            {plan.people > 1 ? `${plan.title}, up to ${plan.people} people` : plan.title}
          </Text>
        </View>
        {plan.trialDays !== null && <Badge text="Free trial" />}
      </View>
    </Pressable>
  );
}
