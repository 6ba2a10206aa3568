import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { useRide } from '../../../store/rideStore';
import { usePalette } from '../../../theme/usePalette';
import { songTime } from '../words';
import { changePlayback } from './PlaybackButtons';

export function SeekBar({ durationMs }: { durationMs: number }) {
  const packPositionMs = useRide(({ music }) => music.positionMs);
  // The thumb stays where the rider has it until the pack has answered.
  const [heldMs, setHeldMs] = useState<number | null>(null);
  const positionMs = heldMs ?? packPositionMs;
  const palette = usePalette();

  async function seek(toMs: number) {
    setHeldMs(toMs);
    await changePlayback({ action: 'seek', positionMs: Math.round(toMs) });
    setHeldMs(null);
  }

  return (
    <View>
      <Slider
        aria-label="Position in song"
        aria-valuetext={`${songTime(positionMs)} of ${songTime(durationMs)}`}
        style={{ height: 56 }}
        maximumValue={durationMs}
        value={positionMs}
        tapToSeek
        onSlidingStart={setHeldMs}
        onValueChange={(toMs) => setHeldMs((held) => (held === null ? null : toMs))}
        onSlidingComplete={seek}
        minimumTrackTintColor={palette.primaryInk}
        maximumTrackTintColor={palette.outline}
        thumbTintColor={palette.primaryInk}
      />
      <View aria-hidden className="-mt-2 flex-row justify-between">
        <Text variant="detail" tone="muted">
          {songTime(positionMs)}
        </Text>
        <Text variant="detail" tone="muted">
          {songTime(durationMs)}
        </Text>
      </View>
    </View>
  );
}
