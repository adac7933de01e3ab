import { useState } from 'react';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { FractionBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { getTagColorToken, ROW_PRESS_DELAY_MS } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useColors } from '@/hooks/use-colors';
import { useFormatter, useLocale } from '@/hooks/use-locale';
import { formatCount } from '@/lib/format/count';
import { formatTotalTime } from '@/lib/format/duration';
import { createTagTotalsFilter } from '@/lib/reports/report';
import type { Report, TagTotals } from '@/lib/reports/report';
import { formatPeriodTitle } from '@/lib/reports/report-period';
import type { ReportPeriod } from '@/lib/reports/report-period';
import type { TagKind } from '@/lib/tags/tag';
import { NO_CLIENT_LABEL } from '@/lib/tags/tag-labels';

const COLLAPSED_ROW_COUNT = 6;

interface TagTotalsRowProps {
  totals: TagTotals;
  maxBilledSec: number;
  period: ReportPeriod;
}

/** The bar compares billed time, since amounts in different currencies are not comparable. */
function TagTotalsRow({ totals, maxBilledSec, period }: TagTotalsRowProps): ReactNode {
  const navigation = useAppNavigation();
  const colors = useColors();
  const { today } = useLocale();
  const formatter = useFormatter();
  const { tag, billedSec, amounts } = totals;
  const name = tag?.name ?? NO_CLIENT_LABEL;
  const color = tag ? getTagColorToken(tag.colour) : 'outline';
  const timeText = formatTotalTime(billedSec);
  const amountTexts = amounts.map(formatter.formatMoney);

  function openCalls(): void {
    navigation.navigate('FilteredCalls', {
      title: name,
      subtitle: `Billable · ${formatPeriodTitle(period, today)}`,
      filter: createTagTotalsFilter(period, tag),
    });
  }

  return (
    <Pressable
      role="button"
      aria-label={[name, timeText, ...amountTexts].join(', ')}
      unstable_pressDelay={ROW_PRESS_DELAY_MS}
      onPress={openCalls}
      className="min-h-12 justify-center gap-1.5 py-2 active:opacity-60"
    >
      <View className="flex-row flex-wrap items-center justify-end gap-x-2.5">
        <View className="max-w-full grow flex-row items-center gap-2">
          <View className="h-2 w-2 rounded-full" style={{ backgroundColor: colors[color] }} />
          <Text numberOfLines={1} className="shrink font-inter-semibold">
            {name}
          </Text>
        </View>
        <View className="max-w-full flex-row flex-wrap items-center justify-end gap-x-2.5">
          <Text variant={amounts.length > 0 ? 'caption' : 'label'} color="muted" isNumeric>
            {timeText}
          </Text>
          {amountTexts.map((amountText) => (
            <Text key={amountText} isNumeric className="min-w-[72px] text-right font-inter-bold">
              {amountText}
            </Text>
          ))}
        </View>
      </View>
      <FractionBar fraction={billedSec === 0 ? 0 : billedSec / maxBilledSec} color={color} />
    </Pressable>
  );
}

/** Renders nothing if no call of the report has a tag of `kind`. */
export function TagTotalsCard({ report, kind }: { report: Report; kind: TagKind }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const rows = report.tagTotals[kind];
  const [longestRow] = rows;
  if (!longestRow) return null;

  return (
    <Card className="pb-2.5">
      <Text role="heading" variant="rowTitle" className="pb-1">
        By {kind}
      </Text>
      {(isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT)).map((totals) => (
        <TagTotalsRow
          key={totals.tag?.id ?? NO_CLIENT_LABEL}
          totals={totals}
          maxBilledSec={longestRow.billedSec}
          period={report.period}
        />
      ))}
      {rows.length > COLLAPSED_ROW_COUNT && (
        <Button
          label={isExpanded ? `Show fewer ${kind}s` : `Show all ${formatCount(rows.length, kind)}`}
          variant="text"
          size="medium"
          className="-mb-2"
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Card>
  );
}
