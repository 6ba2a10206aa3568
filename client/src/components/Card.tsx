import { View, type ViewProps } from 'react-native';
import { Text } from './Text';

export function Card({ className = '', ...props }: ViewProps) {
  return <View className={`gap-4 rounded-3xl border border-line bg-surface p-4 ${className}`} {...props} />;
}

/** Divided rows under an uppercase label. */
export function Section({ title, children }: { title: string; children: ViewProps['children'] }) {
  return (
    <View className="gap-2">
      <Text role="heading" aria-level={2} variant="caption" tone="muted" className="px-4 uppercase tracking-wider">
        {title}
      </Text>
      <View className="gap-px overflow-hidden rounded-2xl border border-line bg-line">{children}</View>
    </View>
  );
}
