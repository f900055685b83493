import { calculateVelocityMps } from '../analysis/energy';
import { getShotRole, type ShotRole } from '../analysis/shot-role';
import { analyseShotString } from '../analysis/shot-string-analysis';
import type { Shot, ShotString } from '../model/shot-string';
import { createDotsPath, createLinePath } from './paths';
import { createPlot, createShotAxis, type Plot, type Point, type Size } from './plot';

export interface ShotPoint extends Point {
  shot: Shot;
  role: ShotRole;
}

export interface ShotChartGeometry {
  plot: Plot;
  points: ShotPoint[];
  dotDiameter: number;
  linePath: string;
  dotPaths: Record<ShotRole, string>;
  band: (Point & Size & { meanY: number }) | null;
  dropOff: { x: number; index: number } | null;
}

const DOT_DIAMETER_RANGE = { min: 2.5, max: 8 };

const LIVE_AXIS_INCREMENT = 10;

/** While recording, the axis grows in increments, so that most shots move no earlier point. */
function getAxisLength({ shots, status }: ShotString): number {
  if (status === 'finished') return shots.length;
  return Math.ceil(shots.length / LIVE_AXIS_INCREMENT) * LIVE_AXIS_INCREMENT;
}

export function calculateShotChartGeometry(
  shotString: ShotString,
  size: Size,
  velocityFactor: number,
): ShotChartGeometry {
  const { shots } = shotString;
  const { velocitiesMps, plateau } = analyseShotString(shotString);
  const fittedVelocitiesMps =
    velocitiesMps.length > 0 ? velocitiesMps : shots.map((shot) => shot.velocityMps);
  const plot = createPlot({
    size,
    velocityFactor,
    horizontalAxis: createShotAxis(getAxisLength(shotString), size.width),
    velocitiesMps: plateau
      ? [...fittedVelocitiesMps, plateau.band.lowerMps, plateau.band.upperMps]
      : fittedVelocitiesMps,
  });
  const points = shots.map((shot) => ({
    shot,
    role: getShotRole(shot, plateau),
    x: plot.getX(shot.index),
    y: plot.getY(shot.velocityMps),
  }));
  const createRolePath = (role: ShotRole): string =>
    createDotsPath(points.filter((point) => point.role === role));
  const shotSpacing = plot.getX(1) - plot.getX(0);
  return {
    plot,
    points,
    dotDiameter: Math.min(
      Math.max(shotSpacing * 0.8, DOT_DIAMETER_RANGE.min),
      DOT_DIAMETER_RANGE.max,
    ),
    linePath: createLinePath(points.filter((point) => point.role !== 'excluded')),
    dotPaths: {
      regular: createRolePath('regular'),
      droppedOff: createRolePath('droppedOff'),
      excluded: createRolePath('excluded'),
    },
    band: plateau && {
      x: plot.getX(plateau.firstIndex - 0.5),
      y: plot.getY(plateau.band.upperMps),
      width: (plateau.lastIndex - plateau.firstIndex + 1) * shotSpacing,
      height: plot.getY(plateau.band.lowerMps) - plot.getY(plateau.band.upperMps),
      meanY: plot.getY(plateau.meanMps),
    },
    dropOff: plateau?.dropOffIndex
      ? { x: plot.getX(plateau.dropOffIndex), index: plateau.dropOffIndex }
      : null,
  };
}

/** The height at which a projectile reaches the energy limit, or null when that is off the chart. */
export function findEnergyLimitY(
  plot: Plot,
  energyLimitJoules: number,
  weightGr: number,
): number | null {
  const velocityMps = calculateVelocityMps(energyLimitJoules, weightGr);
  return plot.isVelocityVisible(velocityMps) ? plot.getY(velocityMps) : null;
}
