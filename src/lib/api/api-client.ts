import createClient from 'openapi-fetch';
import { z } from 'zod';
import type { CloudDependencies } from '../dependencies';
import type { Log } from '../model/log';
import { backupPageSchema } from './backup-page';
import type { components, paths } from './schema';
import { type ApiResult, sendRequest } from './send-request';

export type Session = components['schemas']['Session'];
export type StringUpload = components['schemas']['StringUpload'];
export type Contribution = components['schemas']['Contribution'];
export type CommunityFigure = components['schemas']['CommunityFigure'];

export interface BackupPage extends Log {
  nextCursor: string | null;
}

/** The routes that need a session token. No method rejects. */
export interface SessionApi {
  signOut(): Promise<ApiResult>;
  deleteAccount(): Promise<ApiResult>;
  saveString(upload: StringUpload): Promise<ApiResult>;
  deleteString(id: string): Promise<ApiResult>;
  getBackupPage(cursor?: string): Promise<ApiResult<BackupPage>>;
  saveContribution(contribution: Contribution): Promise<ApiResult>;
  withdrawContribution(stringId: string): Promise<ApiResult>;
  getCommunityFigure(projectileId: string): Promise<ApiResult<CommunityFigure>>;
}

export interface ApiClient {
  signIn(idToken: string): Promise<ApiResult<Session>>;
  createSessionApi(sessionToken: string): SessionApi;
}

/** Requires an empty body, so that a Wi-Fi login page is never taken for an acknowledgement. */
const noContentSchema = z.undefined();

const sessionSchema = z.object({
  sessionToken: z.string().min(1),
  userId: z.string().min(1),
  expiresAt: z.number(),
});

const communityFigureSchema = z.object({
  meanStandardDeviationMps: z.number().min(0).nullable(),
  stringCount: z.int().min(0),
  contributorCount: z.int().min(0),
});

/** With the `u` flag, the surrogate range matches only an unpaired surrogate. */
const UNSTORABLE_CHARACTER_PATTERN = /[\0\ud800-\udfff]/gu;

/** Replaces the characters that PostgreSQL cannot store, for which the server rejects a string. */
function serialiseBody(body: unknown): string {
  return JSON.stringify(body, (_key, value: unknown) =>
    typeof value === 'string' ? value.replace(UNSTORABLE_CHARACTER_PATTERN, '\ufffd') : value,
  );
}

export function createApiClient({
  apiBaseUrl,
  fetch,
}: Pick<CloudDependencies, 'apiBaseUrl' | 'fetch'>): ApiClient {
  const options = { baseUrl: apiBaseUrl, fetch, bodySerializer: serialiseBody };

  function createSessionApi(sessionToken: string): SessionApi {
    const headers = { Authorization: `Bearer ${sessionToken}` };
    const client = createClient<paths>({ ...options, headers });
    return {
      signOut: () =>
        sendRequest(noContentSchema, (signal) => client.DELETE('/auth/session', { signal })),
      deleteAccount: () =>
        sendRequest(noContentSchema, (signal) => client.DELETE('/account', { signal })),
      saveString: (body) =>
        sendRequest(noContentSchema, (signal) =>
          client.PUT('/strings/{id}', {
            params: { path: { id: body.shotString.id } },
            body,
            signal,
          }),
        ),
      deleteString: (id) =>
        sendRequest(noContentSchema, (signal) =>
          client.DELETE('/strings/{id}', { params: { path: { id } }, signal }),
        ),
      getBackupPage: (cursor) =>
        sendRequest(backupPageSchema, (signal) =>
          client.GET('/backup', { params: { query: { cursor } }, signal }),
        ),
      saveContribution: (body) =>
        sendRequest(noContentSchema, (signal) =>
          client.POST('/community/contributions', { body, signal }),
        ),
      withdrawContribution: (stringId) =>
        sendRequest(noContentSchema, (signal) =>
          client.DELETE('/community/contributions/{stringId}', {
            params: { path: { stringId } },
            signal,
          }),
        ),
      getCommunityFigure: (id) =>
        sendRequest(communityFigureSchema, (signal) =>
          client.GET('/community/projectiles/{id}', { params: { path: { id } }, signal }),
        ),
    };
  }

  return {
    signIn: (idToken) =>
      sendRequest(sessionSchema, (signal) =>
        createClient<paths>(options).POST('/auth/google', { body: { idToken }, signal }),
      ),
    createSessionApi,
  };
}
