import uuid from 'react-native-uuid';
import { alea } from 'seedrandom';
import type { Gun } from '../../src/lib/model/gun';
import { isPlausibleVelocity } from '../../src/lib/model/limits';
import type { Log } from '../../src/lib/model/log';
import type { Projectile } from '../../src/lib/model/projectile';
import type { LogRecord } from '../../src/lib/model/record';
import type { Shot, ShotString } from '../../src/lib/model/shot-string';
import type { Sweep } from '../../src/lib/model/sweep';
import { getStepFields } from '../../src/lib/store/sweep-steps';

const FIRST_RECORD_TIME_MS = Date.UTC(2026, 10, 2, 10);
const RECORD_INTERVAL_MS = 80 * 60 * 1000;
/** Velocity lost by the first shot off the regulator, and the further loss with each later shot. */
const FIRST_DROP_MPS = 7;
const FURTHER_DROP_MPS = 4.5;

export interface Fill {
  meanMps: number;
  standardDeviationMps: number;
  plateauShotCount: number;
  dropOffShotCount?: number;
  /** The shot that the chronograph misreads, and that is therefore excluded. */
  misreadIndex?: number;
}

type GunFields = Pick<Gun, 'name' | 'calibreMm'> & Partial<Gun>;
type StringFields = { projectile: Projectile } & Partial<ShotString>;
type SweepFields = Pick<Sweep, 'projectile' | 'parameter'> & Partial<Sweep>;

/** Builds the same log, ids included, for the same seed and calls. */
export class LogBuilder {
  readonly log: Log = { guns: [], userProjectiles: [], sweeps: [], shotStrings: [] };
  private readonly drawUniform: () => number;
  private recordCount = 0;

  constructor(seed: string) {
    this.drawUniform = alea(seed);
  }

  addGun(fields: GunFields): Gun {
    const gun: Gun = {
      ...this.createRecord(),
      catalogueModelId: null,
      regulatorPressureBar: null,
      fillPressureBar: null,
      reservoirVolumeCm3: null,
      energyLimitJoules: null,
      notes: '',
      ...fields,
    };
    this.log.guns.push(gun);
    return gun;
  }

  addString(gun: Gun, fill: Fill, fields: StringFields): void {
    this.log.shotStrings.push({
      ...this.createRecord(),
      gunId: gun.id,
      hammerSetting: null,
      regulatorPressureBar: gun.regulatorPressureBar,
      startPressureBar: null,
      endPressureBar: null,
      label: null,
      isBest: false,
      sweepStep: null,
      status: 'finished',
      shots: this.createShots(fill),
      ...fields,
    });
  }

  addSweep(gun: Gun, steps: (Fill & { settingValue: number })[], fields: SweepFields): void {
    const isHammerSweep = fields.parameter === 'hammer';
    const sweep: Sweep = {
      ...this.createRecord(),
      gunId: gun.id,
      settingOrder: 'ascending',
      hammerSetting: null,
      regulatorPressureBar: isHammerSweep ? gun.regulatorPressureBar : null,
      shotsPerStep: 5,
      label: null,
      ...fields,
    };
    this.log.sweeps.push(sweep);

    for (const { settingValue, ...fill } of steps) {
      this.addString(gun, fill, getStepFields(sweep, settingValue));
    }
  }

  private createRecord(): LogRecord {
    const timeMs = FIRST_RECORD_TIME_MS + this.recordCount * RECORD_INTERVAL_MS;
    this.recordCount += 1;
    const random = Array.from({ length: 16 }, () => Math.floor(this.drawUniform() * 256));
    return { id: uuid.v4({ random }), createdAt: timeMs, updatedAt: timeMs, deletedAt: null };
  }

  private createShots(fill: Fill): Shot[] {
    const shotCount = fill.plateauShotCount + (fill.dropOffShotCount ?? 0);
    return Array.from({ length: shotCount }, (_, offset) => {
      const index = offset + 1;
      const velocityMps = Math.round(this.drawVelocityMps(fill, index) * 10) / 10;
      const excluded = !isPlausibleVelocity(velocityMps);
      return { index, velocityMps, source: 'device', excluded };
    });
  }

  private drawVelocityMps(fill: Fill, index: number): number {
    const velocityMps = fill.meanMps + fill.standardDeviationMps * this.drawStandardNormal();
    if (index === fill.misreadIndex) return velocityMps * 2;

    const dropOffOffset = index - fill.plateauShotCount - 1;
    if (dropOffOffset < 0) return velocityMps;
    return velocityMps - FIRST_DROP_MPS - FURTHER_DROP_MPS * dropOffOffset;
  }

  /** Box-Muller transform. */
  private drawStandardNormal(): number {
    const radius = Math.sqrt(-2 * Math.log(1 - this.drawUniform()));
    return radius * Math.cos(2 * Math.PI * this.drawUniform());
  }
}
