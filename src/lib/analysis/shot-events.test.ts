import { buildShots, buildShotString } from '../../../test/builders';
import { findShotEvents } from './shot-events';

const PLATEAU_MPS = [280, 281, 279, 280, 281];

function findLastShotEvents(velocitiesMps: number[], limits = {}, excludedIndexes: number[] = []) {
  const shots = buildShots(velocitiesMps, excludedIndexes);
  return findShotEvents(
    buildShotString({ shots: shots.slice(0, -1) }),
    buildShotString({ shots }),
    {
      energyLimitJoules: null,
      shotsPerStep: null,
      ...limits,
    },
  );
}

test('reports the drop-off on the shot that confirms it', () => {
  expect(findLastShotEvents([...PLATEAU_MPS, 270, 262])).toEqual(['dropOff']);
});

test('reports the drop-off only once', () => {
  expect(findLastShotEvents([...PLATEAU_MPS, 270, 262, 255])).toEqual([]);
});

test('reports a step as complete on its last shot', () => {
  expect(findLastShotEvents(PLATEAU_MPS, { shotsPerStep: 5 })).toEqual(['stepComplete']);
});

test('does not complete a step with an excluded shot', () => {
  expect(findLastShotEvents(PLATEAU_MPS, { shotsPerStep: 5 }, [5])).toEqual(['excluded']);
});

test('reports a new shot over the energy limit', () => {
  expect(findLastShotEvents([270, 281], { energyLimitJoules: 46 })).toEqual(['overLimit']);
});

test('does not repeat an earlier shot over the energy limit', () => {
  expect(findLastShotEvents([281, 270], { energyLimitJoules: 46 })).toEqual([]);
});
