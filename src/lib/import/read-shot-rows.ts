import type { Table } from './find-tables';
import { ImportError } from './import-error';
import type { ParsedShot } from './parsed-shot-string';
import { hasWord, isExtremeLabel, isStatisticLabel, parseLabel, type Label } from './label';
import type { Row } from './split-rows';
import type { TableLayout } from './table-layout';
import { parseVelocityNumber } from './velocity-number';
import { extractUnits, parseUnitCell, type StatedUnit } from './velocity-unit';
import { FALSE_WORDS, TRUE_WORDS } from './vocabulary';

const SHOT_NUMBER_CELL_PATTERN = /^(?:shot|#|shot #)? ?(\d+)(?:[.,]0*|[a-z):])?$/i;
/** What a chronograph or a person writes for a shot that was fired but not read. */
const UNREAD_PATTERN =
  /^(?:[-–—?x]+|nan|null|#?n\/?a|err(?:or)?(?: ?\d)?|miss(?:ed)?|no read(?:ing)?)$/i;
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

/** Returns a predicate that tells the table's shots from its summary and metadata rows. */
function createShotRowFilter({ layout, rows }: Table): (row: Row) => boolean {
  if (layout.shotNumberColumn !== undefined) {
    return (row) => {
      if (readShotNumber(row, layout) !== null) return true;
      const hasText = row.some((cell) => /^\p{L}/u.test(cell));
      // An unlabelled velocity is either an average or a shot that lost its number.
      if (!hasText && /\d/.test(getCell(row, layout.velocityColumn))) {
        throw new ImportError('unreadableRow');
      }
      return getCell(row, layout.shotNumberColumn) === '' && !isSummaryRow(row, true);
    };
  }
  const hasStatistics = rows.some((row) => hasLabel(row, isStatisticLabel));
  const startsWithFigure = layout.velocityColumn > 0 && /^\d[\d\s./:,-]*$/.test(rows[0]?.[0] ?? '');
  return (row) =>
    !isSummaryRow(row, hasStatistics) && !(startsWithFigure && /^\D+$/.test(row[0] ?? ''));
}

/** `High` and `Low` label statistics only in a table that has other statistics. */
function isSummaryRow(row: Row, hasStatistics: boolean): boolean {
  return (
    hasStatistics && hasLabel(row, (label) => isStatisticLabel(label) || isExtremeLabel(label))
  );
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

function readShotRow(row: Row, layout: TableLayout): ShotRow | null {
  const { units, remainder } = extractUnits(getCell(row, layout.velocityColumn));
  const text = remainder.trim();
  const shotNumber = readShotNumber(row, layout);
  const isUnread = UNREAD_PATTERN.test(text) && row.some((cell) => /\d/.test(cell));
  const velocity = isUnread ? 0 : parseVelocityNumber(text);
  if (velocity === null) {
    if (/\d/.test(text) && (shotNumber !== null || /^\W?\d/.test(text))) {
      throw new ImportError('unreadableRow');
    }
    return null;
  }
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
