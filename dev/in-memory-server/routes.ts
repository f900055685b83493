import { randomUUID } from 'node:crypto';
import type { Contribution, StringUpload } from '../../src/lib/api/api-client';
import type { components } from '../../src/lib/api/schema';
import {
  createUserData,
  deleteString,
  getBackupPage,
  getCommunityFigure,
  saveUpload,
  type UserData,
} from './user-data';

const SESSION_LIFETIME_MS = 24 * 60 * 60_000;
const MIN_CONTRIBUTED_SHOTS = 5;

export interface ServerData {
  usersByIdToken: Map<string, UserData>;
  idTokensBySessionToken: Map<string, string>;
}

export interface ParsedRequest {
  method: string;
  url: URL;
  sessionToken: string;
  body: unknown;
}

function createJsonResponse(body: unknown, status = 200): Response {
  const headers = { 'Content-Type': 'application/json' };
  return new Response(JSON.stringify(body), { status, headers });
}

function createErrorResponse(status: number, code: components['schemas']['ErrorCode']): Response {
  return createJsonResponse({ error: { code, message: code } }, status);
}

function createEmptyResponse(): Response {
  return new Response(null, { status: 204 });
}

function signIn(data: ServerData, { idToken }: { idToken: string }): Response {
  if (!idToken.startsWith('test-account:')) return createErrorResponse(401, 'invalid_id_token');
  const user = data.usersByIdToken.get(idToken) ?? createUserData(randomUUID());
  const sessionToken = randomUUID();
  data.usersByIdToken.set(idToken, user);
  data.idTokensBySessionToken.set(sessionToken, idToken);
  const expiresAt = Date.now() + SESSION_LIFETIME_MS;
  return createJsonResponse({ sessionToken, userId: user.userId, expiresAt });
}

function deleteAccount(data: ServerData, idToken: string): Response {
  data.usersByIdToken.delete(idToken);
  for (const [sessionToken, owner] of data.idTokensBySessionToken) {
    if (owner === idToken) data.idTokensBySessionToken.delete(sessionToken);
  }
  return createEmptyResponse();
}

function putString(user: UserData, upload: StringUpload): Response {
  const { id, shots } = upload.shotString;
  if (shots.some((shot) => shot.velocityMps < 0))
    return createErrorResponse(400, 'invalid_request');
  if (user.deletedStringIds.has(id)) return createErrorResponse(410, 'string_deleted');
  saveUpload(user, upload);
  return createEmptyResponse();
}

function postContribution(user: UserData, contribution: Contribution): Response {
  const { stringId, velocitiesMps } = contribution;
  if (velocitiesMps.length < MIN_CONTRIBUTED_SHOTS)
    return createErrorResponse(400, 'invalid_request');
  if (user.deletedStringIds.has(stringId)) return createErrorResponse(410, 'string_deleted');
  user.contributions.set(stringId, contribution);
  return createEmptyResponse();
}

/** Validates only what the contract suite covers. The real server's tests cover the rest. */
export function routeRequest(data: ServerData, request: ParsedRequest): Response {
  const { method, url, sessionToken, body } = request;
  const [, path, id = ''] =
    /^(\/strings|\/community\/\w+)\/(.+)$/.exec(decodeURIComponent(url.pathname)) ?? [];
  const route = `${method} ${path ? `${path}/{id}` : url.pathname}`;
  if (route === 'POST /auth/google') return signIn(data, body as { idToken: string });

  const idToken = data.idTokensBySessionToken.get(sessionToken) ?? '';
  const user = data.usersByIdToken.get(idToken);
  if (!user) return createErrorResponse(401, 'invalid_session');

  switch (route) {
    case 'DELETE /auth/session':
      data.idTokensBySessionToken.delete(sessionToken);
      return createEmptyResponse();
    case 'DELETE /account':
      return deleteAccount(data, idToken);
    case 'PUT /strings/{id}':
      return putString(user, body as StringUpload);
    case 'DELETE /strings/{id}':
      deleteString(user, id);
      return createEmptyResponse();
    case 'GET /backup':
      return createJsonResponse(getBackupPage(user, url.searchParams.get('cursor') ?? ''));
    case 'POST /community/contributions':
      return postContribution(user, body as Contribution);
    case 'DELETE /community/contributions/{id}':
      user.contributions.delete(id);
      return createEmptyResponse();
    case 'GET /community/projectiles/{id}':
      return createJsonResponse(getCommunityFigure([...data.usersByIdToken.values()], id));
    default:
      return createErrorResponse(404, 'not_found');
  }
}
