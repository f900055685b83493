/** The plateau's definition, applied to every window with a sort. `end` is exclusive. */
export function findPlateauExhaustively(
  velocitiesMps: readonly number[],
): { start: number; end: number } | null {
  let longest = { start: 0, end: 0 };
  for (let start = 0; start < velocitiesMps.length; start++) {
    for (let end = start + 5; end <= velocitiesMps.length; end++) {
      const isLonger = end - start > longest.end - longest.start;
      if (isPlateau(velocitiesMps.slice(start, end)) && isLonger) longest = { start, end };
    }
  }
  return longest.end === 0 ? null : longest;
}

function isPlateau(velocitiesMps: number[]): boolean {
  const sorted = velocitiesMps.sort((a, b) => a - b);
  const middle = (sorted.length - 1) / 2;
  const medianMps = (sorted[Math.floor(middle)]! + sorted[Math.ceil(middle)]!) / 2;
  const limitMps = medianMps * (0.015 + 1e-9);
  return medianMps - sorted[0]! <= limitMps && sorted[sorted.length - 1]! - medianMps <= limitMps;
}
