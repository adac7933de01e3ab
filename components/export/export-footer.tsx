import type { ReactNode } from 'react';
import { View } from 'react-native';
import { PreviewSummary } from '@/components/export/preview-summary';
import { Button } from '@/components/ui/button';
import { ProgressBar } from '@/components/ui/progress-bar';
import { useExportCalls, useExportPreview } from '@/hooks/use-export';
import type { ExportOptions } from '@/lib/export/export-options';

export function ExportFooter({ options }: { options: ExportOptions }): ReactNode {
  const previewQuery = useExportPreview(options);
  const exportCalls = useExportCalls();
  const canGenerate = Boolean(previewQuery.data?.totals?.callCount);

  return (
    <>
      <View
        aria-live="polite"
        collapsable={false}
        className="flex-row flex-wrap items-center justify-between gap-x-3"
      >
        <PreviewSummary query={previewQuery} />
      </View>
      {exportCalls.isPending && (
        <ProgressBar label="Export progress" fraction={exportCalls.progress} />
      )}
      <Button
        label={exportCalls.isPending ? 'Generating…' : 'Generate'}
        icon="share"
        isDisabled={!canGenerate}
        isBusy={exportCalls.isPending}
        onPress={() => exportCalls.runAction(options)}
      />
    </>
  );
}
