import type { Page } from '@playwright/test';
import { buildCall } from '@/dev/data/builders';
import type { CallOverrides } from '@/dev/data/builders';
import { SAMPLE_CONTACTS, SAMPLE_TAGS } from '@/dev/data/sample-data';
import type { Scenario } from '@/dev/data/scenario';
import { CLIENTS } from '@/dev/screenshots/client-scenarios';
import { defineScreenshot, pressElement, SAMPLE_DATA } from '@/dev/screenshots/define-screenshot';
import type { Steps } from '@/dev/screenshots/define-screenshot';
import { failDatabaseWrites, pickValue, typeText } from '@/dev/screenshots/steps';

const CALL_ID = 'edited-call';
const { acme, advice, okafor } = SAMPLE_TAGS;
const BILLABLE: CallOverrides = {
  status: 'billable',
  note: 'Reviewed the landlord’s counter-offer.',
};
const COMPLETED: CallOverrides = {
  ...BILLABLE,
  completed: true,
  completedRoundingMinutes: 15,
  completedRateMinor: 25_000,
  completedCurrency: 'USD',
};
const UNCERTAIN: CallOverrides = { durationAccuracy: 'uncertain', note: 'duration uncertain' };
const LONG_VALUES: CallOverrides = {
  contactName: 'Priya Raman Константинопольская-Воскресенская 株式会社山田商事',
  durationSec: 12_345,
  tags: [
    {
      ...acme,
      id: 'long',
      name: 'Featherstonehaugh & Cholmondeley Limited',
      hourlyRateMinor: 95_000_000,
      currency: 'IDR',
      roundingMinutes: 0,
    },
  ],
};

function createScenario(overrides: CallOverrides): Scenario {
  const call = buildCall({
    id: CALL_ID,
    contactName: 'Priya Raman',
    phoneNumberE164: '+14155550112',
    direction: 'outgoing',
    start: '2027-03-10T14:10:00-05:00',
    durationSec: 2490,
    tags: [acme, advice],
    ...overrides,
  });
  return { ...SAMPLE_DATA, calls: [call, ...SAMPLE_DATA.calls] };
}

async function tapPrompt(page: Page): Promise<void> {
  await page.evaluate((callId) => window.phone.tapPrompt(callId), CALL_ID);
}

function defineConfirmScreenshot(
  name: string,
  overrides: CallOverrides,
  performSteps?: Steps,
): void {
  defineScreenshot(`confirm-${name}`, createScenario(overrides), async (page) => {
    await tapPrompt(page);
    await page.getByRole('button', { name: 'New client' }).waitFor();
    await performSteps?.(page);
  });
}

function defineDetailScreenshot(
  name: string,
  overrides: CallOverrides,
  performSteps?: Steps,
): void {
  defineScreenshot(`call-detail-${name}`, createScenario(overrides), async (page) => {
    await pressElement(page, 'tab', 'All');
    await pressElement(page, 'button', /^Priya Raman/);
    await page.getByRole('button', { name: 'Edit caller' }).waitFor();
    await performSteps?.(page);
  });
}

function defineManualScreenshot(name: string, performSteps?: Steps): void {
  const contacts = [
    { name: 'Priya Raman', numbers: ['415 555 0112', '+44 20 7946 0958'] },
    ...SAMPLE_CONTACTS,
  ];
  defineScreenshot(
    `manual-entry-${name}`,
    { ...SAMPLE_DATA, phoneState: { contacts } },
    async (page) => {
      await pressElement(page, 'button', 'Add a call');
      await performSteps?.(page);
    },
  );
}

defineConfirmScreenshot('billable', {
  note: 'Went through the break clause and agreed next steps.',
});
defineConfirmScreenshot('not-billable', { contactName: null, tags: [] }, (page) =>
  pressElement(page, 'radio', 'Not billable'),
);
defineConfirmScreenshot('remember-client', { tags: [] }, (page) =>
  pressElement(page, 'checkbox', 'Acme'),
);
defineConfirmScreenshot('new-client', { tags: [] }, async (page) => {
  await pressElement(page, 'button', 'New client');
  await typeText(page, 'Name', 'Raman Logistics');
});
defineConfirmScreenshot('new-project-error', {}, async (page) => {
  await pressElement(page, 'button', 'New project or service');
  await typeText(page, 'Name', 'Acme');
  await pressElement(page, 'button', 'Add project');
});
defineScreenshot(
  'confirm-client-search',
  { ...createScenario({}), tags: [...SAMPLE_DATA.tags, ...CLIENTS] },
  async (page) => {
    await tapPrompt(page);
    await pressElement(page, 'button', 'More: choose a client');
  },
);
defineConfirmScreenshot('discard', {}, async (page) => {
  await typeText(page, 'Note', 'Break clause');
  await pressElement(page, 'button', 'Close');
});
defineConfirmScreenshot('override', {}, (page) => pressElement(page, 'button', 'Bill less time'));
defineConfirmScreenshot('typed-override', {}, (page) =>
  pressElement(page, 'button', /^Billed time/),
);
defineConfirmScreenshot('uncertain', UNCERTAIN);
defineConfirmScreenshot('no-duration', { ...UNCERTAIN, durationSec: 0 });
defineConfirmScreenshot('long-values', LONG_VALUES);
defineConfirmScreenshot('failed-save', {}, async (page) => {
  await failDatabaseWrites(page);
  await pressElement(page, 'button', /^Save as billable/);
});
defineScreenshot('confirm-deleted-call', SAMPLE_DATA, tapPrompt);

defineDetailScreenshot('billable', BILLABLE);
defineDetailScreenshot('pending', { source: 'manual', tags: [okafor] });
defineDetailScreenshot('completed', COMPLETED);
defineDetailScreenshot('reopen', COMPLETED, (page) => pressElement(page, 'button', 'Reopen'));
defineDetailScreenshot('suppressed', { status: 'suppressed', suppressReason: 'excluded_contact' });
defineDetailScreenshot('includes-ringing', { durationAccuracy: 'includes_ringing' });
defineDetailScreenshot('uncertain', UNCERTAIN);
defineDetailScreenshot('duration-check', UNCERTAIN, (page) =>
  pressElement(page, 'radio', 'Billable'),
);
defineDetailScreenshot('long-values', { ...BILLABLE, ...LONG_VALUES });
defineDetailScreenshot('changed', BILLABLE, (page) =>
  pressElement(page, 'button', 'Bill less time'),
);
defineDetailScreenshot('invalid-end', BILLABLE, (page) => pickValue(page, /^End,/, '02:51'));
defineDetailScreenshot('caller', BILLABLE, (page) => pressElement(page, 'button', 'Edit caller'));
defineDetailScreenshot('tags', { tags: [] }, async (page) => {
  await pressElement(page, 'button', 'Add tags');
  await pressElement(page, 'checkbox', 'Acme');
});
defineDetailScreenshot('long-duration', BILLABLE, async (page) => {
  await pickValue(page, /^Start,/, '02:10');
  await pressElement(page, 'button', 'Save');
});
defineDetailScreenshot('failed-save', BILLABLE, async (page) => {
  await failDatabaseWrites(page);
  await pressElement(page, 'button', 'Mark completed');
});
defineDetailScreenshot('menu', BILLABLE, (page) => pressElement(page, 'button', 'More actions'));
defineDetailScreenshot('split', BILLABLE, async (page) => {
  await pressElement(page, 'button', 'More actions');
  await pressElement(page, 'button', /^Split call/);
  await pressElement(page, 'checkbox', 'Northwind');
});
defineDetailScreenshot('delete', BILLABLE, async (page) => {
  await pressElement(page, 'button', 'More actions');
  await pressElement(page, 'button', /^Delete call/);
});

async function fillManualEntry(page: Page): Promise<void> {
  await typeText(page, 'Phone number', '312 555 0187');
  await typeText(page, 'Duration', '30');
}

defineManualScreenshot('empty');
defineManualScreenshot('filled', fillManualEntry);
defineManualScreenshot('errors', async (page) => {
  await pickValue(page, /^Start time/, '18:00');
  await pressElement(page, 'button', 'Save');
});
defineManualScreenshot('number-choice', async (page) => {
  await pressElement(page, 'button', 'Choose from contacts');
  await pressElement(page, 'button', /^Priya Raman/);
});
defineManualScreenshot('overlap', async (page) => {
  await fillManualEntry(page);
  await pressElement(page, 'button', 'Save');
});
defineManualScreenshot('failed-save', async (page) => {
  await fillManualEntry(page);
  await pickValue(page, /^Start time/, '07:00');
  await page.getByRole('button', { name: 'Bill more time' }).scrollIntoViewIfNeeded();
  await failDatabaseWrites(page);
  await pressElement(page, 'button', 'Save');
});
