import type { Page } from '@playwright/test';
import { buildCall } from '@/dev/data/builders';
import { defineScreenshot, pressElement, SAMPLE_DATA } from '@/dev/screenshots/define-screenshot';

const DECIDED_CALLS = SAMPLE_DATA.calls.filter((call) => call.status !== 'pending');
const BILLABLE_CALLS = SAMPLE_DATA.calls.filter((call) => call.status === 'billable');
const NO_CLIENT_CALL = buildCall({
  start: '2027-03-10T13:05:00-05:00',
  phoneNumberE164: '+12025550178',
  durationSec: 422,
  status: 'billable',
});

function openReview(page: Page): Promise<void> {
  return pressElement(page, 'button', /open Review$/);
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
defineScreenshot('review-selection', SAMPLE_DATA, async (page) => {
  await openReview(page);
  await pressElement(page, 'button', 'Select all');
});
defineScreenshot('review-done', { ...SAMPLE_DATA, calls: BILLABLE_CALLS }, completeAllCalls);
defineScreenshot(
  'review-done-outside-hours',
  { ...SAMPLE_DATA, calls: DECIDED_CALLS },
  completeAllCalls,
);
