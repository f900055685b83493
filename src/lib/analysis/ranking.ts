import { ascending, greatest } from 'd3-array';
import type { LogRecord } from '../model/record';
import type { ShotString } from '../model/shot-string';
import type { Sweep } from '../model/sweep';
import type { Knee } from './knee';
import { getShotStringStatistics } from './shot-string-analysis';

const MIN_BEST_TUNE_SHOT_COUNT = 10;

/** Orders one gun's strings: the marked one, then lowest SD with n ≥ 10, then newest. */
export function rankShotStrings(shotStrings: readonly ShotString[]): ShotString[] {
  const marked = findMarkedShotString(shotStrings);
  const others = shotStrings
    .filter((shotString) => shotString !== marked)
    .map((shotString) => ({ shotString, score: getCandidateScore(shotString) ?? Infinity }))
    .sort((a, b) => ascending(a.score, b.score) || compareNewestFirst(a.shotString, b.shotString))
    .map(({ shotString }) => shotString);
  return marked ? [marked, ...others] : others;
}

/** Returns null when no finished string is marked or has ten included shots. */
export function findBestShotString(shotStrings: readonly ShotString[]): ShotString | null {
  return (
    findMarkedShotString(shotStrings) ??
    rankShotStrings(shotStrings).find((shotString) => getCandidateScore(shotString) !== null) ??
    null
  );
}

/** Orders analysed sweeps: those with a knee, then newest. */
export function rankSweeps<Analysis extends { sweep: Sweep; knee: Knee }>(
  analyses: readonly Analysis[],
): Analysis[] {
  return [...analyses].sort(
    (a, b) =>
      Number(b.knee.status === 'found') - Number(a.knee.status === 'found') ||
      compareNewestFirst(a.sweep, b.sweep),
  );
}

/** A merge of two logs can leave several strings marked; the latest edit is the user's intent. */
function findMarkedShotString(shotStrings: readonly ShotString[]): ShotString | undefined {
  return greatest(
    shotStrings.filter(({ isBest, status }) => isBest && status === 'finished'),
    (shotString) => shotString.updatedAt,
  );
}

/** The SD of a string that qualifies as the default best tune, otherwise null. */
function getCandidateScore(shotString: ShotString): number | null {
  const { shotCount, standardDeviationMps } = getShotStringStatistics(shotString);
  const isCandidate = shotString.status === 'finished' && shotCount >= MIN_BEST_TUNE_SHOT_COUNT;
  return isCandidate ? standardDeviationMps : null;
}

function compareNewestFirst(a: LogRecord, b: LogRecord): number {
  return b.createdAt - a.createdAt || ascending(a.id, b.id);
}
