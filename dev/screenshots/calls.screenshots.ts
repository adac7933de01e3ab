import type { Page } from '@playwright/test';
import { buildCall, buildTag } from '@/dev/data/builders';
import { SAMPLE_TAGS } from '@/dev/data/sample-data';
import type { Scenario } from '@/dev/data/scenario';
import { defineScreenshot, pressElement, SAMPLE_DATA } from '@/dev/screenshots/define-screenshot';
import { failDatabaseReads, failDatabaseWrites, openTab } from '@/dev/screenshots/steps';

const LONG_PRESS_MS = 800;

const UNUSUAL_CALLS: Scenario = {
  calls: [
    buildCall({
      start: '2027-03-10T11:40:00-05:00',
      contactName: 'Maximiliana Featherstonehaugh-Cholmondeley',
      durationSec: 7622,
      source: 'manual',
      status: 'billable',
      tags: [
        buildTag({ name: 'International Consolidated Holdings GmbH', hourlyRateMinor: 125_000 }),
        SAMPLE_TAGS.lease,
        SAMPLE_TAGS.advice,
      ],
    }),
    buildCall({
      start: '2027-03-10T10:15:00-05:00',
      contactName: 'Ольга Кузнецова',
      direction: 'outgoing',
      durationAccuracy: 'includes_ringing',
      tags: [SAMPLE_TAGS.okafor],
    }),
    buildCall({
      start: '2027-03-10T09:05:00-05:00',
      phoneNumberE164: null,
      durationSec: 0,
      durationAccuracy: 'uncertain',
    }),
  ],
};

async function searchCalls(page: Page, searchText: string): Promise<void> {
  await pressElement(page, 'button', 'Search');
  await page.getByLabel('Search calls').fill(searchText);
}

async function selectTwoCalls(page: Page): Promise<void> {
  await page.getByRole('button', { name: /^Dana/ }).click({ delay: LONG_PRESS_MS });
  await pressElement(page, 'checkbox', /^\(202\)/);
}

defineScreenshot('calls-pending', SAMPLE_DATA);
defineScreenshot('calls-billable', SAMPLE_DATA, (page) => pressElement(page, 'tab', 'Billable'));
defineScreenshot('calls-not-billable', SAMPLE_DATA, (page) =>
  pressElement(page, 'tab', 'Not billable'),
);
defineScreenshot('calls-all', SAMPLE_DATA, async (page) => {
  await pressElement(page, 'tab', 'All');
  await page.getByRole('button', { name: /^Mom/ }).hover();
  await page.mouse.wheel(0, 720);
});
defineScreenshot('calls-unusual', UNUSUAL_CALLS, (page) => pressElement(page, 'tab', 'All'));

defineScreenshot('calls-empty', {});
defineScreenshot('calls-empty-pending', { calls: [buildCall({ status: 'billable' })] });
defineScreenshot('calls-empty-billable', { calls: [buildCall()] }, (page) =>
  pressElement(page, 'tab', 'Billable'),
);
defineScreenshot('calls-empty-not-billable', { calls: [buildCall()] }, (page) =>
  pressElement(page, 'tab', 'Not billable'),
);
defineScreenshot('calls-error', SAMPLE_DATA, async (page) => {
  await page.getByRole('button', { name: /^Dana/ }).waitFor();
  await failDatabaseReads(page);
  await pressElement(page, 'tab', 'All');
});
defineScreenshot('calls-tracking-off', { permissions: { phoneState: 'denied' } });
defineScreenshot('calls-pending-banner', {
  ...SAMPLE_DATA,
  permissions: { notifications: 'denied' },
});

for (const [name, distance] of [
  ['calls-swipe-billable', 130],
  ['calls-swipe-not-billable', -130],
] as const) {
  defineScreenshot(name, SAMPLE_DATA, async (page) => {
    const rowBox = await page.getByRole('button', { name: /^Dana/ }).boundingBox();
    if (!rowBox) throw new Error('the first pending row is not visible');
    const startX = rowBox.x + rowBox.width / 2;
    await page.mouse.move(startX, rowBox.y + 20);
    await page.mouse.down();
    await page.mouse.move(startX + distance, rowBox.y + 20, { steps: 6 });
  });
}

defineScreenshot('calls-undo', SAMPLE_DATA, (page) =>
  pressElement(page, 'button', 'Billable: Dana Whitlock'),
);
defineScreenshot('calls-failed-decision', SAMPLE_DATA, async (page) => {
  await failDatabaseWrites(page);
  await pressElement(page, 'button', 'Billable: Dana Whitlock');
});
defineScreenshot('calls-search', SAMPLE_DATA, (page) => searchCalls(page, 'sorensen'));
defineScreenshot('calls-search-empty', SAMPLE_DATA, (page) => searchCalls(page, 'Zimmermann'));

defineScreenshot('calls-selection', SAMPLE_DATA, selectTwoCalls);
defineScreenshot('calls-selection-tag', SAMPLE_DATA, async (page) => {
  await selectTwoCalls(page);
  await pressElement(page, 'button', 'Add tag');
});
defineScreenshot('calls-selection-skipped', SAMPLE_DATA, async (page) => {
  await selectTwoCalls(page);
  await pressElement(page, 'button', 'Add tag');
  await pressElement(page, 'checkbox', 'Acme');
});
defineScreenshot('calls-selection-delete', SAMPLE_DATA, async (page) => {
  await selectTwoCalls(page);
  await pressElement(page, 'button', 'Delete selected calls');
});
defineScreenshot('calls-selection-reopen', SAMPLE_DATA, async (page) => {
  await pressElement(page, 'tab', 'Billable');
  await page
    .getByRole('button', { name: /Completed$/ })
    .first()
    .click({ delay: LONG_PRESS_MS });
  await pressElement(page, 'button', 'Reopen selected calls');
});

defineScreenshot('calls-filtered', SAMPLE_DATA, async (page) => {
  await openTab(page, 'Reports');
  await pressElement(page, 'button', /^Acme,/);
});
