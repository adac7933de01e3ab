import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { mergeClassNames } from '@/components/ui/class-names';
import { Icon } from '@/components/ui/icon';
import type { IconName } from '@/components/ui/icon';
import type { ColorToken } from '@/constants/theme';

const VARIANTS = {
  plain: { className: '', color: 'foreground' },
  muted: { className: '', color: 'muted' },
  onDark: { className: '', color: 'on-dark' },
  outline: { className: 'border border-border bg-surface', color: 'foreground' },
  primary: { className: 'bg-primary', color: 'on-primary' },
} satisfies Record<string, { className: string; color: ColorToken }>;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  isDisabled?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outline',
  isDisabled = false,
  className,
}: IconButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      hitSlop={4}
      onPress={() => onPress()}
      className={mergeClassNames(
        'h-10 w-10 items-center justify-center rounded-full active:opacity-60',
        VARIANTS[variant].className,
        isDisabled && 'opacity-40',
        className,
      )}
    >
      <Icon name={icon} size={22} color={VARIANTS[variant].color} />
    </Pressable>
  );
}
