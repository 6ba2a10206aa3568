import { Text as NativeText, type TextProps } from 'react-native';
import { TONE_INKS, type Tone } from '../theme/tones';
import { useType, type TypeVariant } from '../theme/typography';
import { usePalette } from '../theme/usePalette';

interface Props extends TextProps {
  variant?: TypeVariant;
  tone?: Tone;
}

export function Text({ variant = 'body', tone = 'ink', maxFontSizeMultiplier, style, ...props }: Props) {
  const color = usePalette()[TONE_INKS[tone]];
  const type = useType(variant, maxFontSizeMultiplier ?? undefined);
  return <NativeText allowFontScaling={false} style={[{ color }, type, style]} {...props} />;
}
