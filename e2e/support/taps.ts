import type { Locator, Page } from '@playwright/test';

/** Types into `field`, after a tap unless the app has focused it. Playwright's fill() would hide that tap. */
export async function typeText(field: Locator, text: string): Promise<void> {
  if (!(await field.evaluate((element) => element === document.activeElement))) await field.click();
  await field.page().keyboard.type(text);
}

/** Returns how many times the pointer went down in the open page while `runSteps` ran. */
export async function countTaps(page: Page, runSteps: () => Promise<void>): Promise<number> {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    window.addEventListener('pointerdown', () => (state.tapCount += 1), { capture: true });
    return state;
  });
  await runSteps();
  return counter.evaluate((state) => state.tapCount);
}
