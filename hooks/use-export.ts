import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useAction } from '@/hooks/use-action';
import type { Action } from '@/hooks/use-action';
import { useLocale } from '@/hooks/use-locale';
import { useRuntimeQuery } from '@/hooks/use-runtime-query';
import { exportCalls } from '@/lib/export/export-calls';
import { createDefaultExportOptions, createExportFilter } from '@/lib/export/export-options';
import type { ExportOptions } from '@/lib/export/export-options';
import {
  countOmittedBillableCalls,
  countOmittedPendingCalls,
  previewExport,
} from '@/lib/export/preview-export';
import type { ExportPreview } from '@/lib/export/preview-export';
import { loadRememberedOptions } from '@/lib/export/remembered-options';
import type { DateRange } from '@/lib/time/local-time';
import { getPeriodRange } from '@/lib/time/period';

export interface ExportForm {
  options: ExportOptions;
  changeOptions(changes: Partial<ExportOptions>): void;
}

/** `form` is null until `query` has read the remembered options. The dates default to this month. */
export function useExportForm(initialDateRange?: DateRange): {
  form: ExportForm | null;
  query: UseQueryResult;
} {
  const { today, firstWeekday } = useLocale();
  const query = useRuntimeQuery(['rememberedExportOptions'], loadRememberedOptions);
  const [defaultOptions] = useState(() =>
    createDefaultExportOptions(initialDateRange ?? getPeriodRange('month', today, firstWeekday)),
  );
  const [editedOptions, setEditedOptions] = useState<ExportOptions | null>(null);
  if (query.data === undefined) return { form: null, query };

  const options = editedOptions ?? { ...defaultOptions, ...query.data };
  return {
    form: { options, changeOptions: (changes) => setEditedOptions({ ...options, ...changes }) },
    query,
  };
}

export function useExportPreview(options: ExportOptions): UseQueryResult<ExportPreview> {
  return useRuntimeQuery(
    ['exportPreview', options.format, createExportFilter(options)],
    (runtime) => previewExport(runtime, options),
    { keepsPreviousData: true },
  );
}

export function useOmittedPendingCount(options: ExportOptions): UseQueryResult<number> {
  return useRuntimeQuery(
    ['omittedPendingCount', options],
    (runtime) => countOmittedPendingCalls(runtime, options),
    { keepsPreviousData: true },
  );
}

export function useOmittedBillableCount(options: ExportOptions): UseQueryResult<number> {
  return useRuntimeQuery(
    ['omittedBillableCount', options],
    (runtime) => countOmittedBillableCalls(runtime, options),
    { keepsPreviousData: true },
  );
}

export function useHasRates(dateRange: DateRange): UseQueryResult<boolean> {
  return useRuntimeQuery(
    ['hasRates', dateRange],
    ({ repositories }) => repositories.exports.hasRates(dateRange),
    { keepsPreviousData: true },
  );
}

/** `progress` is between 0 and 1, and applies while the action is pending. */
export function useExportCalls(): Action<ExportOptions> & { progress: number } {
  const [progress, setProgress] = useState(0);
  const action = useAction(
    (runtime, options: ExportOptions) => exportCalls(runtime, options, setProgress),
    { failureMessage: 'Export failed — check storage', hasHaptic: false },
  );

  return {
    isPending: action.isPending,
    progress,
    runAction(options) {
      setProgress(0);
      action.runAction(options);
    },
  };
}
