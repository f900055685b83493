import { z } from 'zod';
import { accountSchema } from '../model/account';
import { backupRecordSchema } from '../model/backup-record';
import { gunSchema } from '../model/gun';
import { pairedDeviceSchema } from '../model/paired-device';
import { userProjectileSchema } from '../model/projectile';
import { settingsSchema } from '../model/settings';
import { shotStringSchema } from '../model/shot-string';
import { sweepSchema } from '../model/sweep';
import { tombstoneSchema } from '../model/tombstone';

/**
 * The collections of `state.log`, with one storage key per record. A change saves in this order
 * and then removes in the reverse order, so that an interruption never leaves a record without
 * its parent, or a removal without its tombstone.
 */
export const COLLECTION_SCHEMAS = {
  tombstones: tombstoneSchema,
  guns: gunSchema,
  userProjectiles: userProjectileSchema,
  sweeps: sweepSchema,
  shotStrings: shotStringSchema,
  backupRecords: backupRecordSchema,
};

/** The slices that redux-persist stores, with one storage key per slice. */
export const SLICE_SCHEMAS = {
  settings: settingsSchema,
  pairedDevices: z.object({ devices: z.array(pairedDeviceSchema) }),
  account: accountSchema,
};

export type CollectionName = keyof typeof COLLECTION_SCHEMAS;
export type CollectionRecord<Name extends CollectionName> = z.infer<
  (typeof COLLECTION_SCHEMAS)[Name]
>;
export type RecordLists = { [Name in CollectionName]?: CollectionRecord<Name>[] };

export type SliceName = keyof typeof SLICE_SCHEMAS;
export type SliceState<Name extends SliceName> = z.infer<(typeof SLICE_SCHEMAS)[Name]>;
export type StoredSlices = { [Name in SliceName]?: SliceState<Name> };

export const COLLECTION_NAMES = Object.keys(COLLECTION_SCHEMAS) as CollectionName[];
export const SLICE_NAMES = Object.keys(SLICE_SCHEMAS) as SliceName[];
