import type { z } from 'zod';

export const REQUEST_TIMEOUT_MS = 10_000;

/** Only `unavailable` can succeed when the same request is repeated. */
export type ApiFailure = { status: 'unauthorized' | 'gone' | 'rejected' | 'unavailable' };
export type ApiResult<Data = undefined> = { status: 'ok'; data: Data } | ApiFailure;

function classifyHttpError(httpStatus: number): ApiFailure['status'] {
  if (httpStatus === 401) return 'unauthorized';
  if (httpStatus === 410) return 'gone';
  if (httpStatus === 408 || httpStatus === 429) return 'unavailable';
  return httpStatus >= 400 && httpStatus < 500 ? 'rejected' : 'unavailable';
}

/** A 2xx whose JSON body violates `schema` is `rejected`. The timeout includes reading the body. */
export async function sendRequest<Data>(
  schema: z.ZodType<Data>,
  request: (signal: AbortSignal) => Promise<{ data?: unknown; response: Response }>,
): Promise<ApiResult<Data>> {
  // React Native has no AbortSignal.timeout.
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const { data, response } = await request(controller.signal);
    if (!response.ok) return { status: classifyHttpError(response.status) };
    const body = schema.safeParse(data);
    return body.success ? { status: 'ok', data: body.data } : { status: 'rejected' };
  } catch {
    // A network error, the timeout, or a body that is not JSON.
    return { status: 'unavailable' };
  } finally {
    clearTimeout(timer);
  }
}
