import type { Page } from '@playwright/test';

const QUIET_PERIOD_MS = 250;
const MAX_WAIT_MS = 3000;

/** React Native's Animated writes styles from JavaScript, so its end shows only as DOM inactivity. */
export async function waitForStableDom(page: Page): Promise<void> {
  // Moves the pointer off the last control, because a phone has no hover state.
  await page.mouse.move(0, 0);
  await page.evaluate(
    async ({ quietPeriodMs, maxWaitMs }) => {
      await document.fonts.ready;
      await new Promise((resolve) => {
        let timer = setTimeout(resolve, quietPeriodMs);
        setTimeout(resolve, maxWaitMs);
        new MutationObserver(() => {
          clearTimeout(timer);
          timer = setTimeout(resolve, quietPeriodMs);
        }).observe(document.body, { attributes: true, childList: true, subtree: true });
      });
    },
    { quietPeriodMs: QUIET_PERIOD_MS, maxWaitMs: MAX_WAIT_MS },
  );
}
