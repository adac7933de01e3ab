import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import type { ButtonProps } from '@/components/ui/button';
import { mergeClassNames } from '@/components/ui/class-names';
import { useFontScale } from '@/components/ui/font-scale';
import { Icon } from '@/components/ui/icon';
import type { IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { TONES } from '@/components/ui/tones';
import type { Tone } from '@/components/ui/tones';
import { getTintStyle } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

/** With less width for the text, at the default font size, the action moves below it. */
const MIN_TEXT_WIDTH = 152;

interface BannerProps {
  tone: Tone;
  icon: IconName;
  title: string;
  message?: string;
  action?: Pick<ButtonProps, 'label' | 'accessibilityLabel' | 'onPress'>;
}

export function Banner({ tone, icon, title, message, action }: BannerProps): ReactNode {
  const colors = useColors();
  const fontScale = useFontScale();
  const { fillClassName, color } = TONES[tone];

  return (
    <View
      className={mergeClassNames(
        'flex-row flex-wrap items-center justify-end gap-2.5 rounded-button border p-3',
        fillClassName,
      )}
      style={{ borderColor: getTintStyle(colors[color]).borderColor }}
    >
      <View
        className="shrink grow flex-row items-center gap-2.5"
        style={{ flexBasis: MIN_TEXT_WIDTH * fontScale }}
      >
        <Icon name={icon} size={22} color={color} />
        <View className="flex-1">
          <Text variant="label" color={color}>
            {title}
          </Text>
          {message !== undefined && (
            <Text variant="caption" color={color}>
              {message}
            </Text>
          )}
        </View>
      </View>
      {action && (
        <Button {...action} size="small" variant={tone === 'warning' ? 'warning' : 'primary'} />
      )}
    </View>
  );
}
