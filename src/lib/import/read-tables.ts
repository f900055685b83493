import { MAX_SHOTS_PER_STRING } from '../model/limits';
import type { TableFile } from './find-tables';
import { ImportError } from './import-error';
import { MAX_STRINGS_PER_FILE } from './limits';
import type { ParsedShotString } from './parsed-shot-string';
import { readShotRows, type ShotRow } from './read-shot-rows';
import { resolveUnit } from './velocity-unit';

/** A repeated header starts a string unless the numbering continues, as after a page break. */
function startsString(row: ShotRow, stringRows: ShotRow[], followsHeader: boolean): boolean {
  if (row.shotNumber === null) return followsHeader;
  if (followsHeader) return stringRows.at(-1)?.shotNumber !== row.shotNumber - 1;
  return row.shotNumber === stringRows[0]?.shotNumber;
}

function groupShotRows({ tables, delimiter }: TableFile): ShotRow[][] {
  const groups: ShotRow[][] = [];
  const groupsByName = new Map<string, ShotRow[]>();
  for (const table of tables) {
    let followsHeader = true;
    let stringName = '';
    for (const row of readShotRows(table, delimiter)) {
      // A spreadsheet often names a string on its first row only.
      stringName = row.stringName || stringName;
      let group = groupsByName.get(stringName);
      if (!group || startsString(row, group, followsHeader)) {
        group = [];
        groups.push(group);
        if (groups.length > MAX_STRINGS_PER_FILE) throw new ImportError('unreadableRow');
        groupsByName.set(stringName, group);
      }
      group.push(row);
      if (group.length > MAX_SHOTS_PER_STRING) throw new ImportError('tooManyShots');
      followsHeader = false;
    }
  }
  return groups;
}

/** Restores the firing order of a table that is sorted newest first or by velocity. */
function sortByShotNumber(rows: ShotRow[]): ShotRow[] {
  const shotNumbers = new Set(rows.map((row) => row.shotNumber));
  if (shotNumbers.has(null) || shotNumbers.size < rows.length) return rows;
  return [...rows].sort((first, second) => Number(first.shotNumber) - Number(second.shotNumber));
}

export function readTables(file: TableFile): ParsedShotString[] {
  return groupShotRows(file).map((rows) => ({
    velocityUnit: resolveUnit(rows.flatMap((row) => row.units)) ?? resolveUnit(file.describedUnits),
    shots: sortByShotNumber(rows).map((row) => row.shot),
  }));
}
