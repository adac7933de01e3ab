import type { ReactNode } from 'react';
import { PeriodPicker } from '@/components/reports/period-picker';
import { ReportView } from '@/components/reports/report-view';
import { HeaderButton } from '@/components/ui/header-button';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { TabHeader } from '@/components/ui/screen-header';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useLocale } from '@/hooks/use-locale';
import { useReport } from '@/hooks/use-report';
import { useReportPeriod } from '@/hooks/use-report-period';
import { formatPeriodTitle } from '@/lib/reports/report-period';

export function ReportsScreen(): ReactNode {
  const navigation = useAppNavigation();
  const { today } = useLocale();
  const selection = useReportPeriod();
  const reportQuery = useReport(selection.period);
  const visiblePeriod = reportQuery.data?.period ?? selection.period;

  const header = (
    <>
      <TabHeader
        title="Reports"
        actions={
          <HeaderButton
            label="Export"
            icon="share"
            variant="outline"
            onPress={() => navigation.navigate('Export', { dateRange: visiblePeriod.dateRange })}
          />
        }
      />
      <PeriodPicker
        selection={selection}
        title={formatPeriodTitle(visiblePeriod, today)}
        isLoading={reportQuery.isPlaceholderData}
      />
    </>
  );

  return (
    <Screen header={header}>
      <QueryView query={reportQuery}>{(report) => <ReportView report={report} />}</QueryView>
    </Screen>
  );
}
