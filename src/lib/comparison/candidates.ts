import { group, sort } from 'd3-array';
import { rankShotStrings } from '../analysis/ranking';
import { normaliseText } from '../catalogue/search-query';
import { describeProjectile, describeTune } from '../i18n/descriptions';
import type { Localization } from '../i18n/localization';
import type { Gun } from '../model/gun';
import type { ShotString } from '../model/shot-string';
import { isListedAsString } from '../store/sweep-steps';

/** A string that the Compare picker offers. */
export interface Candidate {
  gun: Gun;
  shotString: ShotString;
  /** True if the string was in the comparison when the picker opened. */
  isCompared: boolean;
  searchText: string;
}

interface CandidateOptions {
  guns: readonly Gun[];
  shotStrings: readonly ShotString[];
  comparedShotStrings: readonly ShotString[];
}

/**
 * Lists the compared strings, then the others by gun, starting with the first compared string's
 * gun. A gun's strings come best first, followed by its sweep steps.
 */
export function listCandidates(
  localization: Localization,
  { guns, shotStrings, comparedShotStrings }: CandidateOptions,
): Candidate[] {
  const otherShotStringsByGunId = group(
    shotStrings.filter((shotString) => !comparedShotStrings.includes(shotString)),
    ({ gunId }) => gunId,
  );
  const createCandidate = (gun: Gun, shotString: ShotString): Candidate => ({
    gun,
    shotString,
    isCompared: comparedShotStrings.includes(shotString),
    searchText: createSearchText(localization, gun, shotString),
  });
  const compared = comparedShotStrings.flatMap((shotString) => {
    const gun = guns.find(({ id }) => id === shotString.gunId);
    return gun ? createCandidate(gun, shotString) : [];
  });
  const others = sort(guns, (gun) => gun !== compared[0]?.gun).flatMap((gun) => {
    const ranked = rankShotStrings(otherShotStringsByGunId.get(gun.id) ?? []);
    return sort(ranked, (shotString) => !isListedAsString(shotString)).map((shotString) =>
      createCandidate(gun, shotString),
    );
  });
  return [...compared, ...others];
}

/** Keeps the candidates that contain every word of `query`, ignoring case and accents. */
export function filterCandidates(candidates: readonly Candidate[], query: string): Candidate[] {
  const words = normaliseText(query).split(/\s+/);
  return candidates.filter(({ searchText }) => words.every((word) => searchText.includes(word)));
}

function createSearchText(localization: Localization, gun: Gun, shotString: ShotString): string {
  return normaliseText(
    [
      gun.name,
      shotString.label,
      describeTune(localization, shotString),
      describeProjectile(localization, shotString.projectile),
    ].join(' '),
  );
}
