import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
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

interface FormatCardProps {
  format: ExportFormat;
  isSelected: boolean;
  onPress(): void;
}

function FormatCard({ format, isSelected, onPress }: FormatCardProps): ReactNode {
  const colors = useColors();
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
      className="flex-1 rounded-card bg-surface active:opacity-70"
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
    <View role="radiogroup" aria-label="Format" className="flex-row gap-2.5">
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
