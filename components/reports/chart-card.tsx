import type { ReactNode } from 'react';
import { View } from 'react-native';
import { BarChart } from '@/components/reports/bar-chart';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { formatCount } from '@/lib/format/count';
import type { Report } from '@/lib/reports/report';
import { buildChart } from '@/lib/reports/report-chart';

export function ChartCard({ report }: { report: Report }): ReactNode {
  const chart = buildChart(report);
  return (
    <Card className="gap-2 pb-3.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text role="heading" variant="rowTitle">
          {chart.title}
        </Text>
        <Text variant="caption" color="muted">
          {formatCount(report.totals.callCount, 'call')}
        </Text>
      </View>
      <BarChart chart={chart} />
      {chart.peakText !== null && (
        <Text variant="caption" color="muted">
          {chart.peakText}
        </Text>
      )}
    </Card>
  );
}
