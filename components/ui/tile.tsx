import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useHasLargeText } from '@/components/ui/font-scale';
import { Icon } from '@/components/ui/icon';
import type { IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { applyOpacity } from '@/constants/theme';
import type { ColorToken } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { getInitials } from '@/lib/format/initials';

interface TileProps {
  icon: IconName;
  color: ColorToken;
  /** Its initials replace the icon, if it has any. */
  name?: string | null;
  size?: number;
}

/** A tinted square with an icon or initials. */
export function Tile({ icon, color, name, size = 40 }: TileProps): ReactNode {
  const colors = useColors();
  const hasLargeText = useHasLargeText();
  if (hasLargeText) return null;

  const initials = getInitials(name ?? '');
  return (
    <View
      aria-hidden
      className="items-center justify-center"
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.29,
        backgroundColor: applyOpacity(colors[color], 0.12),
      }}
    >
      {initials === '' ? (
        <Icon name={icon} size={size / 2} color={color} />
      ) : (
        <Text
          variant="button"
          color={color}
          allowFontScaling={false}
          style={{ fontSize: size / 3 }}
        >
          {initials}
        </Text>
      )}
    </View>
  );
}
