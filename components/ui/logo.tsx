import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Icon } from '@/components/ui/icon';
import { getTintStyle } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

/** A handset in a three-quarter timer ring, for use on `BrandBackground`. */
export function Logo({ size }: { size: number }): ReactNode {
  const colors = useColors();
  const tintStyle = getTintStyle(colors['on-dark']);

  return (
    <View
      aria-hidden
      className="items-center justify-center border"
      style={{ width: size, height: size, borderRadius: size * 0.28, ...tintStyle }}
    >
      <View className="absolute">
        <Svg width={size} height={size} viewBox="0 0 100 100" fill="none">
          <Circle cx={50} cy={50} r={29} stroke={tintStyle.borderColor} strokeWidth={5} />
          <Path
            d="M50 21a29 29 0 1 1-29 29"
            stroke={colors['accent-on-dark']}
            strokeWidth={5}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      <Icon name="call" size={size * 0.3} color="on-dark" />
    </View>
  );
}
