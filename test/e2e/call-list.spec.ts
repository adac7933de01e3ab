import { expect, test } from '@playwright/test';
import type { Page } from '@playwright/test';
import { buildCall } from '@/dev/data/builders';
import { openScenario } from '@/dev/screenshots/define-screenshot';
import type { Call } from '@/lib/calls/call';
import { HOUR_MS } from '@/lib/time/local-time';

const DOUBLE_TAP_INTERVAL_MS = 150;
const NEWEST_START_MS = Date.parse('2027-03-09T16:00:00-05:00');
const todayCall = buildCall({ contactName: 'Dana', start: '2027-03-10T09:00:00-05:00' });

function buildPendingCalls(callCount: number) {
  return Array.from({ length: callCount }, (_, index) =>
    buildCall({ contactName: `Caller ${index}`, startedAt: NEWEST_START_MS - index * HOUR_MS }),
  );
}

function getCallRow(page: Page, caller: string) {
  return page.getByRole('button', { name: new RegExp(`^${caller},`) });
}

async function getCenter(page: Page, buttonName: string | RegExp) {
  const box = await page.getByRole('button', { name: buttonName, exact: true }).boundingBox();
  if (!box) throw new Error(`button ${buttonName} is not visible`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

async function swipeFirstRow(page: Page, distance: number) {
  const { x, y } = await getCenter(page, /^Caller 0,/);
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + distance, y, { steps: 6 });
  await page.mouse.up();
}

async function scrollToRow(page: Page, caller: string) {
  await getCallRow(page, 'Caller 0').hover();
  while (!(await getCallRow(page, caller).isVisible())) await page.mouse.wheel(0, 400);
  await getCallRow(page, caller).hover();
}

function saveCall(page: Page, call: Call) {
  return page.evaluate(async (savedCall) => {
    const { repositories } = await window.phone.getRuntime();
    await repositories.calls.saveCalls([savedCall]);
  }, call);
}

function listStatuses(page: Page) {
  return page.evaluate(async () => {
    const { repositories } = await window.phone.getRuntime();
    const calls = await repositories.callLists.listCalls({}, { limit: 10 });
    return calls.map((call) => call.status);
  });
}

test.use({ viewport: { width: 390, height: 844 } });

for (const [distance, expectedStatus] of [
  [160, 'billable'],
  [-160, 'not_billable'],
  [50, 'pending'],
] as const) {
  test(`a swipe of ${distance} dp leaves the call ${expectedStatus}`, async ({ page }) => {
    await openScenario(page, { calls: buildPendingCalls(1) });

    await swipeFirstRow(page, distance);

    await expect.poll(() => listStatuses(page)).toEqual([expectedStatus]);
  });
}

test('a swiped row returns when its write fails', async ({ page }) => {
  await openScenario(page, { calls: buildPendingCalls(1) });
  const centerBefore = await getCenter(page, /^Caller 0,/);
  await page.evaluate(() => window.phone.store.setState({ shouldFailDatabaseWrites: true }));

  await swipeFirstRow(page, 160);

  await expect.poll(() => getCenter(page, /^Caller 0,/)).toEqual(centerBefore);
});

test('a double tap decides only the first row', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openScenario(page, { calls: buildPendingCalls(2) });
  const { x, y } = await getCenter(page, 'Billable: Caller 0');

  await page.mouse.dblclick(x, y, { delay: DOUBLE_TAP_INTERVAL_MS / 2 });

  await expect.poll(() => listStatuses(page)).toEqual(['billable', 'pending']);
});

test('the first call of a new day appears on the screen', async ({ page }) => {
  await openScenario(page, { calls: buildPendingCalls(20) });
  await getCallRow(page, 'Caller 0').waitFor();

  await saveCall(page, todayCall);

  await expect(getCallRow(page, 'Dana')).toBeInViewport({ ratio: 1 });
});

test('a list scrolled past its first window keeps its position after a decision', async ({
  page,
}) => {
  await openScenario(page, { calls: buildPendingCalls(200) });
  await scrollToRow(page, 'Caller 100');
  await page.getByRole('button', { name: 'Billable: Caller 100', exact: true }).hover();
  const centerBefore = await getCenter(page, 'Not billable: Caller 100');

  await page.mouse.click(centerBefore.x, centerBefore.y);

  await expect.poll(() => getCenter(page, 'Not billable: Caller 101')).toEqual(centerBefore);
});
