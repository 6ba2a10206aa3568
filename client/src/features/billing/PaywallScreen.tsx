import Bike from 'lucide-react-native/icons/bike';
import ListMusic from 'lucide-react-native/icons/list-music';
import Watch from 'lucide-react-native/icons/watch';
import Wind from 'lucide-react-native/icons/wind';
import { RIDE } from '@gcv/protocol';
import { View } from 'react-native';
import { Section } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { LinkRow } from '../../components/Rows';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { goTo } from '../../utils/navigation';
import { AccountExits } from '../account/components/AccountExits';
import { PlanPicker } from './components/PlanPicker';
import { StoreRows } from './components/StoreRows';

const INCLUDED = [
  { icon: Bike, text: `Hands-free voice for ${RIDE.maxRiders}, at any distance` },
  { icon: Wind, text: 'Wind and traffic noise removed' },
  { icon: ListMusic, text: 'Ride Music: one shared queue. Playing needs your own Apple Music subscription' },
  { icon: Watch, text: 'Mute by voice, watch or lock screen' },
];

export function PaywallScreen() {
  return (
    <Screen>
      <Text role="heading" variant="title" className="mt-2">
        Choose your plan
      </Text>
      <View role="list" className="gap-2">
        {INCLUDED.map(({ icon, text }) => (
          <View role="listitem" key={text} className="flex-row gap-3">
            <Icon icon={icon} tone="primary" size={20} />
            <Text variant="detail" className="flex-1">
              {text}
            </Text>
          </View>
        ))}
      </View>
      <PlanPicker />
      <Section title="Already covered?">
        <LinkRow title="Enter a family code" onPress={() => goTo('/family-code')} />
        <StoreRows />
      </Section>
      <Section title="Account">
        <AccountExits />
      </Section>
    </Screen>
  );
}
