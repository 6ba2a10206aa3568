import type { LucideIcon } from 'lucide-react-native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { usePalette } from '../theme/usePalette';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

export function Loading({ label = 'Loading' }: { label?: string }) {
  return (
    <View className="grow items-center justify-center py-8">
      <ActivityIndicator aria-label={label} size="large" color={usePalette().primaryInk} />
    </View>
  );
}

interface EmptyProps {
  icon: LucideIcon;
  title: string;
  hint: string;
  /** What to do next. */
  children?: ReactNode;
}

export function Empty({ icon, title, hint, children }: EmptyProps) {
  return (
    <View className="grow justify-center gap-2 py-6">
      <View className="mb-2 h-20 w-20 items-center justify-center self-center rounded-full bg-input">
        <Icon icon={icon} tone="muted" size={36} />
      </View>
      <View role="status" className="gap-2">
        <Text variant="heading" className="text-center">
          {title}
        </Text>
        <Text tone="muted" className="text-center">
          {hint}
        </Text>
      </View>
      {children && <View className="mt-4 gap-3">{children}</View>}
    </View>
  );
}

/** Stands where something could not be fetched. */
export function LoadFailed({ error, onRetry }: { error: Error; onRetry(): void }) {
  return (
    <Empty icon={CloudOff} title="That did not load" hint={error.message}>
      <Button title="Try again" onPress={onRetry} />
    </Empty>
  );
}

export function ErrorLine({ message }: { message: string | undefined }) {
  if (!message) return null;
  return (
    <Text role="alert" aria-live="assertive" variant="label" tone="danger">
      {message}
    </Text>
  );
}
