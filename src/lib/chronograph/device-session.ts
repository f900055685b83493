import type { DeviceShot } from './drivers/driver';

/** One connection attempt and, if it succeeds, the connection. */
export interface DeviceSession {
  deviceId: string;
  /** Aborted when the session ends, for any reason. */
  signal: AbortSignal;
  reportShot(shot: DeviceShot): void;
  reportBatteryLevel(batteryPercent: number): void;
  /** Ends the session. Calls after the first have no effect. */
  fail(error: unknown): void;
}
