export const MILLIMETRES_PER_INCH = 25.4;

export interface NominalCalibre {
  calibreMm: number;
  inchName: string;
}

export const NOMINAL_CALIBRES: readonly NominalCalibre[] = [
  { calibreMm: 4.5, inchName: '.177' },
  { calibreMm: 5.05, inchName: '.20' },
  { calibreMm: 5.5, inchName: '.22' },
  { calibreMm: 6.35, inchName: '.25' },
  { calibreMm: 7.62, inchName: '.30' },
  { calibreMm: 9, inchName: '.357' },
];

/** Head sizes (5.52) and slug diameters (5.54) lie this close to their nominal calibre. */
const HEAD_SIZE_TOLERANCE_MM = 0.12;

export function findNominalCalibre(calibreMm: number): NominalCalibre | undefined {
  return NOMINAL_CALIBRES.find(
    (nominal) => Math.abs(nominal.calibreMm - calibreMm) <= HEAD_SIZE_TOLERANCE_MM,
  );
}

export function isSameCalibre(firstMm: number, secondMm: number): boolean {
  const getNominalMm = (calibreMm: number): number =>
    findNominalCalibre(calibreMm)?.calibreMm ?? calibreMm;
  return getNominalMm(firstMm) === getNominalMm(secondMm);
}
