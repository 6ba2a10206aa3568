import type { Snapshot } from '@gcv/engine';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import { useRef } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useRide } from '../../../store/rideStore';
import { statusOf } from '../rideStatus';
import { runCommand } from '../runCommand';

const isHeard = ({ phase, signal, microphone, onCall }: Snapshot) =>
  phase === 'riding' && signal === 'connected' && microphone === 'ready' && !onCall;

/** Green when the pack hears the rider, red when muted, and amber when unmuted but not getting through. */
export function MuteButton() {
  const muted = useRide((ride) => ride.muted);
  const heard = useRide(isHeard);
  const status = useRide(statusOf);
  // If the assistant or the watch mutes while a finger is down on "Mute", lifting it must not unmute.
  const pressedOnMute = useRef(false);

  function press() {
    void runCommand({ type: muted && !pressedOnMute.current ? 'unmute' : 'mute' });
    pressedOnMute.current = false;
  }

  const title = muted ? 'Unmute' : 'Mute';
  return (
    <Pressable
      role="button"
      aria-label={title}
      accessibilityHint={status}
      onPressIn={() => (pressedOnMute.current = !muted)}
      onPress={press}
      className={`min-h-24 flex-1 flex-row items-center justify-center gap-3 rounded-3xl px-3 active:opacity-70 ${muted ? 'bg-danger' : heard ? 'bg-primary' : 'bg-warning'}`}
    >
      <Icon icon={muted ? MicOff : Mic} tone="onFill" size={40} />
      <View className="shrink">
        <Text variant="title" tone="onFill" maxFontSizeMultiplier={1.3}>
          {title}
        </Text>
        <Text variant="label" tone="onFill" maxFontSizeMultiplier={1.3}>
          {status}
        </Text>
      </View>
    </Pressable>
  );
}
