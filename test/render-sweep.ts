import { fireEvent, screen } from '@testing-library/react-native';
import type { Gun } from '../src/lib/model/gun';
import type { ShotString } from '../src/lib/model/shot-string';
import type { Sweep } from '../src/lib/model/sweep';
import { selectSweep, selectSweepSteps } from '../src/lib/store/log-selectors';
import { buildGun, buildSweep, buildSweepSteps } from './builders';
import { renderApp } from './render-app';

interface SweepOptions {
  /** One three-shot step for each mean, at the settings 1, 2, 3 and so on. */
  meansMps?: number[];
  gun?: Partial<Gun>;
  sweep?: Partial<Sweep>;
  /** Overrides by the step's index. */
  steps?: Record<number, Partial<ShotString>>;
  otherShotStrings?: ShotString[];
}

export const KNEE_MEANS_MPS = [250, 265, 275, 278, 279];

export function fillField(label: string, text: string): void {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

/** Opens a hammer sweep from Gun detail. */
export async function renderSweep({
  meansMps = KNEE_MEANS_MPS,
  otherShotStrings = [],
  ...overrides
}: SweepOptions = {}) {
  const sweep = buildSweep(overrides.sweep);
  const steps = buildSweepSteps(sweep, meansMps).map((step, index) => ({
    ...step,
    ...overrides.steps?.[index],
  }));
  const app = await renderApp({
    log: {
      guns: [buildGun(overrides.gun)],
      sweeps: [sweep],
      shotStrings: [...steps, ...otherShotStrings],
    },
  });
  await app.press(/^Test rifle/);
  await app.press(/^Hammer sweep/);
  return {
    ...app,
    getSweep: () => selectSweep(app.store.getState(), sweep.id),
    getSteps: () => selectSweepSteps(app.store.getState(), sweep.id),
  };
}

/** Opens Live sweep with the last step recording. */
export function renderLiveSweep({ meansMps = [250, 265], steps, ...options }: SweepOptions = {}) {
  const lastIndex = meansMps.length - 1;
  const lastStep = { ...steps?.[lastIndex], status: 'recording' } as const;
  return renderSweep({ ...options, meansMps, steps: { ...steps, [lastIndex]: lastStep } });
}
