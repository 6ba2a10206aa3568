import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { TONE_INKS, type Tone } from '../theme/tones';
import { usePalette } from '../theme/usePalette';

interface Props {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

/** Decoration: the words beside it, or the label of its button, carry the meaning. */
export function Icon({ icon: Drawing, tone = 'ink', size = 24 }: Props) {
  return (
    <View aria-hidden>
      <Drawing color={usePalette()[TONE_INKS[tone]]} size={size} />
    </View>
  );
}
