import { BATCH_SIZE, scaleProgress } from '@/lib/batches';
import type { ProgressListener } from '@/lib/batches';
import type { Call } from '@/lib/calls/call';
import { UserFacingError } from '@/lib/errors';
import { buildPdfHtml } from '@/lib/export/build-pdf-html';
import { buildWorkbook } from '@/lib/export/build-workbook';
import {
  createExportFilter,
  dateRangeSchema,
  formatLimitMessage,
  MAX_CALL_COUNTS,
  NO_MATCH_MESSAGE,
} from '@/lib/export/export-options';
import type { ExportFormat, ExportOptions } from '@/lib/export/export-options';
import { countExportCalls } from '@/lib/export/preview-export';
import { rememberOptions } from '@/lib/export/remembered-options';
import { createFormatter } from '@/lib/format/formatter';
import type { Runtime } from '@/lib/runtime';
import { yieldToEventLoop } from '@/lib/task-queue';
import { getToday } from '@/lib/time/local-time';
import { parseInput } from '@/lib/validation';

const MIME_TYPES: Record<ExportFormat, string> = {
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  pdf: 'application/pdf',
};

// The rest of the progress bar is for encoding the file, which reports no progress.
const LOADED_PROGRESS = 0.45;
const BUILT_PROGRESS = 0.8;

/** Returns the matching calls, oldest first. Refuses an empty or oversized export. */
async function loadCalls(
  runtime: Runtime,
  options: ExportOptions,
  onProgress: ProgressListener,
): Promise<Call[]> {
  const callCount = await countExportCalls(runtime, options);
  if (callCount === 0) throw new UserFacingError('options must match a call', NO_MATCH_MESSAGE);
  if (callCount === null) {
    throw new UserFacingError(
      `options must match at most ${MAX_CALL_COUNTS[options.format]} calls`,
      formatLimitMessage(options.format),
    );
  }

  const filter = createExportFilter(options);
  const calls: Call[] = [];
  let page: Call[];
  do {
    const pageRequest = { limit: BATCH_SIZE, after: calls.at(-1) };
    page = await runtime.repositories.callLists.listCalls(filter, pageRequest);
    calls.push(...page);
    // A call that is stored meanwhile can exceed callCount.
    onProgress(Math.min(calls.length / callCount, 1));
    await yieldToEventLoop();
  } while (page.length === BATCH_SIZE);
  return calls.reverse();
}

async function writeWorkbook(
  { repositories, locale, files }: Runtime,
  calls: Call[],
  { dateRange, includesAmounts }: ExportOptions,
  onProgress: ProgressListener,
): Promise<string> {
  const settings = await repositories.settings.getSettings();
  const workbookOptions = {
    includesAmounts: includesAmounts && (await repositories.exports.hasRates(dateRange)),
    defaultRoundingMinutes: settings.roundingMinutes,
    uses24HourClock: locale.getSettings().uses24HourClock,
  };
  const bytes = await buildWorkbook(calls, workbookOptions, onProgress);
  return files.writeFile(`Callworth calls ${dateRange.from} to ${dateRange.to}.xlsx`, bytes);
}

async function writePdf(
  { clock, locale, files }: Runtime,
  calls: Call[],
  { dateRange }: ExportOptions,
  onProgress: ProgressListener,
): Promise<string> {
  const formatter = createFormatter(locale.getSettings(), locale.getPhoneRegion());
  const pdfOptions = { dateRange, today: getToday(clock), formatter };
  const html = await buildPdfHtml(calls, pdfOptions, onProgress);
  return files.writePdf(`Callworth unlogged calls ${dateRange.from} to ${dateRange.to}.pdf`, html);
}

/** Writes the file, opens the share sheet and remembers the options. */
export async function exportCalls(
  runtime: Runtime,
  options: ExportOptions,
  onProgress?: ProgressListener,
): Promise<void> {
  parseInput(dateRangeSchema, options.dateRange, 'options.dateRange');

  const calls = await loadCalls(runtime, options, scaleProgress(onProgress, 0, LOADED_PROGRESS));
  const writeFile = options.format === 'pdf' ? writePdf : writeWorkbook;
  const onBuildProgress = scaleProgress(onProgress, LOADED_PROGRESS, BUILT_PROGRESS);
  const uri = await writeFile(runtime, calls, options, onBuildProgress);
  onProgress?.(1);
  await runtime.files.shareFile(uri, MIME_TYPES[options.format]);

  // The file is shared by now, so a failure here must not report the export as failed.
  await rememberOptions(runtime, options).catch((error) =>
    runtime.logger.logError('rememberOptions', error),
  );
}
