import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import type { IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { getTintStyle } from '@/constants/theme';
import type { ColorToken } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

interface ChipProps {
  label: string;
  onPress(): void;
  /** Leave it out for a chip that is a plain button. */
  isSelected?: boolean;
  /** Marks a chip of a group in which exactly one is selected. */
  isExclusive?: boolean;
  /** A tag's color: a dot while unselected, and the tint once selected. */
  color?: ColorToken;
  icon?: IconName;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  isSelected,
  isExclusive = false,
  color,
  icon,
  accessibilityLabel = label,
}: ChipProps): ReactNode {
  const colors = useColors();
  const selectedColor = color ?? 'primary-text';
  const selectionRole = isExclusive ? 'radio' : 'checkbox';
  const style = isSelected
    ? { ...getTintStyle(colors[selectedColor]), borderColor: colors[selectedColor] }
    : { backgroundColor: colors.background, borderColor: colors.border };

  return (
    <Pressable
      role={isSelected === undefined ? 'button' : selectionRole}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      hitSlop={{ top: 4, bottom: 4 }}
      onPress={() => onPress()}
      className="min-h-10 max-w-full flex-row items-center gap-1.5 rounded-chip border px-3.5 py-1.5 active:opacity-70"
      style={style}
    >
      {isSelected && <Icon name="check" size={16} color={selectedColor} />}
      {!isSelected && color && (
        <View className="h-2 w-2 rounded-full" style={{ backgroundColor: colors[color] }} />
      )}
      {icon && <Icon name={icon} size={16} />}
      <Text
        variant={isSelected ? 'label' : 'chip'}
        color={isSelected ? selectedColor : 'foreground'}
        numberOfLines={1}
        className="shrink"
      >
        {label}
      </Text>
    </Pressable>
  );
}

export function ChipGroup({ children }: { children: ReactNode }): ReactNode {
  return <View className="flex-row flex-wrap gap-2">{children}</View>;
}
