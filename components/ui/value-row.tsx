import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { FieldError } from '@/components/ui/field';
import { useHasLargeText } from '@/components/ui/font-scale';
import { Icon } from '@/components/ui/icon';
import type { IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { ROW_PRESS_DELAY_MS } from '@/constants/theme';

interface ValueRowProps {
  label: string;
  value: string;
  onPress(): void;
  icon?: IconName;
  error?: string;
  /** Emphasizes the label instead of the value, to match a `SwitchRow` beside it. */
  isSetting?: boolean;
}

/** A labelled value that opens its editor. */
export function ValueRow({
  label,
  value,
  onPress,
  icon,
  error,
  isSetting,
}: ValueRowProps): ReactNode {
  const hasLargeText = useHasLargeText();
  const valueColor = isSetting ? 'muted' : 'foreground';
  return (
    <View>
      <Pressable
        role="button"
        aria-label={`${label}, ${value}`}
        unstable_pressDelay={ROW_PRESS_DELAY_MS}
        onPress={() => onPress()}
        className="min-h-12 flex-row items-center gap-3 py-2 active:opacity-60"
      >
        {icon && !hasLargeText && <Icon name={icon} size={18} color="muted" />}
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
          <Text
            color={isSetting ? 'foreground' : 'muted'}
            className={isSetting ? 'font-inter-medium' : ''}
          >
            {label}
          </Text>
          <Text
            variant={isSetting ? 'body' : 'value'}
            color={error === undefined ? valueColor : 'error'}
            numberOfLines={2}
          >
            {value}
          </Text>
        </View>
        <Icon name="chevron-right" color="muted" />
      </Pressable>
      <FieldError message={error} className="justify-end pb-2.5" />
    </View>
  );
}
