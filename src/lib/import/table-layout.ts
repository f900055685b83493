import { PLAUSIBLE_VELOCITY_RANGE_MPS } from '../model/limits';
import {
  hasWord,
  isPlainVelocityLabel,
  isSummaryLabel,
  parseLabel,
  rankVelocityLabel,
  type Label,
} from './label';
import type { Row } from './split-rows';
import { parseVelocityNumber } from './velocity-number';
import { parseUnitCell, type StatedUnit } from './velocity-unit';
import {
  EXCLUDED_PATTERN,
  INCLUDED_PATTERN,
  SHOT_NUMBER_PATTERN,
  STRING_NAME_PATTERN,
  UNIT_WORDS,
} from './vocabulary';

const MAX_COLUMN_COUNT = 200;

/** Column indexes of a table. An absent column has none. */
export interface TableLayout {
  columnCount: number;
  velocityColumn: number;
  /** True when another column has the same rank as the velocity column. */
  isAmbiguous: boolean;
  units: StatedUnit[];
  unitColumn?: number;
  shotNumberColumn?: number;
  stringNameColumn?: number;
  excludedColumn?: number;
  includedColumn?: number;
  deviationColumn?: number;
}

function findColumn(labels: Label[], pattern: RegExp): number | undefined {
  const column = labels.findIndex(({ words }) => words.length > 0 && pattern.test(words.join(' ')));
  return column < 0 ? undefined : column;
}

function countColumns(row: Row): number {
  let columnCount = row.length;
  while (row[columnCount - 1] === '') columnCount -= 1;
  return columnCount;
}

/** True for `Units velocity;fps`, `Average,nan,fps` and other rows that describe the shots. */
export function isDescriptionRow(row: Row): boolean {
  const label = parseLabel(row.find((cell) => cell !== '') ?? '');
  return hasWord(label, UNIT_WORDS) || isSummaryLabel(label);
}

/** Returns null unless `row` is the header of a table with a velocity column and another column. */
export function parseHeader(row: Row): TableLayout | null {
  const columnCount = countColumns(row);
  const filledCells = row.filter((cell) => cell !== '');
  if (columnCount < 2 || columnCount > MAX_COLUMN_COUNT) return null;
  if (filledCells.some((cell) => parseVelocityNumber(cell) !== null)) return null;

  const labels = row.slice(0, columnCount).map(parseLabel);
  const shotNumberColumn = findColumn(labels, SHOT_NUMBER_PATTERN);
  // Without a shot number column, only a plain label tells a header from a title.
  const ranks = labels.map((label) =>
    shotNumberColumn !== undefined || isPlainVelocityLabel(label) ? rankVelocityLabel(label) : 0,
  );
  const bestRank = Math.max(...ranks);
  if (bestRank === 0 || (bestRank === 1 && isDescriptionRow(row))) return null;

  const velocityColumn = ranks.indexOf(bestRank);
  const units = labels[velocityColumn]?.units ?? [];
  // `Velocity, m/s` is the header of a single column.
  const isSplitLabel = columnCount === 2 && bestRank > 1 && parseUnitCell(row[1] ?? '') !== null;
  if (isSplitLabel && units.length === 0) return null;

  return {
    columnCount,
    velocityColumn,
    // Columns in different units hold the same shots, so the first one serves.
    isAmbiguous: labels.some(
      (label, column) =>
        column > velocityColumn && ranks[column] === bestRank && label.units[0] === units[0],
    ),
    units,
    unitColumn: findColumn(labels, /^(?:velocity |speed )?units?$/),
    shotNumberColumn,
    stringNameColumn: findColumn(labels, STRING_NAME_PATTERN),
    excludedColumn: findColumn(labels, EXCLUDED_PATTERN),
    includedColumn: findColumn(labels, INCLUDED_PATTERN),
    deviationColumn: findColumn(labels, /^[δ∆]/),
  };
}

/** Infers the layout of a table without a header from a row such as `10:42,850,FPS,39,J`. */
export function inferLayout(row: Row): TableLayout | null {
  const columnCount = countColumns(row);
  if (columnCount < 3 || columnCount > MAX_COLUMN_COUNT || !/\d/.test(row[0] ?? '')) return null;
  const unitColumns = row.flatMap((cell, column) => (parseUnitCell(cell) ? [column] : []));
  const [unitColumn = 0] = unitColumns;
  const velocityColumn = unitColumn - 1;
  // One or two digits may be the fraction of a number with an unquoted decimal comma.
  const hasVelocity = /^(?:0$|\d[\d.,]{2})/.test(row[velocityColumn] ?? '');
  // In `280,281,282,m/s` the unit belongs to a list.
  const isList = row
    .slice(0, velocityColumn)
    .some((cell) => (parseVelocityNumber(cell) ?? 0) >= PLAUSIBLE_VELOCITY_RANGE_MPS.min);
  if (unitColumns.length !== 1 || !hasVelocity || isList) return null;
  return { columnCount, velocityColumn, isAmbiguous: false, units: [], unitColumn };
}
