import { View } from 'react-native';
import { Text } from '../../../components/Text';
import type { Tone } from '../../../theme/tones';
import { BAR_TEXT_SCALE } from '../../../theme/typography';

/** Lies over the foot of a ride control without being part of it, so that the control's name stays one word. */
export function ControlCaption({ text, tone }: { text: string; tone: Tone }) {
  return (
    <View className="pointer-events-none absolute inset-x-1 bottom-2.5">
      <Text
        role="status"
        variant="label"
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={BAR_TEXT_SCALE}
        className="text-center"
      >
        {text}
      </Text>
    </View>
  );
}
