import type { Page } from '@playwright/test';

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
