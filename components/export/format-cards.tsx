import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useFontScale } from '@/components/ui/font-scale';
import { Icon } from '@/components/ui/icon';
import type { IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { getTintStyle } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import type { ExportForm } from '@/hooks/use-export';
import { EXPORT_FORMATS } from '@/lib/export/export-options';
import type { ExportFormat } from '@/lib/export/export-options';

const FORMAT_DETAILS: Record<ExportFormat, { icon: IconName; title: string; purpose: string }> = {
  xlsx: { icon: 'table-chart', title: 'Excel', purpose: 'For invoicing' },
  pdf: { icon: 'picture-as-pdf', title: 'Unlogged calls PDF', purpose: 'For your records' },
};

/** At the default font size. Where two do not fit, the cards stack. */
const MIN_CARD_WIDTH = 96;

interface FormatCardProps {
  format: ExportFormat;
  isSelected: boolean;
  onPress(): void;
}

function FormatCard({ format, isSelected, onPress }: FormatCardProps): ReactNode {
  const colors = useColors();
  const fontScale = useFontScale();
  const { icon, title, purpose } = FORMAT_DETAILS[format];
  const iconColor = isSelected ? 'primary' : 'muted';
  const style = isSelected
    ? { ...getTintStyle(colors.primary), borderColor: colors.primary }
    : { borderColor: colors.border };

  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={title}
      accessibilityHint={purpose}
      onPress={() => onPress()}
      className="shrink grow rounded-card bg-surface active:opacity-70"
      style={{ flexBasis: MIN_CARD_WIDTH * fontScale }}
    >
      <View className="grow rounded-card border p-3" style={style}>
        <View className="mb-1.5 flex-row items-center justify-between">
          <Icon name={icon} size={26} color={iconColor} />
          <Icon name={isSelected ? 'check-circle' : 'radio-button-unchecked'} color={iconColor} />
        </View>
        <Text className="font-inter-semibold">{title}</Text>
        <Text variant="caption" color="muted">
          {purpose}
        </Text>
      </View>
    </Pressable>
  );
}

export function FormatCards({ options, changeOptions }: ExportForm): ReactNode {
  return (
    <View
      role="radiogroup"
      aria-label="Format"
      collapsable={false}
      className="flex-row flex-wrap gap-2.5"
    >
      {EXPORT_FORMATS.map((format) => (
        <FormatCard
          key={format}
          format={format}
          isSelected={format === options.format}
          onPress={() => changeOptions({ format })}
        />
      ))}
    </View>
  );
}
