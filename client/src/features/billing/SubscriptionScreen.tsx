import { Section } from '../../components/Card';
import { Row } from '../../components/Rows';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useAccountStore } from '../../store/accountStore';
import { PlanPicker } from './components/PlanPicker';
import { StoreRows } from './components/StoreRows';
import { entitlementWords, paysForFamily } from './entitlementWords';

export function SubscriptionScreen() {
  const entitlement = useAccountStore((state) => state.account?.entitlement);
  const paidPlan = entitlement?.active && !entitlement.throughFamily ? entitlement.plan : undefined;
  return (
    <Screen title="Subscription" exit="back">
      <Section title="Your plan">
        <Row {...entitlementWords(entitlement)} />
        <StoreRows />
      </Section>
      <Text role="heading" aria-level={2} variant="heading" className="mt-2">
        Change plan
      </Text>
      {paysForFamily(entitlement) && <Text tone="muted">An individual plan would stop covering your family.</Text>}
      <PlanPicker current={paidPlan} />
    </Screen>
  );
}
