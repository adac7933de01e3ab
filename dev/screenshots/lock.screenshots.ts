import type { Scenario } from '@/dev/data/scenario';
import { defineScreenshot, pressElement } from '@/dev/screenshots/define-screenshot';

const LOCKED_APP: Scenario = {
  settings: { lockEnabled: true },
  phoneState: { shouldAuthenticationSucceed: false },
};

defineScreenshot('lock-screen', LOCKED_APP);

defineScreenshot('lock-failed', LOCKED_APP, async (page) => {
  await page.evaluate(() => {
    window.phone.services.authenticator.authenticateUser = () =>
      Promise.reject(new Error('the biometric prompt did not open'));
  });
  await pressElement(page, 'button', 'Unlock');
  await page.getByRole('alert').waitFor();
});
