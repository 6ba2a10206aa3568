import Hourglass from 'lucide-react-native/icons/hourglass';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { Empty } from '../../components/States';
import { useRide } from '../../store/rideStore';
import { MuteButton } from './components/MuteButton';
import { TroubleBanner } from './components/TroubleBanner';
import { runCommand } from './runCommand';

export function WaitingScreen() {
  const name = useRide((ride) => ride.ride?.name);
  const muted = useRide((ride) => ride.muted);
  return (
    <Screen
      title={name ?? ''}
      exit="back"
      footer={
        <>
          <Button variant="secondary" title="Cancel" onPress={() => runCommand({ type: 'leave' })} />
          <View className="flex-row">
            <MuteButton caption={muted ? 'You will join muted' : 'Nothing is sent yet'} />
          </View>
        </>
      }
    >
      <TroubleBanner />
      <Empty
        icon={Hourglass}
        title="Waiting for host"
        hint="You can put the phone away. You go live when you are let in, unless you mute."
      />
    </Screen>
  );
}
