import path from 'node:path';
import { expect, test } from '@playwright/test';
import type { Page } from '@playwright/test';
import { createSampleData } from '@/dev/data/sample-data';
import type { Scenario } from '@/dev/data/scenario';
import { BUILD_DIRECTORY } from '@/dev/playwright-config';

type Role = Parameters<Page['getByRole']>[0];
export type Steps = (page: Page) => Promise<void>;

const SCREENSHOT_TIME_MS = Date.parse('2027-03-10T16:12:00-05:00');
const ANIMATION_TIMEOUT_MS = 500;

export const SAMPLE_DATA = createSampleData(SCREENSHOT_TIME_MS, -300);

export async function openScenario(page: Page, scenario: Scenario): Promise<void> {
  const phoneState = {
    timeMs: SCREENSHOT_TIME_MS,
    timeZone: 'America/New_York',
    ...scenario.phoneState,
  };
  await page.addInitScript(
    (initialScenario) => {
      window.initialScenario = initialScenario;
    },
    { ...scenario, phoneState },
  );
  await page.goto('/');
  await page.getByRole('heading').first().waitFor();
}

/** Clicks the first element with `role` and `name`. A string must be the whole name. */
export async function pressElement(page: Page, role: Role, name: string | RegExp): Promise<void> {
  await page.getByRole(role, { name, exact: true }).first().click();
}

/** Opens the app with `scenario`, runs `performSteps`, and saves `<project>/<name>.png`. */
export function defineScreenshot(name: string, scenario: Scenario, performSteps?: Steps): void {
  test(name, async ({ page }, { project }) => {
    const pageErrors: string[] = [];
    page.on('pageerror', (error) => pageErrors.push(error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') pageErrors.push(message.text());
    });
    await page.addInitScript(
      (fontScale) => {
        window.initialFontScale = fontScale;
      },
      Number(project.metadata.fontScale ?? 1),
    );

    await openScenario(page, scenario);
    await performSteps?.(page);
    await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
    await page.screenshot({
      path: path.join(BUILD_DIRECTORY, 'screenshots', project.name, `${name}.png`),
    });

    expect(pageErrors).toEqual([]);
  });
}
