import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/banner';
import { useOmittedBillableCount } from '@/hooks/use-export';
import type { ExportOptions } from '@/lib/export/export-options';
import { formatCount } from '@/lib/format/count';

/** The options come from the last export, and can be scrolled out of view. */
export function FilteredCallsWarning({ options }: { options: ExportOptions }): ReactNode {
  const { data: billableCount } = useOmittedBillableCount(options);
  if (!billableCount) return null;
  return (
    <Banner
      tone="warning"
      icon="filter-alt"
      title={`Your filters leave out ${formatCount(billableCount, 'billable call')}`}
    />
  );
}
