import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { waitForStableDom } from './stable-dom';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
/** These rules judge the HTML document or hardware keyboard use, which the phone app lacks. */
const BROWSER_ONLY_RULES = ['document-title', 'meta-viewport', 'scrollable-region-focusable'];

export async function expectNoAccessibilityViolations(page: Page): Promise<void> {
  await waitForStableDom(page);
  const { violations } = await new AxeBuilder({ page })
    .withTags(WCAG_TAGS)
    .disableRules(BROWSER_ONLY_RULES)
    .analyze();
  const descriptions = violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`),
  );
  expect(descriptions, 'axe violations').toEqual([]);
}
