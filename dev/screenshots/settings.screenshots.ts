import type { Page } from '@playwright/test';
import type { Scenario } from '@/dev/data/scenario';
import { defineScreenshot, pressElement, SAMPLE_DATA } from '@/dev/screenshots/define-screenshot';
import type { Steps } from '@/dev/screenshots/define-screenshot';
import { failDatabaseWrites, openSettingsRow, openTab, pickValue } from '@/dev/screenshots/steps';

const MISSING_PERMISSIONS: Scenario = {
  permissions: {
    phoneState: 'blocked',
    callLog: 'denied',
    notifications: 'denied',
    contacts: 'denied',
  },
};

const EXCLUDED_CONTACTS: Scenario = {
  excludedContacts: [
    { id: 'mom-home', phoneNumberE164: '+12025550110', label: 'Mom' },
    { id: 'mom-mobile', phoneNumberE164: '+12025550188', label: 'Mom' },
    {
      id: 'school',
      phoneNumberE164: '+12025550127',
      label: 'St. Bartholomew’s Elementary School Front Office and Attendance Line',
    },
    { id: 'friend', phoneNumberE164: '+81312345678', label: '佐藤 美咲' },
    { id: 'typed', phoneNumberE164: '+442079460958', label: '' },
  ],
};

async function openSettings(page: Page): Promise<void> {
  await openTab(page, 'Settings');
}

/** Returns the steps that press the Settings row titled `title`. */
function createRowOpener(title: string): Steps {
  return (page) => openSettingsRow(page, title);
}

const openCallTracking = createRowOpener('Call tracking');
const openWorkHours = createRowOpener('Work hours');
const openExcludedContacts = createRowOpener('Excluded contacts');
const openImportSheet = createRowOpener('Import earlier calls');

defineScreenshot('settings-top', SAMPLE_DATA, openSettings);
defineScreenshot('settings-missing-permissions', MISSING_PERMISSIONS, openSettings);
defineScreenshot('settings-bottom', SAMPLE_DATA, async (page) => {
  await openSettings(page);
  await page.getByText(/^Version/).scrollIntoViewIfNeeded();
});

defineScreenshot('settings-tracking-on', SAMPLE_DATA, openCallTracking);
defineScreenshot(
  'settings-tracking-limited',
  { ...SAMPLE_DATA, permissions: { callLog: 'denied' } },
  openCallTracking,
);
defineScreenshot('settings-tracking-off', MISSING_PERMISSIONS, openCallTracking);
defineScreenshot('settings-tracking-blocked', MISSING_PERMISSIONS, async (page) => {
  await openCallTracking(page);
  await pressElement(page, 'button', 'Allow Phone in settings');
});

defineScreenshot('settings-work-hours', {}, openWorkHours);
defineScreenshot('settings-work-hours-invalid', {}, async (page) => {
  await openWorkHours(page);
  await pickValue(page, /^Wednesday start/, '22:00');
});
defineScreenshot('settings-work-hours-failed-save', {}, async (page) => {
  await openWorkHours(page);
  await pressElement(page, 'switch', 'Saturday');
  await failDatabaseWrites(page);
  await pressElement(page, 'button', 'Save');
});
defineScreenshot('settings-work-hours-none', {}, async (page) => {
  await openWorkHours(page);
  for (const dayName of ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday']) {
    await pressElement(page, 'switch', dayName);
  }
});

defineScreenshot('settings-excluded', EXCLUDED_CONTACTS, openExcludedContacts);
defineScreenshot('settings-excluded-empty', {}, openExcludedContacts);
defineScreenshot('settings-excluded-removed', EXCLUDED_CONTACTS, async (page) => {
  await openExcludedContacts(page);
  await pressElement(page, 'button', /^Remove Mom/);
});
defineScreenshot('settings-excluded-add', EXCLUDED_CONTACTS, async (page) => {
  await openExcludedContacts(page);
  await pressElement(page, 'button', 'Add');
});
defineScreenshot('settings-excluded-invalid', MISSING_PERMISSIONS, async (page) => {
  await openExcludedContacts(page);
  await pressElement(page, 'button', 'Add');
  await page.getByLabel('Phone number').fill('555');
  await pressElement(page, 'button', 'Exclude');
});

defineScreenshot('settings-import', SAMPLE_DATA, openImportSheet);
defineScreenshot('settings-import-denied', MISSING_PERMISSIONS, openImportSheet);
