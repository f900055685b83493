import { z } from 'zod';
import type { CollectionName, SliceName } from './schemas';

export const FORMAT_VERSION = 1;
export const KEY_PREFIX = 'kneepoint/';

const envelopeSchema = z.object({ version: z.int().min(1), data: z.unknown().optional() });

export type DecodedValue<Data> =
  { status: 'decoded'; data: Data } | { status: 'unreadable' | 'newerFormat' };

export function getRecordKey(collectionName: CollectionName, id: string): string {
  return `${KEY_PREFIX}${collectionName}/${id}`;
}

export function getSliceKey(sliceName: SliceName): string {
  return `${KEY_PREFIX}${sliceName}`;
}

/** Throws if `data` violates `schema`, because the next launch could not read it. */
export function encodeValue(data: unknown, schema: z.ZodType): string {
  return JSON.stringify({ version: FORMAT_VERSION, data: schema.parse(data) });
}

export function decodeValue<Data>(text: string, schema: z.ZodType<Data>): DecodedValue<Data> {
  try {
    const { version, data } = envelopeSchema.parse(JSON.parse(text));
    if (version > FORMAT_VERSION) return { status: 'newerFormat' };
    return { status: 'decoded', data: schema.parse(data) };
  } catch {
    return { status: 'unreadable' };
  }
}
