/**
 * Keeps an inclusive limit inclusive despite floating-point error. It is far above the error of
 * any calculation here and far below the resolution of a chronograph.
 */
export const ROUNDING_TOLERANCE = 1e-9;
