import type { Page } from '@playwright/test';
import { createPermissionStatuses } from '@/dev/fakes/phone-state';
import { defineScreenshot, pressElement } from '@/dev/screenshots/define-screenshot';

const FIRST_RUN = { isFirstRun: true };
const ALL_GRANTED = { ...FIRST_RUN, permissions: createPermissionStatuses('granted') };

async function openPermissionsStep(page: Page): Promise<void> {
  await pressElement(page, 'button', 'Get started');
}

async function openScheduleStep(page: Page): Promise<void> {
  await openPermissionsStep(page);
  await pressElement(page, 'button', 'Continue');
}

defineScreenshot('setup-welcome', FIRST_RUN);

defineScreenshot(
  'setup-permissions',
  { ...FIRST_RUN, permissions: { phoneState: 'granted', callLog: 'granted' } },
  openPermissionsStep,
);

defineScreenshot(
  'setup-permissions-refused',
  { ...FIRST_RUN, permissions: { phoneState: 'blocked' } },
  openPermissionsStep,
);

defineScreenshot('setup-schedule', ALL_GRANTED, openScheduleStep);
defineScreenshot('setup-schedule-no-permissions', FIRST_RUN, openScheduleStep);

defineScreenshot('setup-work-hours', ALL_GRANTED, async (page) => {
  await openScheduleStep(page);
  await pressElement(page, 'button', /^Work hours/);
});
