import { TextInput, View, type TextInputProps } from 'react-native';
import { usePalette } from '../theme/usePalette';
import { ErrorLine } from './States';
import { MAX_TEXT_SCALE, Text } from './Text';

interface Props extends TextInputProps {
  label: string;
  error?: string | undefined;
}

export function Field({ label, error, ...props }: Props) {
  return (
    <View className="gap-2">
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        placeholderTextColor={usePalette().muted}
        className={`min-h-14 rounded-xl border bg-input px-4 text-[1rem] text-ink ${error ? 'border-danger-ink' : 'border-outline'}`}
        {...props}
      />
      <ErrorLine message={error} />
    </View>
  );
}
