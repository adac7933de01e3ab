import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useFormatter } from '@/hooks/use-locale';
import { formatLimitMessage, NO_MATCH_MESSAGE } from '@/lib/export/export-options';
import type { ExportPreview } from '@/lib/export/preview-export';
import { formatCount } from '@/lib/format/count';
import { formatTotalTime } from '@/lib/format/duration';

/** What the file would hold, or why there is none. */
export function PreviewSummary({ query }: { query: UseQueryResult<ExportPreview> }): ReactNode {
  const formatter = useFormatter();

  if (query.isPending) return <Text color="muted">Counting calls…</Text>;
  if (query.isLoadingError) {
    return (
      <>
        <Text variant="rowTitle" color="error">
          Couldn’t count the calls
        </Text>
        <Button label="Retry" variant="tonal" size="small" onPress={() => void query.refetch()} />
      </>
    );
  }

  const { format, totals } = query.data;
  if (totals === null) {
    return (
      <>
        <Text variant="rowTitle" color="warning" className="w-full">
          Too many calls
        </Text>
        <Text color="muted">{formatLimitMessage(format)}</Text>
      </>
    );
  }
  if (totals.callCount === 0) return <Text variant="rowTitle">{NO_MATCH_MESSAGE}</Text>;

  const figures =
    format === 'pdf'
      ? [`${formatTotalTime(totals.durationSec)} in total`]
      : [
          `${formatTotalTime(totals.billedSec)} billed`,
          ...totals.amounts.map(formatter.formatMoney),
        ];
  return (
    <>
      <Text variant="rowTitle" isNumeric>
        {formatCount(totals.callCount, 'call')}
      </Text>
      <Text color="muted" isNumeric>
        {figures.join(' · ')}
      </Text>
    </>
  );
}
