import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { Text } from '@/components/ui/text';
import { GUTTER, MOTION_DURATION_MS } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

interface SetupCardProps {
  title: string;
  subtitle?: string;
  /** Stays visible while the rest of the card scrolls. */
  footer: ReactNode;
  children: ReactNode;
}

export function SetupCard({ title, subtitle, footer, children }: SetupCardProps): ReactNode {
  const colors = useColors();

  return (
    <Animated.View
      entering={FadeInDown.duration(MOTION_DURATION_MS)}
      style={{ flexShrink: 1, marginHorizontal: GUTTER, marginBottom: GUTTER }}
    >
      <View
        className="shrink gap-2.5 rounded-sheet bg-surface pb-5 pt-6"
        style={{ boxShadow: `0 8px 24px ${colors.shadow}` }}
      >
        <ScrollView persistentScrollbar contentContainerClassName="px-5">
          <View className="gap-1 pb-2.5">
            <Text role="heading" variant="headline">
              {title}
            </Text>
            {subtitle !== undefined && <Text color="muted">{subtitle}</Text>}
          </View>
          {children}
        </ScrollView>
        <View className="px-5">{footer}</View>
      </View>
    </Animated.View>
  );
}
