/** Velocities in m/s, in firing order. All but `measuredString` are synthetic. */
export const SCRIPTS = {
  /** Thirty shots on the regulator, then the drop-off. */
  regulatedFill: [
    279.4, 280.6, 280.1, 281.0, 279.8, 280.3, 279.1, 280.8, 280.2, 279.6, 281.3, 280.0, 279.9,
    280.5, 278.9, 280.4, 280.9, 279.7, 280.2, 281.1, 279.5, 280.0, 280.7, 279.3, 280.1, 279.8,
    280.6, 279.2, 279.9, 278.6, 274.8, 271.9, 268.3, 264.1, 259.6, 254.2,
  ],
  /** The velocity rises as the pressure falls, peaks, and declines. */
  unregulatedCurve: [
    248.2, 250.9, 252.6, 255.4, 257.1, 259.8, 261.2, 263.5, 264.4, 266.3, 267.0, 268.4, 268.7,
    269.6, 269.2, 269.9, 269.1, 268.8, 267.6, 267.1, 265.3, 264.2, 262.0, 260.3, 257.5, 255.1,
    251.8, 248.6, 244.7, 240.9,
  ],
  /** Shot 6 is outside the plausible range; shot 10 is plausible but far from the rest. */
  misread: [280.2, 279.6, 280.9, 280.1, 279.4, 612.7, 280.5, 279.8, 280.3, 141.3, 280.0, 279.7],
  /**
   * Measured by td0g with the Ballistic Chronograph MK2:
   * https://github.com/td0g/ballistic_chronograph_mk2/blob/70717c72edc8fd524083f472f086fce79be16906/2020-04-19%20MK2%20Testing.csv
   */
  measuredString: [
    153.05, 153.2, 152.51, 157.88, 153.33, 156.12, 155.27, 149.66, 153.66, 155.87, 156.15,
  ],
} as const satisfies Record<string, readonly number[]>;

/** Five shots per hammer setting, with means of 250, 265, 275, 278, 279 and 279.4 m/s. */
export const SWEEP_STEPS_MPS: readonly (readonly number[])[] = [
  [248.1, 251.6, 250.4, 248.8, 251.1],
  [263.7, 266.2, 265.3, 264.1, 265.7],
  [274.2, 275.9, 275.1, 274.4, 275.4],
  [277.6, 278.5, 278.1, 277.7, 278.1],
  [278.2, 279.7, 279.3, 278.5, 279.3],
  [278.3, 280.4, 279.8, 278.7, 279.8],
];
