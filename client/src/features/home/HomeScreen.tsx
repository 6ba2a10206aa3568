import type { LucideIcon } from 'lucide-react-native';
import Bike from 'lucide-react-native/icons/bike';
import MapPin from 'lucide-react-native/icons/map-pin';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import { Pressable, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useAccountStore } from '../../store/accountStore';
import { isInRide, useRide } from '../../store/rideStore';
import { goTo } from '../../utils/navigation';
import { HeadphonesQuestion } from './components/HeadphonesQuestion';
import { RideBanner } from './components/RideBanner';

export function HomeScreen() {
  const name = useAccountStore((state) => state.account?.user.displayName);
  const inRide = useRide(isInRide);
  return (
    <Screen
      // Starts from the top again, where the banner is.
      key={String(inRide)}
      title={name ? `Hi, ${name}` : 'Home'}
      actions={<IconButton label="Settings" icon={Settings} onPress={() => goTo('/settings')} />}
    >
      <RideBanner />
      <WayIn
        title="Start a ride"
        hint="Name it, and let the others in"
        icon={Bike}
        leading={!inRide}
        href="/create-ride"
      />
      <WayIn title="Rides nearby" hint="See who is riding around you" icon={MapPin} href="/nearby" />
      <WayIn title="Find by name" hint="Join friends, however far" icon={Search} href="/search" />
      <HeadphonesQuestion />
    </Screen>
  );
}

interface WayInProps {
  title: string;
  hint: string;
  icon: LucideIcon;
  href: string;
  /** The screen's main action, which takes the spare room. */
  leading?: boolean;
}

function WayIn({ title, hint, icon, href, leading = false }: WayInProps) {
  return (
    <Pressable
      role="button"
      onPress={() => goTo(href)}
      className={`gap-4 rounded-3xl active:opacity-70 ${leading ? 'grow justify-between bg-primary p-6' : 'min-h-24 flex-row items-center border border-line bg-surface p-4'}`}
    >
      <View className={leading ? 'items-start' : 'rounded-full bg-primary-tint p-3'}>
        <Icon icon={icon} tone={leading ? 'onFill' : 'primary'} size={leading ? 64 : 28} />
      </View>
      <View className={leading ? 'gap-1' : 'flex-1'}>
        <Text variant={leading ? 'brand' : 'heading'} tone={leading ? 'onFill' : 'ink'}>
          {title}
        </Text>
        <Text variant={leading ? 'body' : 'detail'} tone={leading ? 'onFill' : 'muted'}>
          {hint}
        </Text>
      </View>
    </Pressable>
  );
}
