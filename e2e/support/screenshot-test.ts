import type { Page } from '@playwright/test';
import { findClippedText } from './clipped-text';
import { expect, test as appTest } from './test';

interface CaptureOptions {
  /** Text that may end in an ellipsis, such as a long name that the user typed. */
  truncatableTexts?: string[];
}

interface ScreenshotFixtures {
  /** Writes screenshots/<project>/<name>.png. Clipped text fails the test after it has finished. */
  captureScreen(name: string, options?: CaptureOptions): Promise<void>;
}

const QUIET_PERIOD_MS = 250;
const MAX_WAIT_MS = 3000;

/** React Native's Animated writes styles from JavaScript, so its end shows only as DOM inactivity. */
async function waitForStableDom(page: Page): Promise<void> {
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

export const test = appTest.extend<ScreenshotFixtures>({
  captureScreen: async ({ page }, provide, { project }) => {
    await provide(async (name, { truncatableTexts = [] } = {}) => {
      // Moves the pointer off the last control, because a phone has no hover state.
      await page.mouse.move(0, 0);
      await waitForStableDom(page);
      await page.screenshot({ path: `screenshots/${project.name}/${name}.png` });

      const problems = (await page.evaluate(findClippedText)).filter(
        (problem) =>
          !(
            problem.startsWith('truncated') &&
            truncatableTexts.some((text) => problem.includes(text))
          ),
      );
      expect.soft(problems, `clipped text in ${name}`).toEqual([]);
    });
  },
});

export { expect };
