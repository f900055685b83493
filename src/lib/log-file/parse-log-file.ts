import { z } from 'zod';
import { gunSchema } from '../model/gun';
import type { Log } from '../model/log';
import { userProjectileSchema } from '../model/projectile';
import { shotStringSchema } from '../model/shot-string';
import { sweepSchema } from '../model/sweep';
import { createBatchMapper, type ProgressListener } from './batch-mapper';
import { isLogConsistent } from './log-consistency';
import { LOG_FILE_FORMAT, LOG_FILE_VERSION, MAX_LOG_FILE_BYTES } from './log-file-format';

export type LogFileErrorCode = 'fileTooLarge' | 'notLogFile' | 'newerVersion' | 'damaged';

export type ParseLogFileResult =
  { status: 'parsed'; log: Log } | { status: 'rejected'; errorCode: LogFileErrorCode };

const headerSchema = z.object({ format: z.literal(LOG_FILE_FORMAT), version: z.int().min(1) });

/** The records are validated afterwards, in batches. */
const collectionsSchema = z.object({
  guns: z.array(z.unknown()),
  userProjectiles: z.array(z.unknown()),
  sweeps: z.array(z.unknown()),
  shotStrings: z.array(z.unknown()),
});

function rejectFile(errorCode: LogFileErrorCode): ParseLogFileResult {
  return { status: 'rejected', errorCode };
}

async function parseRecords(json: unknown, onProgress?: ProgressListener): Promise<Log> {
  const collections = collectionsSchema.parse(json);
  const mapInBatches = createBatchMapper(Object.values(collections), onProgress);
  return {
    guns: await mapInBatches(collections.guns, gunSchema.parse),
    userProjectiles: await mapInBatches(collections.userProjectiles, userProjectileSchema.parse),
    sweeps: await mapInBatches(collections.sweeps, sweepSchema.parse),
    shotStrings: await mapInBatches(collections.shotStrings, shotStringSchema.parse),
  };
}

/** Returns every record or none: one fault rejects the whole file. */
export async function parseLogFile(
  text: string,
  onProgress?: ProgressListener,
): Promise<ParseLogFileResult> {
  if (text.length > MAX_LOG_FILE_BYTES) return rejectFile('fileTooLarge');
  // Searching the text, not the parsed JSON, tells a truncated log file from a foreign file.
  if (!text.includes(`"${LOG_FILE_FORMAT}"`)) return rejectFile('notLogFile');
  try {
    // trim() also removes a byte order mark.
    const json: unknown = JSON.parse(text.trim());
    if (headerSchema.parse(json).version > LOG_FILE_VERSION) return rejectFile('newerVersion');
    const log = await parseRecords(json, onProgress);
    return isLogConsistent(log) ? { status: 'parsed', log } : rejectFile('damaged');
  } catch (error) {
    if (error instanceof SyntaxError || error instanceof z.ZodError) return rejectFile('damaged');
    throw error;
  }
}
