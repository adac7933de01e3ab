import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TagTile } from '@/components/tags/tag-tile';
import { Card, Divider } from '@/components/ui/card';
import { Figure, FigureGroup } from '@/components/ui/figure';
import { Text } from '@/components/ui/text';
import { useFormatter } from '@/hooks/use-locale';
import { useSettings } from '@/hooks/use-settings';
import { getCurrentTerms } from '@/lib/billing/billing';
import { formatIncrement } from '@/lib/format/billing';
import { formatInteger } from '@/lib/format/count';
import { formatTotalTime } from '@/lib/format/duration';
import type { ClientSummary } from '@/lib/tags/client-summary';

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
            Billed {formatIncrement(roundingMinutes).toLowerCase()}
          </Text>
        </View>
      </View>
      <Divider />
      <FigureGroup>
        <Figure label="Billed this month" value={formatTotalTime(monthTotals.billedSec)} />
        {monthTotals.amounts.map((amount) => (
          <Figure
            key={amount.currency}
            label="Earned this month"
            value={formatter.formatMoney(amount)}
          />
        ))}
        {monthTotals.amounts.length === 0 && (
          <Figure label="Billable calls this month" value={formatInteger(monthTotals.callCount)} />
        )}
      </FigureGroup>
    </Card>
  );
}
