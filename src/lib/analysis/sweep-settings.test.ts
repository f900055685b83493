import { convertFromUnit } from '../units/conversion';
import { isSameSetting, proposeNextSetting } from './sweep-settings';

describe('proposeNextSetting', () => {
  test.each([
    { name: 'repeats the last increment', settingValues: [1, 3, 3.5], expected: 4 },
    { name: 'continues downwards', settingValues: [8, 6], expected: 4 },
    { name: 'leaves no floating-point residue', settingValues: [0.1, 0.2], expected: 0.3 },
    { name: 'reaches zero without a sign', settingValues: [0.3, 0.2, 0.1 - 1e-16], expected: 0 },
    { name: 'skips the settings already used', settingValues: [3, 4, 1, 2], expected: 5 },
    { name: 'looks past a repeated setting', settingValues: [1, 2, 2], expected: 3 },
    { name: 'returns null after one step', settingValues: [1], expected: null },
    { name: 'returns null without a step', settingValues: [], expected: null },
  ])('$name', ({ settingValues, expected }) => {
    expect(proposeNextSetting(settingValues)).toBe(expected);
  });
});

describe('isSameSetting', () => {
  test('equates a proposed pressure with the same pressure typed in psi', () => {
    const proposedBar = proposeNextSetting([1500, 1600].map((psi) => convertFromUnit(psi, 'psi')));
    expect(isSameSetting(proposedBar!, convertFromUnit(1700, 'psi'))).toBe(true);
  });

  test('distinguishes settings a thousandth apart', () => {
    expect(isSameSetting(1, 1.001)).toBe(false);
  });
});
