import type { Page } from '@playwright/test';
import { buildCall } from '@/dev/data/builders';
import { SAMPLE_TAGS } from '@/dev/data/sample-data';
import { defineScreenshot, pressElement, SAMPLE_DATA } from '@/dev/screenshots/define-screenshot';
import { blockRepositoryMethod, failDatabaseWrites } from '@/dev/screenshots/steps';
import { BATCH_SIZE } from '@/lib/batches';

const DECIDED_CALLS = SAMPLE_DATA.calls.filter((call) => call.status !== 'pending');
const BILLABLE_CALLS = SAMPLE_DATA.calls.filter((call) => call.status === 'billable');
const NO_CLIENT_CALL = buildCall({
  start: '2027-03-10T13:05:00-05:00',
  phoneNumberE164: '+12025550178',
  durationSec: 422,
  status: 'billable',
});

/** Enough calls for a bulk action to show its progress. */
const MANY_CALLS = Array.from({ length: BATCH_SIZE + 200 }, () =>
  buildCall({ contactName: 'Dana Whitlock', status: 'billable', tags: [SAMPLE_TAGS.acme] }),
);

function openReview(page: Page): Promise<void> {
  return pressElement(page, 'button', /open Review$/);
}

async function selectAllCalls(page: Page): Promise<void> {
  await openReview(page);
  await pressElement(page, 'button', 'Select all');
}

async function completeAllCalls(page: Page): Promise<void> {
  await openReview(page);
  await pressElement(page, 'button', 'Mark all completed');
}

defineScreenshot('review-pending', SAMPLE_DATA, openReview);
defineScreenshot(
  'review-to-complete',
  { ...SAMPLE_DATA, calls: [NO_CLIENT_CALL, ...DECIDED_CALLS] },
  openReview,
);
defineScreenshot('review-selection', SAMPLE_DATA, selectAllCalls);
defineScreenshot('review-done', { ...SAMPLE_DATA, calls: BILLABLE_CALLS }, completeAllCalls);
defineScreenshot(
  'review-done-outside-hours',
  { ...SAMPLE_DATA, calls: DECIDED_CALLS },
  completeAllCalls,
);
defineScreenshot('review-failed-save', { ...SAMPLE_DATA, calls: BILLABLE_CALLS }, async (page) => {
  await failDatabaseWrites(page);
  await completeAllCalls(page);
});

defineScreenshot('review-complete-progress', { calls: MANY_CALLS }, async (page) => {
  await blockRepositoryMethod(page, 'calls', 'saveCalls');
  await completeAllCalls(page);
  await page.getByRole('progressbar', { name: 'Completing calls' }).waitFor();
});
defineScreenshot('review-update-progress', { calls: MANY_CALLS }, async (page) => {
  await blockRepositoryMethod(page, 'calls', 'saveCalls');
  await selectAllCalls(page);
  await pressElement(page, 'button', 'Not billable');
  await page.getByRole('progressbar', { name: 'Updating calls' }).waitFor();
});
defineScreenshot('review-delete-progress', { calls: MANY_CALLS }, async (page) => {
  await blockRepositoryMethod(page, 'calls', 'deleteCalls');
  await selectAllCalls(page);
  await pressElement(page, 'button', 'Delete selected calls');
  await pressElement(page, 'button', 'Delete');
  await page.getByRole('progressbar', { name: 'Deleting calls' }).waitFor();
});
