import type { TextFile } from '../dependencies';
import type { Gun } from '../model/gun';
import type { ShotString } from '../model/shot-string';
import type { BallisticsData } from './ballistics-data';
import { createFileName } from './file-name';

const FORMAT = 'kneepoint-ballistics';
const VERSION = 1;

export function createBallisticsFile(
  data: BallisticsData,
  shotString: ShotString,
  gun: Gun,
): TextFile {
  const { label, createdAt } = shotString;
  const content = {
    format: FORMAT,
    version: VERSION,
    gun: gun.name,
    label,
    recordedAt: new Date(createdAt).toISOString(),
    ...data,
  };
  return {
    name: createFileName(label ?? gun.name, createdAt, 'ballistics.json'),
    mimeType: 'application/json',
    content: `${JSON.stringify(content, null, 2)}\n`,
  };
}
