import type { Page } from '@playwright/test';
import {
  FORTY_CLIENTS,
  LARGE_AMOUNTS,
  NO_RATES,
  THREE_CURRENCIES,
} from '@/dev/screenshots/client-scenarios';
import { defineScreenshot, pressElement, SAMPLE_DATA } from '@/dev/screenshots/define-screenshot';
import { openTab } from '@/dev/screenshots/steps';

async function openReport(page: Page, unit: 'Week' | 'Month' | 'Year' = 'Week'): Promise<void> {
  await openTab(page, 'Reports');
  await pressElement(page, 'tab', unit);
}

async function scrollToHeading(page: Page, name: string): Promise<void> {
  await page
    .getByRole('heading', { name })
    .evaluate((heading) => heading.parentElement?.scrollIntoView());
}

defineScreenshot('reports-week', SAMPLE_DATA, openReport);
defineScreenshot('reports-previous-week', SAMPLE_DATA, async (page) => {
  await openReport(page);
  await pressElement(page, 'button', 'Previous week');
});
defineScreenshot('reports-month', SAMPLE_DATA, (page) => openReport(page, 'Month'));
defineScreenshot('reports-year', SAMPLE_DATA, (page) => openReport(page, 'Year'));
defineScreenshot('reports-tag-totals', SAMPLE_DATA, async (page) => {
  await openReport(page, 'Month');
  await scrollToHeading(page, 'By client');
});
defineScreenshot('reports-no-rate', NO_RATES, async (page) => {
  await openReport(page, 'Month');
  await pressElement(page, 'button', 'Previous month');
});
defineScreenshot('reports-three-currencies', THREE_CURRENCIES, (page) => openReport(page, 'Month'));
defineScreenshot('reports-seven-digit-amounts', LARGE_AMOUNTS, (page) => openReport(page, 'Year'));
defineScreenshot('reports-forty-clients', FORTY_CLIENTS, async (page) => {
  await openReport(page, 'Year');
  await page.getByRole('button', { name: 'Show all 40 clients' }).waitFor();
  await scrollToHeading(page, 'By client');
});
defineScreenshot('reports-forty-clients-expanded', FORTY_CLIENTS, async (page) => {
  await openReport(page, 'Year');
  await pressElement(page, 'button', 'Show all 40 clients');
  await scrollToHeading(page, 'By client');
});
defineScreenshot('reports-empty', {}, openReport);
defineScreenshot(
  'reports-only-pending',
  { calls: SAMPLE_DATA.calls.filter((call) => call.status === 'pending') },
  openReport,
);
