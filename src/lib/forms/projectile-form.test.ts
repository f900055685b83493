import { buildProjectile } from '../../../test/builders';
import { createTestLocalization } from '../../../test/create-test-localization';
import {
  createProjectileFormSchema,
  getProjectileFormValues,
  type ProjectileFormValues,
} from './projectile-form';

const localization = createTestLocalization();

function parseEdits(edits: Partial<ProjectileFormValues>) {
  const projectile = buildProjectile({ weightGr: 18.13 });
  return createProjectileFormSchema(localization, projectile).safeParse({
    ...getProjectileFormValues(localization, projectile),
    ...edits,
  });
}

test('keeps the stored weight when its rounded text in grams is not edited', () => {
  expect(parseEdits({}).data?.weightGr).toBe(18.13);
});

test('converts a weight in grams to grains', () => {
  expect(parseEdits({ weight: '2' }).data?.weightGr).toBeCloseTo(30.8647, 4);
});

test('stores no drag model without a BC', () => {
  expect(parseEdits({ dragModel: 'GA' }).data?.ballisticCoefficient).toBeNull();
});

test.each([
  [{ name: ' ' }, 'Fill this in.'],
  [{ weight: '13' }, 'Enter a value from 0.065 to 12.959\u00A0g.'],
  [{ calibre: '.22' }, 'Enter a value from 4 to 9\u00A0mm.'],
  [{ ballisticCoefficient: '0' }, 'Enter a value from 0.001 to 1.500.'],
])('rejects %j', (edits, expectedMessage) => {
  expect(parseEdits(edits).error?.issues[0]?.message).toBe(expectedMessage);
});
