import { ImportError } from './import-error';
import { MAX_LINE_LENGTH, MAX_SKIPPED_CELL_COUNT } from './limits';
import { DELIMITERS, splitRows, type Row } from './split-rows';
import { inferLayout, isDescriptionRow, parseHeader, type TableLayout } from './table-layout';
import { parseVelocityNumber } from './velocity-number';
import { extractUnits, parseUnitCell, type StatedUnit } from './velocity-unit';

/** The first table has to start within this many lines and characters. */
const SAMPLE_LINE_COUNT = 200;
const SAMPLE_LENGTH = 50_000;

export interface Table {
  layout: TableLayout;
  /** Every row up to the next header, including summary rows. */
  rows: Row[];
}

export interface TableFile {
  delimiter: string;
  tables: Table[];
  /** The units in statistics rows and in rows such as `Units velocity;fps`. */
  describedUnits: StatedUnit[];
}

interface TableFormat {
  delimiter: string;
  /** The layout of the first table. */
  layout: TableLayout;
}

function hasVelocity({ velocityColumn }: TableLayout, row: Row): boolean {
  const cell = row[velocityColumn] ?? '';
  return (
    parseVelocityNumber(cell) !== null ||
    parseVelocityNumber(extractUnits(cell).remainder.trim()) !== null
  );
}

function splitAtHeaders(rows: Row[]): Table[] {
  const tables: Table[] = [];
  for (const row of rows) {
    const table = tables.at(-1);
    if (table && hasVelocity(table.layout, row)) {
      table.rows.push(row);
      continue;
    }
    const layout = parseHeader(row);
    const unitBelowHeader =
      table?.rows.length === 0 && parseUnitCell(row[table.layout.velocityColumn] ?? '');
    if (table && unitBelowHeader && layout?.shotNumberColumn === undefined) {
      table.layout.units.push(unitBelowHeader);
    } else if (layout) {
      tables.push({ layout, rows: [] });
    } else {
      table?.rows.push(row);
    }
  }
  return tables.filter((table) => table.rows.some((row) => hasVelocity(table.layout, row)));
}

function findTableWithoutHeader(rows: Row[]): Table[] {
  for (const [offset, row] of rows.entries()) {
    const layout = inferLayout(row);
    if (layout) return [{ layout, rows: rows.slice(offset) }];
  }
  return [];
}

/** A line such as `Gun,Speed` can parse as a header, but it has no shot numbers and few columns. */
function rankTable({ layout }: Table): number {
  return layout.shotNumberColumn === undefined ? layout.columnCount : Number.MAX_SAFE_INTEGER;
}

function findBestTables(rows: Row[]): Table[] {
  const tables = splitAtHeaders(rows);
  if (tables.length === 0) return findTableWithoutHeader(rows);
  const bestRank = tables.reduce((rank, table) => Math.max(rank, rankTable(table)), 0);
  return tables.filter((table) => rankTable(table) === bestRank);
}

function findFormat(text: string): TableFormat | null {
  const sample = text.slice(0, SAMPLE_LENGTH).split('\n', SAMPLE_LINE_COUNT).join('\n');
  let best = { format: null as TableFormat | null, rank: 0 };
  for (const delimiter of DELIMITERS.filter((candidate) => sample.includes(candidate))) {
    const [table] = findBestTables(splitRows(sample, delimiter));
    if (table && rankTable(table) > best.rank) {
      best = { format: { delimiter, layout: table.layout }, rank: rankTable(table) };
    }
  }
  return best.format;
}

/** Classifying a row without a velocity is slow, so a file that is mostly such rows is rejected. */
function checkSkippedCellCount(rows: Row[], layout: TableLayout): void {
  let skippedCellCount = 0;
  for (const row of rows) {
    if (!hasVelocity(layout, row)) skippedCellCount += row.filter((cell) => cell !== '').length;
    if (skippedCellCount > MAX_SKIPPED_CELL_COUNT) throw new ImportError('unreadableRow');
  }
}

/** Returns null when no delimiter yields a table with a velocity column. */
export function findTables(text: string): TableFile | null {
  const format = findFormat(text);
  if (format === null) return null;
  if (text.split('\n').some((line) => line.length > MAX_LINE_LENGTH)) {
    throw new ImportError('unreadableRow');
  }
  const { delimiter, layout } = format;
  const rows = splitRows(text, delimiter);
  checkSkippedCellCount(rows, layout);
  const describedUnits = rows
    .filter((row) => !/^\d/.test(row[0] ?? '') && isDescriptionRow(row))
    .flatMap((row) => extractUnits(row.join(' ')).units);
  return { delimiter, tables: findBestTables(rows), describedUnits };
}
