import type { z } from 'zod';
import { ApiError } from '../contract/errors.js';

/** Returns the validated input without unknown keys, or throws an error naming the first issue. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) {
    return result.data;
  }
  const [issue] = result.error.issues;
  throw new ApiError('invalid_request', `${issue?.path.join('.') || 'body'}: ${issue?.message}`);
}
