import { initialsOf } from '@gcv/protocol';
import { View } from 'react-native';
import { Text } from './Text';

export function Avatar({ name, size = 48, lit = false }: { name: string; size?: number; lit?: boolean }) {
  return (
    <View
      aria-hidden
      style={{ width: size, height: size }}
      className={`items-center justify-center rounded-full ${lit ? 'bg-primary' : 'bg-line'}`}
    >
      <Text variant="strong" tone={lit ? 'onFill' : 'ink'} style={{ fontSize: size * 0.38, lineHeight: size * 0.56 }}>
        {initialsOf(name)}
      </Text>
    </View>
  );
}
