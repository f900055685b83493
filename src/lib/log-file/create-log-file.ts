import type { TextFile } from '../dependencies';
import { createFileName } from '../export/file-name';
import type { Log } from '../model/log';
import type { ShotString } from '../model/shot-string';
import { createBatchMapper, type ProgressListener } from './batch-mapper';
import { LOG_FILE_FORMAT, LOG_FILE_VERSION } from './log-file-format';

/** A Bluetooth device id identifies the owner's hardware, and means nothing to another phone. */
function serialiseShotString(shotString: ShotString): string {
  const shots = shotString.shots.map(({ deviceId, ...shot }) => shot);
  return JSON.stringify({ ...shotString, shots });
}

/** Writes one record a line. */
export async function createLogFile(
  log: Log,
  exportedAtMs: number,
  onProgress?: ProgressListener,
): Promise<TextFile> {
  const mapInBatches = createBatchMapper(Object.values(log), onProgress);
  const linesByCollection: Record<keyof Log, string[]> = {
    guns: await mapInBatches(log.guns, JSON.stringify),
    userProjectiles: await mapInBatches(log.userProjectiles, JSON.stringify),
    sweeps: await mapInBatches(log.sweeps, JSON.stringify),
    shotStrings: await mapInBatches(log.shotStrings, serialiseShotString),
  };
  const members = [
    `"format":"${LOG_FILE_FORMAT}"`,
    `"version":${LOG_FILE_VERSION}`,
    `"exportedAt":${exportedAtMs}`,
    ...Object.entries(linesByCollection).map(
      ([name, lines]) => `"${name}":[\n${lines.join(',\n')}\n]`,
    ),
  ];
  return {
    name: createFileName('Kneepoint', exportedAtMs, 'log.json'),
    mimeType: 'application/json',
    content: `{${members.join(',\n')}}\n`,
  };
}
