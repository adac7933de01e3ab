import { readFile } from 'node:fs/promises';
import { expect, test } from '@playwright/test';
import { readWorkbook } from '@/test/support/read-workbook';

function pressButton(region, name) {
  return region.getByRole('button', { name, exact: true }).click();
}

/** Opens the dev entry as a new user, finishes setup and places the default 2-minute call. */
async function setUpAndPlaceCall(page) {
  const phone = page.getByRole('region', { name: 'Phone' });
  const simulator = page.getByRole('region', { name: 'Simulator' });
  await page.goto('/');

  await pressButton(phone, 'Get started');
  for (const permission of ['Phone', 'Call history', 'Notifications', 'Contacts']) {
    await pressButton(phone, `Allow ${permission}`);
  }
  await pressButton(phone, 'Continue');
  await pressButton(phone, 'Finish');
  await expect(phone.getByText('No calls yet')).toBeVisible();

  await pressButton(simulator, 'Stop app');
  await pressButton(simulator, 'Place call');
  return { phone, simulator };
}

test('a call becomes billable with one press and exports to Excel', async ({ page }) => {
  const { phone, simulator } = await setUpAndPlaceCall(page);

  await pressButton(simulator, 'Billable');
  await pressButton(simulator, 'Open app');
  await phone.getByRole('tab', { name: 'Billable', exact: true }).click();
  await expect(phone.getByRole('button', { name: /^Dana Whitlock/ })).toContainText('02:00');

  await phone.getByRole('tab', { name: 'Settings' }).click();
  await pressButton(phone, /^Export data/);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(phone, 'Generate'),
  ]);

  const { calls } = await readWorkbook(await readFile(await download.path()));
  expect(calls.records).toMatchObject([
    {
      Contact: 'Dana Whitlock',
      Number: '+12025550143',
      'Duration (min)': 2,
      'Billed (min)': 2,
      Status: 'Billable',
    },
  ]);
});

test('a client that is created in the Confirm sheet survives a page reload', async ({ page }) => {
  const { phone, simulator } = await setUpAndPlaceCall(page);
  await pressButton(simulator, /^Billable\? Dana Whitlock/);
  await pressButton(phone, 'New client');
  await phone.getByRole('textbox', { name: 'Name' }).pressSequentially('Acme');
  await pressButton(phone, 'Add client');
  await pressButton(phone, /^Save as billable/);
  await expect(phone.getByRole('tab', { name: 'Pending' })).toBeVisible();

  await page.reload();

  await phone.getByRole('tab', { name: 'Billable', exact: true }).click();
  await expect(phone.getByRole('button', { name: /^Dana Whitlock/ })).toContainText('Acme');
});
