import { median } from 'd3-array';
import { MAX_SHOTS_PER_STRING, PLAUSIBLE_VELOCITY_RANGE_MPS } from '../model/limits';
import { findListLines, type ListLine } from './find-list-lines';
import { ImportError } from './import-error';
import { hasWord, isPlainVelocityLabel, parseLabel, rankVelocityLabel } from './label';
import type { ParsedShotString } from './parsed-shot-string';
import { splitListLine } from './split-list-line';
import { hasThousandsSeparator, parseVelocityNumber } from './velocity-number';
import { resolveUnit } from './velocity-unit';
import { OTHER_QUANTITY_WORDS } from './vocabulary';

/** The shots of one string stay within this fraction of their median, apart from misreads. */
const SIMILARITY_TOLERANCE = 0.25;
/** Rows of one wrapped list give columns whose medians differ by less than this fraction. */
const COLUMN_TOLERANCE = 0.05;
const NUMBERED_LINE_PATTERN = /^"?(\d{1,4})"?[ ,;\t|]+(.+)$/;

function isSimilar(value: number, reference: number, tolerance: number): boolean {
  return Math.abs(value - reference) <= reference * tolerance;
}

/** Returns the lines without their first column if it counts up from 0 or 1, and otherwise null. */
function removeShotNumbers(texts: string[]): string[] | null {
  const matches = texts.map((text) => NUMBERED_LINE_PATTERN.exec(text));
  const shotNumbers = matches.map((match) => Number(match?.[1]));
  const isCounting = shotNumbers.every((shotNumber, offset) =>
    offset === 0 ? shotNumber <= 1 : shotNumber > Number(shotNumbers[offset - 1]),
  );
  return isCounting && texts.length > 1 ? matches.map((match) => match?.[2] ?? '') : null;
}

function parseRows(texts: string[]): number[][] {
  const rows = texts.map(splitListLine);
  // In `1,280` followed by `3,281`, the first digit may be a shot number.
  const thousands = rows.flat().filter(hasThousandsSeparator);
  if (new Set(thousands.map((token) => token[0])).size > 1)
    throw new ImportError('ambiguousNumber');
  return rows.map((row) =>
    row.map((token) => {
      const velocity = parseVelocityNumber(token);
      if (velocity === null) throw new ImportError('unreadableRow');
      return velocity;
    }),
  );
}

/** True when the rows are a table of several quantities or strings, not one wrapped list. */
function hasSeveralColumns(rows: number[][], texts: string[]): boolean {
  const [firstRow = []] = rows;
  if (firstRow.length < 2) return false;
  const velocities = rows.flat();
  const smallValues = velocities.filter(
    (value) => value > 0 && value < PLAUSIBLE_VELOCITY_RANGE_MPS.min,
  );
  if (smallValues.length * 3 > velocities.length) return true;
  if (rows.length < 2) return false;
  const medians = firstRow.map((_, column) => median(rows, (row) => row[column]) ?? 0);
  const isGrid = rows[1]?.length === firstRow.length;
  return (
    texts.some((text) => /\d\t+\d/.test(text)) ||
    (isGrid && !isSimilar(Math.min(...medians), Math.max(...medians), COLUMN_TOLERANCE))
  );
}

/** True for `Pressure (bar)`, or for a two-column header that names no velocity. */
function isHeaderOfOtherData(line: ListLine | undefined, hasShotNumbers: boolean): boolean {
  if (!line || /\d/.test(line.text) || line.units.length > 0) return false;
  const label = parseLabel(line.text);
  if (rankVelocityLabel(label) > 0) return false;
  return hasWord(label, OTHER_QUANTITY_WORDS) || (hasShotNumbers && /[,;\t|]\S/.test(line.text));
}

/** True for `28o`, `281 flyer` and `JSB: 280, 281`, and for `about 280` unless it is a title. */
function resemblesShot(text: string, medianVelocity: number, isTitle: boolean): boolean {
  if (/^\W?\p{Nd}[\p{Nd}\w]{1,3}(?:\p{P}[\p{Nd}\w]{1,3})?\W?$/u.test(text)) return true;
  const figures: string[] = text.match(/\d+/g) ?? [];
  const similarFigures = figures.filter((figure) =>
    isSimilar(Number(figure), medianVelocity, SIMILARITY_TOLERANCE),
  );
  const isNote = isTitle || hasWord(parseLabel(text), OTHER_QUANTITY_WORDS);
  return similarFigures.length > (isNote && !/^\W?\d/.test(text) ? 1 : 0);
}

/** True when skipping the lines of text could lose a shot. */
function hasSkippedShot(lines: ListLine[], medianVelocity: number): boolean {
  const kinds = lines.map((line) => line.kind);
  const [firstOffset, lastOffset] = [kinds.indexOf('numbers'), kinds.lastIndexOf('numbers')];
  const hasHeaderAbove = (offset: number): boolean =>
    isPlainVelocityLabel(parseLabel(lines[offset - 1]?.text ?? ''));
  return lines.some(({ kind, text }, offset) => {
    if (kind !== 'text' || !/\p{Nd}/u.test(text)) return false;
    const isBetweenShots = offset > firstOffset && offset < lastOffset;
    const isTitle = offset < firstOffset && !hasHeaderAbove(offset);
    return isBetweenShots || resemblesShot(text, medianVelocity, isTitle);
  });
}

/** Reads text without a table header as one string. */
export function readList(text: string): ParsedShotString {
  const lines = findListLines(text);
  const numberTexts = lines.filter(({ kind }) => kind === 'numbers').map((line) => line.text);
  const unnumberedTexts = removeShotNumbers(numberTexts);
  const headerLine = lines[lines.findIndex(({ kind }) => kind === 'numbers') - 1];
  if (isHeaderOfOtherData(headerLine, unnumberedTexts !== null)) {
    throw new ImportError('noVelocities');
  }

  const rows = parseRows(unnumberedTexts ?? numberTexts);
  const velocities = rows.flat();
  if (velocities.length > MAX_SHOTS_PER_STRING) throw new ImportError('tooManyShots');
  if (velocities.every((velocity) => velocity < PLAUSIBLE_VELOCITY_RANGE_MPS.min)) {
    throw new ImportError('noVelocities');
  }
  const hasNumberedColumns = unnumberedTexts !== null && rows.some((row) => row.length > 1);
  if (hasNumberedColumns || hasSeveralColumns(rows, numberTexts)) {
    throw new ImportError('ambiguousColumns');
  }
  if (hasSkippedShot(lines, median(velocities) ?? 0)) throw new ImportError('unreadableRow');

  // A unit in a title such as `900 fps tune` does not describe the list.
  const describingLines = lines.filter(
    (line) => line.kind !== 'text' || !/\b[1-9]/.test(line.text),
  );
  return {
    velocityUnit: resolveUnit(describingLines.flatMap((line) => line.units)),
    shots: velocities.map((velocity) => ({ velocity, excluded: velocity === 0 })),
  };
}
