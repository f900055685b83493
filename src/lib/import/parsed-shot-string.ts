import type { Units } from '../model/settings';

export type VelocityUnit = Units['velocity'];

export interface ParsedShot {
  /** In the unit of its string. */
  velocity: number;
  excluded: boolean;
}

export interface ParsedShotString {
  /** Null when the text states no unit. */
  velocityUnit: VelocityUnit | null;
  shots: ParsedShot[];
}
