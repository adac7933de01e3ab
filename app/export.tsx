import type { ReactNode } from 'react';
import { DatesCard } from '@/components/export/dates-card';
import { ExportFooter } from '@/components/export/export-footer';
import { FiltersCard } from '@/components/export/filters-card';
import { FormatCards } from '@/components/export/format-cards';
import { OmittedCallsWarnings } from '@/components/export/omitted-calls-warnings';
import { PdfContentsCard } from '@/components/export/pdf-contents-card';
import { useHasLargeText } from '@/components/ui/font-scale';
import { QueryFallback } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/screen-header';
import type { ScreenProps } from '@/hooks/use-app-navigation';
import { useExportForm } from '@/hooks/use-export';

export function ExportScreen({ route }: ScreenProps<'Export'>): ReactNode {
  const { form, query } = useExportForm(route.params?.dateRange);
  // With large text, the warnings would make the footer cover most of the screen.
  const hasLargeText = useHasLargeText();
  const warnings = form && <OmittedCallsWarnings options={form.options} />;

  return (
    <Screen
      header={<StackHeader title="Export" />}
      footer={
        form && (
          <>
            {!hasLargeText && warnings}
            <ExportFooter options={form.options} />
          </>
        )
      }
    >
      {form ? (
        <>
          {hasLargeText && warnings}
          <FormatCards {...form} />
          <DatesCard {...form} />
          {form.options.format === 'xlsx' ? <FiltersCard {...form} /> : <PdfContentsCard />}
        </>
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
