/** Runs in the page. Lists the visible controls that are smaller than `minSizePx` on either side. */
export function findSmallTargets(minSizePx: number): string[] {
  const selector =
    'input, textarea, [role=button], [role=radio], [role=checkbox], [role=switch], [role=tab]';
  return [...document.querySelectorAll<HTMLElement>(selector)]
    .filter((control) => {
      const { width, height } = control.getBoundingClientRect();
      return width > 0 && Math.round(Math.min(width, height)) < minSizePx;
    })
    .map((control) => control.getAttribute('aria-label') ?? control.textContent);
}
