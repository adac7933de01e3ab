import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TagTile } from '@/components/tags/tag-tile';
import { Card, Divider } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useFormatter } from '@/hooks/use-locale';
import { useSettings } from '@/hooks/use-settings';
import { getCurrentTerms } from '@/lib/billing/billing';
import { formatTotalTime } from '@/lib/format/duration';
import type { ClientSummary } from '@/lib/tags/client-summary';

function MonthFigure({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View accessible aria-label={`${label}, ${value}`} className="max-w-full grow items-center">
      <Text variant="headline" color="primary-text" isNumeric>
        {value}
      </Text>
      <Text variant="caption" color="muted">
        {label}
      </Text>
    </View>
  );
}

export function ClientSummaryCard({ summary }: { summary: ClientSummary }): ReactNode {
  const formatter = useFormatter();
  const settings = useSettings();
  const { client, monthTotals } = summary;
  const { hourlyRate, roundingMinutes } = getCurrentTerms(client, settings.roundingMinutes);

  return (
    <Card className="gap-3.5">
      <View className="flex-row items-center gap-3">
        <TagTile tag={client} size={56} />
        <View className="flex-1">
          <Text role="heading" variant="sheetTitle" numberOfLines={2}>
            {client.name}
          </Text>
          {hourlyRate && (
            <Text color="primary-text" isNumeric className="font-inter-bold">
              {formatter.formatRate(hourlyRate)}
            </Text>
          )}
          <Text variant="caption" color="muted">
            {roundingMinutes === 0
              ? 'Billed to the second'
              : `Billed in ${roundingMinutes}-minute steps`}
          </Text>
        </View>
      </View>
      <Divider />
      <View className="flex-row flex-wrap gap-3">
        <MonthFigure label="Billed this month" value={formatTotalTime(monthTotals.billedSec)} />
        {monthTotals.amounts.map((amount) => (
          <MonthFigure
            key={amount.currency}
            label="Earned this month"
            value={formatter.formatMoney(amount)}
          />
        ))}
        {monthTotals.amounts.length === 0 && (
          <MonthFigure label="Billable calls this month" value={String(monthTotals.callCount)} />
        )}
      </View>
    </Card>
  );
}
