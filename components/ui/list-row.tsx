import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { ROW_PRESS_DELAY_MS } from '@/constants/theme';

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Usually a `Tile`. */
  leading?: ReactNode;
  /** A value or status dot before the chevron. */
  trailing?: ReactNode;
  /** A switch or button. It replaces the chevron, and TalkBack reaches it on its own. */
  control?: ReactNode;
  onPress?(): void;
}

const CONTENT_CLASSES = 'min-h-16 flex-1 flex-row items-center gap-3 py-3';

export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  control,
  onPress,
}: ListRowProps): ReactNode {
  const content = (
    <>
      {leading}
      <View className="flex-1 gap-0.5">
        <Text variant="rowTitle" numberOfLines={2}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </>
  );

  return (
    <View className="flex-row items-center gap-3">
      {onPress ? (
        <Pressable
          role="button"
          unstable_pressDelay={ROW_PRESS_DELAY_MS}
          onPress={() => onPress()}
          className={`${CONTENT_CLASSES} active:opacity-60`}
        >
          {content}
          {!control && <Icon name="chevron-right" color="muted" />}
        </Pressable>
      ) : (
        <View className={CONTENT_CLASSES}>{content}</View>
      )}
      {control}
    </View>
  );
}
