import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { getTagColorToken, getTintStyle } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import type { Tag } from '@/lib/tags/tag';

export function TagBadge({ tag }: { tag: Tag }): ReactNode {
  const colors = useColors();
  const color = getTagColorToken(tag.colour);
  return (
    <View
      className="max-w-full shrink rounded-pill border px-2 py-0.5"
      style={getTintStyle(colors[color])}
    >
      <Text variant="badge" color={color} numberOfLines={1}>
        {tag.name}
      </Text>
    </View>
  );
}
