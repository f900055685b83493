import type { ParsedShotString, VelocityUnit } from './parsed-shot-string';

/** What was read, with the user's choices about it. */
export interface ImportSource {
  /** Null for pasted text. */
  fileName: string | null;
  shotStrings: ParsedShotString[];
  selectedIndex: number;
  savedIndexes: number[];
  /** Applies to the strings that state no unit. */
  chosenUnit: VelocityUnit | null;
}

export function createImportSource(
  fileName: string | null,
  shotStrings: ParsedShotString[],
): ImportSource {
  return { fileName, shotStrings, selectedIndex: 0, savedIndexes: [], chosenUnit: null };
}

export function getSelectedShotString(source: ImportSource): ParsedShotString {
  const { shotStrings, selectedIndex } = source;
  const shotString = shotStrings[selectedIndex];
  if (!shotString) throw new RangeError(`No string at selectedIndex=${selectedIndex}.`);
  return shotString;
}

/** Null until the user has chosen the unit of a string that states none. */
export function getVelocityUnit(source: ImportSource): VelocityUnit | null {
  return getSelectedShotString(source).velocityUnit ?? source.chosenUnit;
}

/** Marks the selected string as saved and selects the first unsaved one. Null if none is left. */
export function advanceImportSource(source: ImportSource): ImportSource | null {
  const savedIndexes = [...source.savedIndexes, source.selectedIndex];
  const selectedIndex = source.shotStrings.findIndex((_, index) => !savedIndexes.includes(index));
  return selectedIndex === -1 ? null : { ...source, savedIndexes, selectedIndex };
}
