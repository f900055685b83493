import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import {
  buildGun,
  buildShots,
  buildShotString,
  buildSweep,
  buildSweepSteps,
  buildUserProjectile,
  TEST_TIME_MS,
} from '../../../test/builders';
import type { Log } from '../model/log';
import { createLogFile } from './create-log-file';
import { MAX_LOG_FILE_BYTES } from './log-file-format';
import { parseLogFile } from './parse-log-file';

const VERSION_1_TEXT = readFileSync(
  path.join(__dirname, '../../../test/fixtures/log-file-v1.json'),
  'utf8',
);

function buildLog(overrides: Partial<Log> = {}): Log {
  return { guns: [buildGun()], userProjectiles: [], sweeps: [], shotStrings: [], ...overrides };
}

function buildLargeLog(shotStringCount: number): Log {
  const shots = buildShots(Array.from({ length: 40 }, (_, offset) => 280 + offset / 7));
  const shotStrings = Array.from({ length: shotStringCount }, () => buildShotString({ shots }));
  return buildLog({ shotStrings });
}

async function serialiseLog(log: Log): Promise<string> {
  return (await createLogFile(log, TEST_TIME_MS)).content;
}

describe('log file', () => {
  test('round-trips every kind of record', async () => {
    const sweep = buildSweep({ label: '"Kevät"\n🎯' });
    const log = buildLog({
      userProjectiles: [buildUserProjectile({ deletedAt: TEST_TIME_MS })],
      sweeps: [sweep],
      shotStrings: buildSweepSteps(sweep, [250, 265]),
    });
    expect(await parseLogFile(await serialiseLog(log))).toEqual({ status: 'parsed', log });
  });

  test('round-trips 1,000 strings', async () => {
    const log = buildLargeLog(1000);
    expect(await parseLogFile(await serialiseLog(log))).toEqual({ status: 'parsed', log });
  });

  test('round-trips an empty log', async () => {
    const log = buildLog({ guns: [] });
    expect(await parseLogFile(await serialiseLog(log))).toEqual({ status: 'parsed', log });
  });

  test('omits Bluetooth device ids', async () => {
    const shots = buildShots([280]).map((shot) => ({ ...shot, deviceId: 'AA:BB:CC' }));
    const log = buildLog({ shotStrings: [buildShotString({ shots })] });
    expect(await serialiseLog(log)).not.toContain('AA:BB:CC');
  });

  test('reports progress after each batch of an export', async () => {
    const onProgress = jest.fn();
    await createLogFile(buildLargeLog(49), TEST_TIME_MS, onProgress);
    expect(onProgress.mock.calls).toEqual([[0.02], [0.52], [1]]);
  });

  test('reports progress after each batch of an import', async () => {
    const onProgress = jest.fn();
    await parseLogFile(await serialiseLog(buildLargeLog(49)), onProgress);
    expect(onProgress.mock.calls).toEqual([[0.02], [0.52], [1]]);
  });

  test('lets a timer run before an import ends', async () => {
    const onTimeout = jest.fn();
    setTimeout(onTimeout, 0);
    await parseLogFile(VERSION_1_TEXT);
    expect(onTimeout).toHaveBeenCalled();
  });

  test.each([
    ['as written', VERSION_1_TEXT],
    ['with a byte order mark', `\ufeff${VERSION_1_TEXT}`],
  ])('reads a version 1 file %s', async (_, text) => {
    const { format, version, exportedAt, ...log } = JSON.parse(VERSION_1_TEXT);
    expect(await parseLogFile(text)).toMatchObject({ status: 'parsed', log });
  });

  test.each([
    ['notLogFile', 'a CSV file', 'shot,velocity_mps\n1,280'],
    ['notLogFile', 'a ballistics file', '{"format":"kneepoint-ballistics","version":1}'],
    ['newerVersion', 'an unknown layout', '{"format":"kneepoint-log","version":2,"records":{}}'],
    ['damaged', 'a truncated file', VERSION_1_TEXT.slice(0, -40)],
    ['damaged', 'a missing collection', VERSION_1_TEXT.replace('"sweeps"', '"swoops"')],
    ['fileTooLarge', 'an oversized file', VERSION_1_TEXT.padEnd(MAX_LOG_FILE_BYTES + 1)],
  ])('returns %s for %s', async (errorCode, _, text) => {
    expect(await parseLogFile(text)).toEqual({ status: 'rejected', errorCode });
  });

  test.each<[string, Partial<Log>]>([
    ['a negative velocity', { shotStrings: [buildShotString({ shots: buildShots([-1]) })] }],
    ['a duplicate id', { guns: [buildGun(), buildGun()] }],
    ['a string without its gun', { shotStrings: [buildShotString({ gunId: randomUUID() })] }],
    ['a sweep without its gun', { sweeps: [buildSweep({ gunId: randomUUID() })] }],
    ['a step without its sweep', { shotStrings: buildSweepSteps(buildSweep(), [250]) }],
    [
      'shot indexes out of order',
      { shotStrings: [buildShotString({ shots: buildShots([280, 281]).reverse() })] },
    ],
  ])('rejects the whole file as damaged for %s', async (_, overrides) => {
    const text = await serialiseLog(buildLog(overrides));
    expect(await parseLogFile(text)).toEqual({ status: 'rejected', errorCode: 'damaged' });
  });
});
