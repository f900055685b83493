import { buildShots, buildShotString } from '../../../test/builders';
import type { AnalysisScope } from '../analysis/shot-string-analysis';
import type { Shot } from '../model/shot-string';
import { calculateOverlayGeometry, OVERLAY_LABEL_DIAMETER } from './overlay-geometry';

const SIZE = { width: 300, height: 200 };

function calculateCurves(shotLists: Shot[][], scope: AnalysisScope = 'whole') {
  const shotStrings = shotLists.map((shots) => buildShotString({ shots }));
  return calculateOverlayGeometry(shotStrings, { scope, size: SIZE, velocityFactor: 1 }).curves;
}

test('omits excluded shots', () => {
  const [curve] = calculateCurves([buildShots([280, 100, 281], [2])]);

  expect(curve?.points.map(({ shot }) => shot.index)).toEqual([1, 3]);
});

test('plots only the plateau in the plateau scope', () => {
  const [curve] = calculateCurves([buildShots([250, 280, 281, 280, 279, 280, 250])], 'plateau');

  expect(curve?.points.map(({ shot }) => shot.index)).toEqual([2, 3, 4, 5, 6]);
});

test('keeps the series offset of a string that follows one without a plateau', () => {
  const curves = calculateCurves(
    [buildShots([280]), buildShots([280, 281, 280, 279, 280])],
    'plateau',
  );

  expect(curves.map(({ seriesOffset }) => seriesOffset)).toEqual([1]);
});

test('separates the labels of curves that end at the same point', () => {
  const [first, second] = calculateCurves([buildShots([280, 270]), buildShots([281, 270])]);

  expect(first!.labelCenter.y - second!.labelCenter.y).toBeGreaterThanOrEqual(
    OVERLAY_LABEL_DIAMETER,
  );
});

test('keeps the label of the longest curve inside the chart', () => {
  const [curve] = calculateCurves([buildShots(Array(1000).fill(280))]);

  expect(curve!.labelCenter.x + OVERLAY_LABEL_DIAMETER / 2).toBeLessThanOrEqual(SIZE.width);
});
