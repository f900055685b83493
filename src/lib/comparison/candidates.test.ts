import { buildGun, buildShotString, buildSweep, buildSweepSteps } from '../../../test/builders';
import { createTestLocalization } from '../../../test/create-test-localization';
import type { ShotString } from '../model/shot-string';
import { filterCandidates, listCandidates } from './candidates';

const localization = createTestLocalization();
const secondGun = buildGun({ id: 'second-gun', name: 'Anschütz 9015' });

function findShotStrings(
  shotStrings: ShotString[],
  { comparedShotStrings = [] as ShotString[], query = '' } = {},
) {
  const guns = [buildGun(), secondGun];
  const candidates = listCandidates(localization, { guns, shotStrings, comparedShotStrings });
  return filterCandidates(candidates, query).map(({ shotString }) => shotString);
}

test('lists a compared string, then the rest of its gun, then other guns', () => {
  const ofFirstGun = buildShotString();
  const ofSecondGun = buildShotString({ gunId: secondGun.id });
  const compared = buildShotString({ gunId: secondGun.id });

  expect(
    findShotStrings([ofFirstGun, ofSecondGun, compared], { comparedShotStrings: [compared] }),
  ).toEqual([compared, ofSecondGun, ofFirstGun]);
});

test('lists sweep steps after the strings of their gun', () => {
  const steps = buildSweepSteps(buildSweep(), [250]);
  const olderString = buildShotString({ createdAt: 0 });

  expect(findShotStrings([...steps, olderString])).toEqual([olderString, ...steps]);
});

test('matches words of the gun and the setting in any order, without accents', () => {
  const expected = buildShotString({ gunId: secondGun.id, hammerSetting: '3.5' });
  const others = [
    buildShotString({ hammerSetting: '3.5' }),
    buildShotString({ gunId: secondGun.id }),
  ];

  expect(findShotStrings([...others, expected], { query: '3,5 anschutz' })).toEqual([expected]);
});
