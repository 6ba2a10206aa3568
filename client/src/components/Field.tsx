import { TextInput, View, type TextInputProps } from 'react-native';
import { useType } from '../theme/typography';
import { usePalette } from '../theme/usePalette';
import { ErrorLine } from './States';
import { Text } from './Text';

interface Props extends TextInputProps {
  label: string;
  error?: string | undefined;
}

export function Field({ label, error, ...props }: Props) {
  const { fontSize } = useType('body');
  return (
    <View className="gap-2">
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        allowFontScaling={false}
        style={{ fontSize }}
        placeholderTextColor={usePalette().muted}
        className={`min-h-14 rounded-xl border bg-input px-4 text-ink ${error ? 'border-danger-ink' : 'border-outline'}`}
        {...props}
      />
      <ErrorLine message={error} />
    </View>
  );
}
