import type { PlaybackChange } from '@gcv/protocol';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { IconButton } from '../../../components/IconButton';
import { useRide } from '../../../store/rideStore';
import { runCommand } from '../../ride/runCommand';

export const changePlayback = (change: PlaybackChange) => runCommand({ type: 'playback', change });

export function PlayButton() {
  const playing = useRide(({ music }) => music.playing);
  return (
    <IconButton
      label={playing ? 'Pause' : 'Play'}
      icon={playing ? Pause : Play}
      tone="primary"
      onPress={() => changePlayback({ action: playing ? 'pause' : 'play' })}
    />
  );
}

export function SkipButton() {
  return <IconButton label="Skip" icon={SkipForward} onPress={() => changePlayback({ action: 'skip' })} />;
}
