import { type ColorToken, SERIES_COLORS } from '../theme/palette';

export const MIN_COMPARED_COUNT = 2;
export const MAX_COMPARED_COUNT = 4;

/** Identifies a compared string. The colour never appears without the letter. */
export interface Series {
  letter: string;
  color: ColorToken;
}

export function getSeries(offset: number): Series {
  const color = SERIES_COLORS[offset];
  if (!color) throw new RangeError(`offset must be below ${MAX_COMPARED_COUNT}, got ${offset}.`);
  return { letter: 'ABCD'.charAt(offset), color };
}

/** Removes a selected id, or appends an unselected one unless the selection is full. */
export function toggleSelectedId(selectedIds: readonly string[], id: string): readonly string[] {
  if (selectedIds.includes(id)) return selectedIds.filter((selectedId) => selectedId !== id);
  return selectedIds.length < MAX_COMPARED_COUNT ? [...selectedIds, id] : selectedIds;
}
