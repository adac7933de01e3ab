import path from 'node:path';
import { expect, test } from '@playwright/test';
import type { Page } from '@playwright/test';
import { createSampleData } from '@/dev/data/sample-data';
import type { Scenario } from '@/dev/data/scenario';
import { BUILD_DIRECTORY } from '@/dev/playwright-config';

type Role = Parameters<Page['getByRole']>[0];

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

/** Imitates Android's font size setting. Icons and text marked as decorative keep their size. */
function scaleFonts(fontScale: number): void {
  const elements = [...document.querySelectorAll<HTMLElement>('[class*="font-inter"]')];
  const sizes = elements.map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight };
  });
  for (const { element, fontSize, lineHeight } of sizes) {
    // Initials set their size inline and do not scale. Tab bar labels scale by at most 1.3.
    if (element.style.fontSize) continue;
    const scale = element.closest('a[role="tab"]') ? Math.min(fontScale, 1.3) : fontScale;
    element.style.fontSize = `calc(${fontSize} * ${scale})`;
    element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
  }
}

/** Opens the app with `scenario`, runs `performSteps`, and saves `<project>/<name>.png`. */
export function defineScreenshot(
  name: string,
  scenario: Scenario,
  performSteps?: (page: Page) => Promise<void>,
): void {
  test(name, async ({ page }, { project }) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));

    await openScenario(page, scenario);
    await performSteps?.(page);
    await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
    if (project.metadata.fontScale) {
      await page.evaluate(scaleFonts, Number(project.metadata.fontScale));
      await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
    }
    await page.screenshot({
      path: path.join(BUILD_DIRECTORY, 'screenshots', project.name, `${name}.png`),
    });

    expect(pageErrors).toEqual([]);
  });
}
