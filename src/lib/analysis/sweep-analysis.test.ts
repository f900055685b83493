import { buildGun, buildShots, buildSweep, buildSweepSteps } from '../../../test/builders';
import type { Gun } from '../model/gun';
import type { ShotString } from '../model/shot-string';
import type { Sweep } from '../model/sweep';
import { calculateEnergyJoules } from './energy';
import { analyseSweep } from './sweep-analysis';

/** The knee is step 4, and step 5 has the only cost row. */
const MEANS_MPS = [250, 265, 275, 278, 279];

interface Scenario {
  sweep?: Partial<Sweep>;
  gun?: Partial<Gun>;
  /** Keyed by step number. */
  steps?: Record<number, Partial<ShotString>>;
}

function analyseScenario(scenario: Scenario = {}) {
  const sweep = buildSweep(scenario.sweep);
  const steps = buildSweepSteps(sweep, MEANS_MPS).map((step, offset) => ({
    ...step,
    ...scenario.steps?.[offset + 1],
  }));
  return analyseSweep(sweep, steps.reverse(), buildGun(scenario.gun));
}

function buildFill(velocityMps: number, usableShotCount: number, tailMps: number[]) {
  return { shots: buildShots([...Array(usableShotCount).fill(velocityMps), ...tailMps]) };
}

describe('analyseSweep', () => {
  test('lists the steps in setting order with their gains', () => {
    expect(analyseScenario().steps.map((step) => [step.stepNumber, step.gainMpsPerUnit])).toEqual([
      [1, null],
      [2, 15],
      [3, 10],
      [4, 3],
      [5, 1],
    ]);
  });

  test('lists a step with no included shot but does not number it', () => {
    const { steps } = analyseScenario({ steps: { 2: { shots: buildShots([20], [1]) } } });
    expect(steps.map((step) => step.stepNumber)).toEqual([1, null, 2, 3, 4]);
  });

  test('pools the strings of a repeated setting into one step', () => {
    const sweep = buildSweep();
    const [earlier] = buildSweepSteps(sweep, [250]);
    const later = { ...buildSweepSteps(sweep, [254])[0]!, createdAt: earlier!.createdAt + 1 };
    expect(analyseSweep(sweep, [later, earlier!], buildGun()).steps).toMatchObject([
      {
        shotString: earlier,
        duplicateShotStrings: [later],
        statistics: { shotCount: 6, meanMps: 252 },
      },
    ]);
  });

  test('has neither a band nor cost rows without a knee', () => {
    expect(analyseScenario({ steps: { 5: { shots: buildShots([295]) } } })).toMatchObject({
      knee: { status: 'stillRising' },
      band: null,
      costRows: [],
    });
  });

  test('places the band below the highest step mean', () => {
    expect(analyseScenario().band?.upperMps).toBeCloseTo(279 * 0.97);
  });

  test('compares each step after the knee with the step before it', () => {
    expect(analyseScenario().costRows).toMatchObject([
      {
        stepNumber: 5,
        velocityGainMps: 1,
        energyGainJoules: calculateEnergyJoules(279, 18.13) - calculateEnergyJoules(278, 18.13),
      },
    ]);
  });

  test('counts the shots lost when both strings have dropped off', () => {
    const steps = { 4: buildFill(279, 40, [265, 260]), 5: buildFill(280, 34, [265, 260]) };
    expect(analyseScenario({ steps }).costRows[0]?.shotsLost).toBe(6);
  });

  test('omits the shots lost when one plateau has no drop-off', () => {
    const steps = { 4: buildFill(279, 40, [265, 260]), 5: buildFill(279, 5, []) };
    expect(analyseScenario({ steps }).costRows[0]?.shotsLost).toBeNull();
  });

  describe('with step pressures', () => {
    const steps = {
      4: { startPressureBar: 250, endPressureBar: 244 },
      5: { startPressureBar: 244, endPressureBar: 235 },
    };
    const gun = { fillPressureBar: 250, regulatorPressureBar: 130 };

    test('estimates the shots per fill and the shots lost', () => {
      expect(analyseScenario({ gun, steps }).costRows).toMatchObject([
        { estimatedShotsPerFill: 40, estimatedShotsLost: 20 },
      ]);
    });

    test('prefers the regulator pressure of the sweep to that of the gun', () => {
      const { costRows } = analyseScenario({ gun, steps, sweep: { regulatorPressureBar: 100 } });
      expect(costRows[0]?.estimatedShotsPerFill).toBe(50);
    });

    test('prefers the regulator pressure of the step to that of the sweep', () => {
      const { costRows } = analyseScenario({
        gun,
        steps: { 5: { ...steps[5], regulatorPressureBar: 160 } },
        sweep: { regulatorPressureBar: 100 },
      });
      expect(costRows[0]?.estimatedShotsPerFill).toBe(30);
    });

    test('takes the regulator pressure from the setting in a regulator sweep', () => {
      const { costRows } = analyseScenario({ gun, steps, sweep: { parameter: 'regulator' } });
      expect(costRows[0]?.estimatedShotsPerFill).toBeCloseTo((250 - 5) / 3);
    });

    test.each([null, 130])('gives no estimate for a fill pressure of %s', (fillPressureBar) => {
      const { costRows } = analyseScenario({ gun: { ...gun, fillPressureBar }, steps });
      expect(costRows[0]?.estimatedShotsPerFill).toBeNull();
    });
  });
});
