import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import type { ButtonProps } from '@/components/ui/button';
import { useHasLargeText } from '@/components/ui/font-scale';
import { Icon } from '@/components/ui/icon';
import type { IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { applyOpacity } from '@/constants/theme';
import type { ColorToken } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  color?: ColorToken;
  action?: Pick<ButtonProps, 'label' | 'onPress'>;
}

function Illustration({ icon, color }: { icon: IconName; color: ColorToken }): ReactNode {
  const colors = useColors();
  return (
    <View
      className="mb-2 h-32 w-32 items-center justify-center rounded-full"
      style={{ backgroundColor: applyOpacity(colors[color], 0.07) }}
    >
      <View
        className="h-24 w-24 items-center justify-center rounded-full"
        style={{ backgroundColor: applyOpacity(colors[color], 0.13) }}
      >
        <Icon name={icon} size={44} color={color} />
      </View>
    </View>
  );
}

export function EmptyState({
  icon,
  title,
  message,
  color = 'primary',
  action,
}: EmptyStateProps): ReactNode {
  const hasLargeText = useHasLargeText();

  return (
    <View className="grow items-center justify-center gap-2 px-6 py-8">
      {!hasLargeText && <Illustration icon={icon} color={color} />}
      <Text
        role="heading"
        variant="stackTitle"
        className="max-w-80 text-center font-inter-semibold"
      >
        {title}
      </Text>
      {message !== undefined && (
        <Text color="muted" className="max-w-80 text-center">
          {message}
        </Text>
      )}
      {action && <Button {...action} variant="tonal" size="medium" className="mt-2" />}
    </View>
  );
}

interface ErrorStateProps {
  title: string;
  message: string;
  onRetry(): void;
}

export function ErrorState({ title, message, onRetry }: ErrorStateProps): ReactNode {
  return (
    <EmptyState
      icon="error-outline"
      color="error"
      title={title}
      message={message}
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}
