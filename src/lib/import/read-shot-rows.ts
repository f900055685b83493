import type { Table } from './find-tables';
import { ImportError } from './import-error';
import { hasWord, isStatisticLabel, isSummaryLabel, parseLabel, type Label } from './label';
import type { ParsedShot } from './parsed-shot-string';
import type { Row } from './split-rows';
import type { TableLayout } from './table-layout';
import { parseVelocityNumber } from './velocity-number';
import { extractUnits, parseUnitCell, type StatedUnit } from './velocity-unit';
import { FALSE_WORDS, TRUE_WORDS, UNREAD_PATTERN } from './vocabulary';

const SHOT_NUMBER_CELL_PATTERN = /^(?:shot|#|shot #)? ?(\d+)(?:[.,]0*|[a-z):])?$/i;
const GARMIN_EXCLUDED_DEVIATION = '--';

export interface ShotRow {
  shot: ParsedShot;
  shotNumber: number | null;
  stringName: string;
  units: StatedUnit[];
}

function getCell(row: Row, column: number | undefined): string {
  return column === undefined ? '' : (row[column] ?? '');
}

function hasLabel(row: Row, isMatch: (label: Label) => boolean): boolean {
  return row.some((cell) => !/^\d/.test(cell) && isMatch(parseLabel(cell)));
}

function readShotNumber(row: Row, layout: TableLayout): number | null {
  const match = SHOT_NUMBER_CELL_PATTERN.exec(getCell(row, layout.shotNumberColumn));
  return match ? Number(match[1]) : null;
}

function isShotInNumberedTable(row: Row, layout: TableLayout): boolean {
  if (readShotNumber(row, layout) !== null) return true;
  const hasText = row.some((cell) => /^\p{L}/u.test(cell));
  const hasFigure = /\d/.test(getCell(row, layout.velocityColumn));
  // A figure without a label is either an average or a shot that lost its number.
  if (hasFigure && !hasText) throw new ImportError('unreadableRow');
  return getCell(row, layout.shotNumberColumn) === '' && !hasLabel(row, isSummaryLabel);
}

/** Returns a predicate that tells the table's shots from its summary and metadata rows. */
function createShotRowFilter({ layout, rows }: Table): (row: Row) => boolean {
  if (layout.shotNumberColumn !== undefined) return (row) => isShotInNumberedTable(row, layout);

  const { velocityColumn, columnCount } = layout;
  // A row's label stands before its figure, or in a column that the header does not name.
  const getLabelCells = (row: Row): Row =>
    row.filter((_, column) => column < velocityColumn || column >= columnCount);
  // `High` and `Low` label statistics only in a table that has other statistics.
  const hasStatistics = rows.some((row) => hasLabel(getLabelCells(row), isStatisticLabel));
  // Where shots start with a date or a count, a row that starts with text is metadata.
  const startsWithFigure = velocityColumn > 0 && /^\d[\d\s./:,-]*$/.test(rows[0]?.[0] ?? '');

  return (row) => {
    if (hasStatistics && hasLabel(getLabelCells(row), isSummaryLabel)) return false;
    if (startsWithFigure && /^\D+$/.test(row[0] ?? '')) return false;
    // `281,Average` under `Velocity,Notes` is either a statistic or a shot with a note.
    if (/^\d/.test(getCell(row, velocityColumn)) && hasLabel(row, isStatisticLabel)) {
      throw new ImportError('unreadableRow');
    }
    return true;
  };
}

function readFlag(cell: string): boolean | null {
  const label = parseLabel(cell);
  if (label.words.length === 0) return null;
  if (hasWord(label, FALSE_WORDS)) return false;
  if (hasWord(label, TRUE_WORDS)) return true;
  throw new ImportError('unreadableRow');
}

function isMarkedExcluded(row: Row, layout: TableLayout): boolean {
  return (
    readFlag(getCell(row, layout.excludedColumn)) === true ||
    readFlag(getCell(row, layout.includedColumn)) === false ||
    getCell(row, layout.deviationColumn) === GARMIN_EXCLUDED_DEVIATION
  );
}

/** In `1,280,5` under `Shot,Velocity`, an unquoted comma has split the velocity in two. */
function hasSplitNumber(row: Row, { columnCount, velocityColumn }: TableLayout): boolean {
  return (
    row.slice(columnCount).some((cell) => cell !== '') &&
    /^\d+$/.test(getCell(row, velocityColumn)) &&
    /^\d/.test(getCell(row, velocityColumn + 1))
  );
}

/** Returns 0 for a shot that was not read, and null for a row that is not a shot. */
function readVelocity(text: string, row: Row, isNumbered: boolean): number | null {
  const velocity = parseVelocityNumber(text);
  if (velocity !== null || text === '') return velocity;
  const hasFigure = row.some((cell) => /^\W?\p{Nd}/u.test(cell));
  if (UNREAD_PATTERN.test(text)) return hasFigure ? 0 : null;
  if (/\p{Nd}/u.test(text) && (hasFigure || isNumbered)) throw new ImportError('unreadableRow');
  // MagnetoSpeed's `Min,900,Max,902` has a figure in the shot number column, but starts with text.
  return isNumbered && /^\d/.test(row[0] ?? '') ? 0 : null;
}

function readShotRow(row: Row, layout: TableLayout): ShotRow | null {
  const { units, remainder } = extractUnits(getCell(row, layout.velocityColumn));
  const shotNumber = readShotNumber(row, layout);
  const velocity = readVelocity(remainder.trim(), row, shotNumber !== null);
  if (velocity === null) return null;
  const unitCell = parseUnitCell(getCell(row, layout.unitColumn ?? layout.velocityColumn + 1));
  return {
    shot: { velocity, excluded: velocity === 0 || isMarkedExcluded(row, layout) },
    shotNumber,
    stringName: getCell(row, layout.stringNameColumn),
    units: [...layout.units, ...units, ...(unitCell ? [unitCell] : [])],
  };
}

/** Yields lazily, so that the caller can stop at the shot limit. */
export function* readShotRows(table: Table, delimiter: string): Generator<ShotRow> {
  const { layout, rows } = table;
  if (layout.isAmbiguous) throw new ImportError('ambiguousColumns');
  const isShotRow = createShotRowFilter(table);
  for (const row of rows) {
    const shotRow = isShotRow(row) ? readShotRow(row, layout) : null;
    if (!shotRow) continue;
    if (delimiter === ',' && hasSplitNumber(row, layout)) throw new ImportError('ambiguousNumber');
    yield shotRow;
  }
}
