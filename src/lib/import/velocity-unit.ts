import { ImportError } from './import-error';
import type { VelocityUnit } from './parsed-shot-string';

const MPS = String.raw`mps|m ?[/_] ?s(?:ec|ek)?|m[ .·]?s(?:\^?-1|⁻¹)|met(?:re|er)s?(?: per |/)sec(?:ond)?`;
const FPS = String.raw`fps|f\.p\.s\.?|ft? ?[/_] ?s(?:ec)?|(?:feet|ft)(?: per |/)sec(?:ond)?`;
const UNSUPPORTED = String.raw`km ?/ ?h|kmh|kph|mph`;

const UNIT_PATTERN = new RegExp(`(^|[^a-z])(?:(${MPS})|(${FPS})|${UNSUPPORTED})(?![a-z])`, 'gi');

export type StatedUnit = VelocityUnit | 'unsupported';

export interface UnitExtraction {
  units: StatedUnit[];
  /** The text with a space in place of each unit. */
  remainder: string;
}

export function extractUnits(text: string): UnitExtraction {
  const units: StatedUnit[] = [];
  const remainder = text.replace(UNIT_PATTERN, (_, prefix: string, mps?: string, fps?: string) => {
    if (mps) units.push('mps');
    else units.push(fps ? 'fps' : 'unsupported');
    return `${prefix} `;
  });
  return { units, remainder };
}

/** Reads a cell that holds a unit and nothing else, such as `m/s` or `(FPS)`. */
export function parseUnitCell(cell: string): StatedUnit | null {
  const { units, remainder } = extractUnits(cell);
  return /^[\s()[\]]*$/.test(remainder) ? (units[0] ?? null) : null;
}

/** Reduces all the units that one string states to a single unit. */
export function resolveUnit(statedUnits: Iterable<StatedUnit>): VelocityUnit | null {
  const [unit = null, otherUnit] = new Set(statedUnits);
  if (otherUnit) throw new ImportError('mixedUnits');
  if (unit === 'unsupported') throw new ImportError('unsupportedUnit');
  return unit;
}
