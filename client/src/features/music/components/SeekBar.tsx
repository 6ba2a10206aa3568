import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { useRide } from '../../../store/rideStore';
import { songTime } from '../words';
import { changePlayback } from './PlaybackButtons';
import { SeekSlider } from './SeekSlider';

/** The pack jumps once the thumb has rested, not at every point on its way. */
const REST_MS = 300;

export function SeekBar({ durationMs }: { durationMs: number }) {
  const packPositionMs = useRide(({ music }) => music.positionMs);
  // The thumb stays where the rider put it until the pack has answered.
  const [heldMs, setHeldMs] = useState<number | null>(null);
  const positionMs = heldMs ?? packPositionMs;

  const seek = useMemo(
    () =>
      debounce(async (toMs: number) => {
        await changePlayback({ action: 'seek', positionMs: toMs });
        setHeldMs((held) => (held === toMs ? null : held));
      }, REST_MS),
    [],
  );
  // A move made in one song must not land in the next.
  useEffect(() => seek.cancel, [seek]);

  function move(seconds: number) {
    const toMs = Math.round(seconds * 1000);
    setHeldMs(toMs);
    seek(toMs);
  }

  return (
    <View>
      <SeekSlider
        label="Position in song"
        valueText={`${songTime(positionMs)} of ${songTime(durationMs)}`}
        seconds={Math.floor(positionMs / 1000)}
        totalSeconds={durationMs / 1000}
        onMove={move}
      />
      <View aria-hidden pointerEvents="none" className="-mt-3 flex-row justify-between">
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
