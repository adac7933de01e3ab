import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { mergeClassNames } from '@/components/ui/class-names';
import { useHasLargeText } from '@/components/ui/font-scale';
import { Icon } from '@/components/ui/icon';
import type { IconName } from '@/components/ui/icon';
import { Spinner } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';
import type { ColorToken } from '@/constants/theme';

interface VariantStyle {
  className: string;
  color: ColorToken;
}

const VARIANTS = {
  primary: { className: 'bg-primary', color: 'on-primary' },
  tonal: { className: 'bg-tonal', color: 'primary-text' },
  outline: { className: 'border border-border bg-surface', color: 'foreground' },
  text: { className: '', color: 'primary-text' },
  warning: { className: 'bg-warning', color: 'on-primary' },
  destructive: { className: 'bg-error-fill', color: 'error' },
} satisfies Record<string, VariantStyle>;

const DISABLED_STYLE: VariantStyle = { className: 'bg-neutral-fill', color: 'outline' };

/** `hitSlop` brings each size up to a 48 dp touch target. */
const SIZES = {
  large: {
    className: 'min-h-[52px] rounded-button px-5',
    textClassName: '',
    iconSize: 20,
    hitSlop: 0,
  },
  medium: {
    className: 'min-h-12 rounded-button px-5',
    textClassName: 'text-[14px] leading-[20px]',
    iconSize: 18,
    hitSlop: 0,
  },
  small: {
    className: 'min-h-10 rounded-input px-3.5',
    textClassName: 'font-inter-semibold text-[13px] leading-[18px]',
    iconSize: 18,
    hitSlop: 4,
  },
};

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  icon?: IconName;
  /** Replaces `label` for TalkBack, where several buttons have the same text. */
  accessibilityLabel?: string;
  isDisabled?: boolean;
  isBusy?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  accessibilityLabel = label,
  isDisabled = false,
  isBusy = false,
  className,
}: ButtonProps): ReactNode {
  const hasLargeText = useHasLargeText();
  const variantStyle = isDisabled ? DISABLED_STYLE : VARIANTS[variant];
  const sizeStyle = SIZES[size];

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      hitSlop={sizeStyle.hitSlop}
      onPress={() => onPress()}
      className={mergeClassNames(
        'flex-row items-center justify-center gap-1.5 py-2 active:opacity-70',
        sizeStyle.className,
        variantStyle.className,
        className,
      )}
    >
      {isBusy && <Spinner color={variantStyle.color} />}
      {icon && !isBusy && !hasLargeText && (
        <Icon name={icon} size={sizeStyle.iconSize} color={variantStyle.color} />
      )}
      <Text
        variant="button"
        color={variantStyle.color}
        className={mergeClassNames('shrink text-center', sizeStyle.textClassName)}
      >
        {label}
      </Text>
    </Pressable>
  );
}
