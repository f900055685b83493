import { MIN_TOUCH_SIZE } from '../../src/lib/theme/metrics';
import { findClippedText } from './clipped-text';
import { findSmallTargets } from './small-targets';
import { waitForStableDom } from './stable-dom';
import { expect, test as appTest } from './test';

interface CaptureOptions {
  /** Text that may end in an ellipsis, such as a long name that the user typed. */
  truncatableTexts?: string[];
}

interface ScreenshotFixtures {
  /** Writes screenshots/<project>/<name>.png. Clipped text or a small target fails the test. */
  captureScreen(name: string, options?: CaptureOptions): Promise<void>;
}

export const test = appTest.extend<ScreenshotFixtures>({
  captureScreen: async ({ page }, provide, { project }) => {
    await provide(async (name, { truncatableTexts = [] } = {}) => {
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
      const smallTargets = await page.evaluate(findSmallTargets, MIN_TOUCH_SIZE);
      expect.soft(smallTargets, `small touch targets in ${name}`).toEqual([]);
    });
  },
});

export { expect };
