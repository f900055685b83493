import Papa from 'papaparse';
import { buildGun, buildSweep, buildSweepSteps } from '../../../test/builders';
import { analyseSweep } from '../analysis/sweep-analysis';
import { parseShotFile } from '../import/parse-shot-file';
import { UNIT_PRESETS, type Units } from '../model/settings';
import type { Sweep } from '../model/sweep';
import { createSweepCsv } from './sweep-csv';

const MEANS_MPS = [250, 265, 275, 278, 279];

function exportCsv(overrides: Partial<Sweep> = {}, units: Units = UNIT_PRESETS.metric) {
  const sweep = buildSweep(overrides);
  const analysis = analyseSweep(sweep, buildSweepSteps(sweep, MEANS_MPS), buildGun());
  return createSweepCsv(analysis, buildGun(), units).content;
}

function parseRows(content: string) {
  return Papa.parse<Record<string, string>>(content, { header: true, skipEmptyLines: true }).data;
}

describe('createSweepCsv', () => {
  test("writes each shot beside its step's statistics", () => {
    expect(parseRows(exportCsv())[3]).toMatchObject({
      step: '2',
      setting: '2',
      step_count: '3',
      step_mean_mps: '265.00',
      step_sd_mps: '0.50',
      step_es_mps: '1.00',
      shot: '1',
      velocity_mps: '264.50',
    });
  });

  test('flags only the shots of the knee step', () => {
    const kneeRows = parseRows(exportCsv()).filter(({ knee }) => knee === 'yes');
    expect(kneeRows.map(({ step }) => step)).toEqual(['4', '4', '4']);
  });

  test("writes a regulator setting in the user's pressure unit", () => {
    const [row] = parseRows(exportCsv({ parameter: 'regulator' }, UNIT_PRESETS.us));
    expect(row?.setting_psi).toBe('14.5038');
  });

  test('imports as one string for each step', () => {
    expect(parseShotFile(exportCsv())).toMatchObject({
      shotStrings: MEANS_MPS.map((meanMps) => ({
        velocityUnit: 'mps',
        shots: [meanMps - 0.5, meanMps, meanMps + 0.5].map((velocity) => ({ velocity })),
      })),
    });
  });
});
