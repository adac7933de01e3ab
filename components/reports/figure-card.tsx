import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import type { IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { applyOpacity, GRADIENTS } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import type { Figure } from '@/lib/reports/report-figures';

interface FigureCardProps {
  title: string;
  icon: IconName;
  gradient: keyof typeof GRADIENTS;
  figures: Figure[];
  /** Already includes the system font scale. */
  fontSize: number;
  isStacked: boolean;
}

export function FigureCard({
  title,
  icon,
  gradient,
  figures,
  fontSize,
  isStacked,
}: FigureCardProps): ReactNode {
  const colors = useColors();
  const figureTexts = figures.map(({ value, comparison }) => `${value}, ${comparison}`);

  return (
    <View className={isStacked ? 'w-full' : 'flex-1'}>
      <View
        accessible
        aria-label={`${title}: ${figureTexts.join('. ')}`}
        className="grow gap-2.5 overflow-hidden rounded-chip p-3.5"
      >
        <LinearGradient
          colors={GRADIENTS[gradient]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={StyleSheet.absoluteFill}
        />
        <View
          className="absolute -right-8 -top-8 h-[90px] w-[90px] rounded-full"
          style={{ backgroundColor: applyOpacity(colors['on-dark'], 0.08) }}
        />
        <View className="flex-row items-center gap-2">
          <View
            className="h-8 w-8 items-center justify-center rounded-[10px]"
            style={{ backgroundColor: applyOpacity(colors['on-dark'], 0.18) }}
          >
            <Icon name={icon} size={18} color="on-dark" />
          </View>
          <Text variant="label" color="on-dark" className="shrink">
            {title}
          </Text>
        </View>
        {figures.map(({ value, comparison }) => (
          <View
            key={value}
            className={
              isStacked ? 'flex-row flex-wrap items-center justify-between gap-x-3' : 'gap-0.5'
            }
          >
            <Text
              variant="figure"
              color="on-dark"
              isNumeric
              allowFontScaling={false}
              style={{ fontSize, lineHeight: Math.ceil(fontSize * 1.25) }}
            >
              {value}
            </Text>
            <Text variant="caption" color="on-dark" className="font-inter-medium">
              {comparison}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}
