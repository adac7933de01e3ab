import { defineScreenshot, pressElement } from '@/dev/screenshots/define-screenshot';
import { openTab } from '@/dev/screenshots/steps';

defineScreenshot('launch-database-error', { phoneState: { shouldFailDatabaseOpen: true } });

defineScreenshot('launch-render-error', {}, async (page) => {
  // React logs the error that its boundary catches.
  page.removeAllListeners('console');
  await openTab(page, 'Settings');
  await page.evaluate(() => {
    window.phone.services.activity.setAppearance = () => {
      throw new Error('activity is detached');
    };
  });
  await pressElement(page, 'radio', 'Dark');
  await page.getByText('Something went wrong').waitFor();
});
