import { View } from 'react-native';
import { TONE_TINTS, type TintedTone } from '../theme/tones';
import { Text } from './Text';

export function Badge({ text, tone = 'primary' }: { text: string; tone?: TintedTone }) {
  return (
    <View className={`max-w-full rounded-xl px-2 py-0.5 ${TONE_TINTS[tone]}`}>
      <Text variant="caption" tone={tone} className="uppercase">
        {text}
      </Text>
    </View>
  );
}
