import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import type { ButtonProps } from '@/components/ui/button';
import { useHasLargeText } from '@/components/ui/font-scale';
import type { IconName } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';

interface HeaderButtonProps extends Pick<
  ButtonProps,
  'label' | 'accessibilityLabel' | 'isDisabled' | 'onPress'
> {
  icon: IconName;
  /** A `text` button shows its icon only with large text. */
  variant?: 'text' | 'outline';
}

/** A header's action. With large text it is only an icon, which leaves the title its width. */
export function HeaderButton({
  icon,
  variant = 'text',
  ...buttonProps
}: HeaderButtonProps): ReactNode {
  const hasLargeText = useHasLargeText();

  if (hasLargeText) {
    const { label, accessibilityLabel = label, isDisabled, onPress } = buttonProps;
    return (
      <IconButton
        icon={icon}
        label={accessibilityLabel}
        isDisabled={isDisabled}
        onPress={onPress}
      />
    );
  }
  return variant === 'text' ? (
    <Button {...buttonProps} variant="text" size="small" className="px-1.5" />
  ) : (
    <Button {...buttonProps} icon={icon} variant="outline" size="small" className="rounded-full" />
  );
}
