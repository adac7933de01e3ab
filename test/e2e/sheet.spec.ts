import { expect, test } from '@playwright/test';
import { openScenario, SAMPLE_DATA } from '@/dev/screenshots/define-screenshot';

const WIDTH = 390;
const HEIGHTS_WHILE_KEYBOARD_OPENS = [800, 540];

test.use({ viewport: { width: WIDTH, height: 844 } });

/** The sheet's scroll view shrinks in an animation, which would undo an earlier scroll. */
async function waitUntilSheetHasShrunk(control) {
  await expect(control).not.toBeInViewport();
  const scrollView = await control.evaluateHandle((element) => {
    let ancestor = element;
    while (getComputedStyle(ancestor).overflowY !== 'auto') ancestor = ancestor.parentElement;
    return ancestor;
  });
  await scrollView.waitForElementState('stable');
}

test('the end of a tall sheet stays reachable when the keyboard opens', async ({ page }) => {
  await openScenario(page, SAMPLE_DATA);
  await page.evaluate((callId) => window.phone.tapPrompt(callId), SAMPLE_DATA.calls[0].id);
  const lastControl = page.getByRole('button', { name: 'Bill more time' });
  await lastControl.hover();

  for (const height of HEIGHTS_WHILE_KEYBOARD_OPENS) {
    await page.setViewportSize({ width: WIDTH, height });
    await page.getByRole('button', { name: /^Save as billable/ }).hover();
  }
  await waitUntilSheetHasShrunk(lastControl);
  await lastControl.scrollIntoViewIfNeeded();

  await expect(lastControl).toBeInViewport({ ratio: 1 });
});
