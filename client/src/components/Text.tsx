import { Text as NativeText, type TextProps } from 'react-native';
import { TONE_INKS, type Tone } from '../theme/tones';
import { usePalette } from '../theme/usePalette';

/** Text follows the system's size up to double, which is what every layout is made to hold. */
export const MAX_TEXT_SCALE = 2;

const VARIANTS = {
  brand: 'text-4xl font-extrabold tracking-tight',
  title: 'text-2xl font-bold',
  heading: 'text-xl font-bold',
  strong: 'text-base font-bold',
  body: 'text-base',
  label: 'text-sm font-semibold',
  detail: 'text-sm',
  caption: 'text-xs font-bold',
};

interface Props extends TextProps {
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
}

export function Text({ variant = 'body', tone = 'ink', className = '', style, ...props }: Props) {
  const color = usePalette()[TONE_INKS[tone]];
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      className={`${VARIANTS[variant]} ${className}`}
      style={[{ color }, style]}
      {...props}
    />
  );
}
