/**
 * Runs in the page. Lists visible text that is cut off or that overflows horizontally.
 * Text inside a horizontal scroll view may extend past it.
 */
export function findClippedText(): string[] {
  const TOLERANCE_PX = 1;

  function findProblem(node: Node, element: HTMLElement): string | null {
    const range = document.createRange();
    range.selectNodeContents(node);
    const text = range.getBoundingClientRect();
    if (text.width === 0) return null;

    for (let box: HTMLElement | null = element; box; box = box.parentElement) {
      const style = getComputedStyle(box);
      if (style.overflowX === 'auto' || style.overflowX === 'scroll') return null;
      if (style.display === 'inline' || style.display === 'contents') continue;

      const isClamped = style.webkitLineClamp !== 'none';
      if (isClamped && box.scrollHeight > box.clientHeight + TOLERANCE_PX) return 'truncated';

      const { left, right } = box.getBoundingClientRect();
      const isOutside = text.left < left - TOLERANCE_PX || text.right > right + TOLERANCE_PX;
      if (isOutside && style.textOverflow === 'ellipsis') return 'truncated';
      if (isOutside && style.overflowX !== 'visible') return 'clipped';
    }
    return text.left < -TOLERANCE_PX || text.right > innerWidth + TOLERANCE_PX
      ? 'off screen'
      : null;
  }

  const problems: string[] = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const element = node.parentElement;
    const content = node.textContent?.trim();
    // Icon glyphs are private-use code points, and inactive screens stay mounted but hidden.
    if (!element || !content || !/[\p{L}\p{N}]/u.test(content)) continue;
    if (!element.checkVisibility({ opacityProperty: true, visibilityProperty: true })) continue;

    const problem = findProblem(node, element);
    if (problem) problems.push(`${problem}: ${content}`);
  }
  return problems;
}
