import type { ReactNode } from 'react';
import { ChartCard } from '@/components/reports/chart-card';
import { FigureCards } from '@/components/reports/figure-cards';
import { TagTotalsCard } from '@/components/reports/tag-totals-card';
import { Banner } from '@/components/ui/banner';
import { EmptyState } from '@/components/ui/empty-state';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { formatCount } from '@/lib/format/count';
import { formatTotalTime } from '@/lib/format/duration';
import type { Report } from '@/lib/reports/report';
import { TAG_KINDS } from '@/lib/tags/tag';

function PendingTimeBanner({ report }: { report: Report }): ReactNode {
  const navigation = useAppNavigation();
  const { callCount, durationSec } = report.pendingTotals;
  if (callCount === 0) return null;

  return (
    <Banner
      tone="warning"
      icon="hourglass-top"
      title={`${formatTotalTime(durationSec)} pending`}
      message={`${formatCount(callCount, 'call')} not counted yet`}
      action={{ label: 'Review', onPress: () => navigation.navigate('Review') }}
    />
  );
}

export function ReportView({ report }: { report: Report }): ReactNode {
  if (report.totals.callCount === 0) {
    const { unit } = report.period;
    return (
      <>
        <PendingTimeBanner report={report} />
        <EmptyState
          icon="bar-chart"
          title={`No billable calls for this ${unit}`}
          message={`Mark a call billable and it adds up here, or choose another ${unit}.`}
        />
      </>
    );
  }
  return (
    <>
      <FigureCards report={report} />
      <PendingTimeBanner report={report} />
      <ChartCard report={report} />
      {TAG_KINDS.map((kind) => (
        <TagTotalsCard key={kind} report={report} kind={kind} />
      ))}
    </>
  );
}
