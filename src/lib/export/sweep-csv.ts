import type { AnalysedStep, SweepAnalysis } from '../analysis/sweep-analysis';
import type { TextFile } from '../dependencies';
import type { Gun } from '../model/gun';
import type { Units } from '../model/settings';
import { createQuantityColumn, createSetupColumns, createShotColumns } from './csv-columns';
import { createCsvFile, formatFlagCell, type CsvRow } from './csv-file';
import { createFileName } from './file-name';

function createStepColumns(step: AnalysedStep, analysis: SweepAnalysis, units: Units): CsvRow {
  const { sweep, knee } = analysis;
  const { shotCount, meanMps, standardDeviationMps, extremeSpreadMps } = step.statistics;
  return {
    step: step.stepNumber,
    ...(sweep.parameter === 'hammer'
      ? { setting: step.settingValue }
      : createQuantityColumn('setting', step.settingValue, units.pressure)),
    step_count: shotCount,
    ...createQuantityColumn('step_mean', meanMps, units.velocity),
    ...createQuantityColumn('step_sd', standardDeviationMps, units.velocity),
    ...createQuantityColumn('step_es', extremeSpreadMps, units.velocity),
    knee: formatFlagCell(knee.status === 'found' && knee.stepNumber === step.stepNumber),
  };
}

/** Writes one row for each shot, in setting order, beside the statistics of its step. */
export function createSweepCsv(analysis: SweepAnalysis, gun: Gun, units: Units): TextFile {
  const rows = analysis.steps.flatMap((step) => {
    const stepColumns = createStepColumns(step, analysis, units);
    return [step.shotString, ...step.duplicateShotStrings].flatMap((shotString) => {
      const setupColumns = createSetupColumns(shotString, gun, units);
      return shotString.shots.map((shot) => ({
        ...stepColumns,
        ...createShotColumns(shot, shotString.projectile, units),
        ...setupColumns,
      }));
    });
  });
  const { label, createdAt } = analysis.sweep;
  return createCsvFile(createFileName(label ?? gun.name, createdAt, 'sweep.csv'), rows);
}
