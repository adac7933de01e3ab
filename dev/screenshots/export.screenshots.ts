import type { Page } from '@playwright/test';
import { buildCall, buildTag } from '@/dev/data/builders';
import type { Scenario } from '@/dev/data/scenario';
import { defineScreenshot, pressElement, SAMPLE_DATA } from '@/dev/screenshots/define-screenshot';
import type { Steps } from '@/dev/screenshots/define-screenshot';
import { openSettingsRow, pickValue } from '@/dev/screenshots/steps';
import { MAX_CALL_COUNTS } from '@/lib/export/export-options';

const THREE_CURRENCY_CALLS = [
  buildTag({ name: 'Featherstonehaugh & Cholmondeley LLP', hourlyRateMinor: 9_500_000 }),
  buildTag({ name: 'Lindqvist Studio', hourlyRateMinor: 12_000, currency: 'EUR' }),
  buildTag({ name: '山田法律事務所', hourlyRateMinor: 90_000, currency: 'JPY' }),
].map((client) => buildCall({ status: 'billable', durationSec: 43_260, tags: [client] }));

function defineExportScreenshot(name: string, scenario: Scenario, performSteps?: Steps): void {
  defineScreenshot(name, scenario, async (page) => {
    await openSettingsRow(page, 'Export data');
    await page.getByRole('button', { name: 'Generate' }).waitFor();
    await performSteps?.(page);
  });
}

function selectPdf(page: Page): Promise<void> {
  return pressElement(page, 'radio', 'Unlogged calls PDF');
}

defineExportScreenshot('export-excel', SAMPLE_DATA, (page) =>
  pressElement(page, 'checkbox', 'Acme'),
);

defineExportScreenshot('export-last-month', SAMPLE_DATA, async (page) => {
  await pressElement(page, 'radio', 'Last month');
  await page.getByRole('switch', { name: 'Include rates and amounts' }).scrollIntoViewIfNeeded();
});

defineExportScreenshot('export-completed-only', SAMPLE_DATA, (page) =>
  pressElement(page, 'switch', 'Completed only'),
);

defineExportScreenshot('export-pdf', SAMPLE_DATA, selectPdf);

defineExportScreenshot('export-empty', {});

defineExportScreenshot('export-three-currencies', { calls: THREE_CURRENCY_CALLS });

defineExportScreenshot('export-minimum-duration', SAMPLE_DATA, (page) =>
  pressElement(page, 'button', /^Minimum duration/),
);

defineExportScreenshot('export-invalid-filters', SAMPLE_DATA, async (page) => {
  await pressElement(page, 'checkbox', 'Billable');
  await pickValue(page, /^End date/, '2026-12-31');
});

defineExportScreenshot(
  'export-over-limit',
  {
    calls: Array.from({ length: MAX_CALL_COUNTS.pdf + 1 }, () =>
      buildCall({ status: 'not_billable' }),
    ),
  },
  selectPdf,
);

defineExportScreenshot('export-progress', SAMPLE_DATA, async (page) => {
  // The export waits for exceljs, whose request is never answered.
  await page.route(/exceljs/, () => undefined);
  await pressElement(page, 'button', 'Generate');
  await page.getByRole('progressbar', { name: 'Export progress' }).waitFor();
});

defineExportScreenshot(
  'export-failed',
  { ...SAMPLE_DATA, phoneState: { shouldFailFileWrites: true } },
  async (page) => {
    await pressElement(page, 'button', 'Generate');
    await page.getByText('Export failed — check storage').waitFor();
  },
);
