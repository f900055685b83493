/** One decoded chronograph message. */
export interface Reading {
  deviceId: string;
  /** The device's shot counter, or the driver's count where the protocol has none. */
  sequenceNumber: number;
  velocityMps: number;
  timestampMs: number;
}
