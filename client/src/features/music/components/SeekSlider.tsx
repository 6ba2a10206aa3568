import Slider from '@react-native-community/slider';
import { usePalette } from '../../../theme/usePalette';

export interface SeekSliderProps {
  label: string;
  valueText: string;
  seconds: number;
  totalSeconds: number;
  /** Called for the rider's moves alone, by touch, keyboard or screen reader. */
  onMove(seconds: number): void;
}

export function SeekSlider({ label, valueText, seconds, totalSeconds, onMove }: SeekSliderProps) {
  const palette = usePalette();
  return (
    <Slider
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      style={{ height: 56 }}
      value={seconds}
      maximumValue={totalSeconds}
      hitSlop={8}
      tapToSeek
      onValueChange={onMove}
      minimumTrackTintColor={palette.primaryInk}
      maximumTrackTintColor={palette.outline}
      thumbTintColor={palette.primaryInk}
    />
  );
}
