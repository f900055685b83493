import { z } from 'zod';
import { timestampSchema } from './record';

/** A chronograph that the phone has connected to. */
export const pairedDeviceSchema = z.object({
  id: z.string().min(1),
  name: z.string(),
  model: z.string(),
  lastConnectedAt: timestampSchema,
});

export type PairedDevice = z.infer<typeof pairedDeviceSchema>;
