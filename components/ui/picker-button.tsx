import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { mergeClassNames } from '@/components/ui/class-names';
import { INPUT_BOX_CLASSES } from '@/components/ui/field';
import { Icon } from '@/components/ui/icon';
import type { IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

interface PickerButtonProps {
  /** Read by TalkBack before the value. */
  label: string;
  value: string;
  onPress(): void;
  icon?: IconName;
  hasError?: boolean;
  className?: string;
}

/** Looks like an input, and opens a picker. */
export function PickerButton({
  label,
  value,
  onPress,
  icon,
  hasError,
  className,
}: PickerButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${value}`}
      onPress={() => onPress()}
      className={mergeClassNames(
        INPUT_BOX_CLASSES,
        'py-1.5 active:opacity-60',
        hasError && 'border-error',
        className,
      )}
    >
      {icon && <Icon name={icon} size={18} color="muted" />}
      <Text className="shrink text-[15px] leading-[20px]">{value}</Text>
    </Pressable>
  );
}
