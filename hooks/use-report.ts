import { useIsFocused } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useRuntimeQuery } from '@/hooks/use-runtime-query';
import { buildReport } from '@/lib/reports/report';
import type { Report } from '@/lib/reports/report';
import type { ReportPeriod } from '@/lib/reports/report-period';

/**
 * Reads only while the screen is focused. While `period` loads, the data is the previous report, so
 * take any title from `Report.period`.
 */
export function useReport(period: ReportPeriod): UseQueryResult<Report> {
  const isFocused = useIsFocused();
  return useRuntimeQuery(['report', period], (runtime) => buildReport(runtime, period), {
    isEnabled: isFocused,
    keepsPreviousData: true,
  });
}
