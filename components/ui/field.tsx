import type { ReactNode } from 'react';
import { View } from 'react-native';
import { mergeClassNames } from '@/components/ui/class-names';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

export const INPUT_BOX_CLASSES =
  'min-h-12 flex-row items-center gap-2 rounded-input border border-border bg-background px-3.5';

export function FieldError({
  message,
  className,
}: {
  message?: string;
  className?: string;
}): ReactNode {
  if (message === undefined) return null;
  return (
    <View className={mergeClassNames('flex-row items-center gap-1', className)}>
      <Icon name="error" size={14} color="error" />
      <Text
        role="alert"
        accessibilityLiveRegion="polite"
        variant="caption"
        color="error"
        className="shrink font-inter-medium"
      >
        {message}
      </Text>
    </View>
  );
}

interface FieldProps {
  label: string;
  /** Shown below the control while there is no error. */
  hint?: string;
  error?: string;
  className?: string;
  children: ReactNode;
}

/** Puts a label above a control, and its hint or error below. */
export function Field({ label, hint, error, className, children }: FieldProps): ReactNode {
  return (
    <View className={mergeClassNames('gap-1.5', className)}>
      <Text variant="label" color="muted">
        {label}
      </Text>
      {children}
      {hint !== undefined && error === undefined && (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      )}
      <FieldError message={error} />
    </View>
  );
}
