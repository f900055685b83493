import type { Locator, Page } from '@playwright/test';
import type { Gun } from '../../src/lib/model/gun';
import type { Log } from '../../src/lib/model/log';
import type { ShotString } from '../../src/lib/model/shot-string';
import { buildGun, buildShotString } from '../../test/builders';

/** A log of one gun and one string that is recording, which the Rack offers to resume. */
export function buildRecordingLog(
  shotString: Partial<ShotString> = {},
  gun: Partial<Gun> = {},
): Partial<Log> {
  return {
    guns: [buildGun({ name: 'FX Impact M3', ...gun })],
    shotStrings: [buildShotString({ status: 'recording', shots: [], ...shotString })],
  };
}

/** Finds a labelled figure by its whole text, such as "SD 1.58". */
export function getStatistic(page: Page, text: string): Locator {
  return page.getByLabel(text, { exact: true }).filter({ visible: true });
}

export function getShotRow(page: Page, index: number): Locator {
  return page.getByRole('button', { name: new RegExp(`^Shot\\s${index}\\s·`) });
}
