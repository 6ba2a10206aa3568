import { usePalette } from '../../../theme/usePalette';
import type { SeekSliderProps } from './SeekSlider';

/** The browser's own slider, because the phone library's takes no keyboard. */
export function SeekSlider({ label, valueText, seconds, totalSeconds, onMove }: SeekSliderProps) {
  return (
    <input
      type="range"
      aria-label={label}
      aria-valuetext={valueText}
      style={{ height: 56, margin: 0, accentColor: usePalette().primaryInk, colorScheme: 'light dark' }}
      value={seconds}
      max={Math.floor(totalSeconds)}
      onChange={(event) => onMove(event.target.valueAsNumber)}
    />
  );
}
