import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type ResponseConfig,
  type RouteConfig,
  type ZodRequestBody,
} from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';
import { sessionSchema, signInRequestSchema } from './auth.js';
import {
  backupPageSchema,
  backupQuerySchema,
  stringParametersSchema,
  stringUploadSchema,
} from './backup.js';
import {
  communityFigureSchema,
  contributionParametersSchema,
  contributionSchema,
  projectileParametersSchema,
} from './community.js';
import { errorResponseSchema } from './errors.js';

function describeBody(schema: z.ZodType): ZodRequestBody {
  return { required: true, content: { 'application/json': { schema } } };
}

function describeResponse(description: string, schema: z.ZodType): ResponseConfig {
  return { description, content: { 'application/json': { schema } } };
}

const stringDeletedResponse = describeResponse(
  'The string has a tombstone (`string_deleted`).',
  errorResponseSchema,
);

const OPERATIONS: RouteConfig[] = [
  {
    operationId: 'getHealth',
    method: 'get',
    path: '/health',
    summary: 'Check that the server can reach its database',
    security: [],
    responses: { 200: describeResponse('Healthy.', z.object({ status: z.literal('ok') })) },
  },
  {
    operationId: 'signInWithGoogle',
    method: 'post',
    path: '/auth/google',
    summary: 'Exchange a Google ID token for a session token',
    security: [],
    request: { body: describeBody(signInRequestSchema) },
    responses: { 200: describeResponse('The new session.', sessionSchema) },
  },
  {
    operationId: 'signOut',
    method: 'delete',
    path: '/auth/session',
    summary: 'Revoke the session token of this request',
    responses: { 204: { description: 'Revoked.' } },
  },
  {
    operationId: 'deleteAccount',
    method: 'delete',
    path: '/account',
    summary: 'Delete the user with every session, record and contribution',
    responses: { 204: { description: 'Deleted.' } },
  },
  {
    operationId: 'saveString',
    method: 'put',
    path: '/strings/{id}',
    summary: 'Back up a string with its gun, sweep and user projectile',
    description: 'Each of the four records replaces the stored one if its `updatedAt` is greater.',
    request: { params: stringParametersSchema, body: describeBody(stringUploadSchema) },
    responses: {
      204: { description: 'The server holds these records or newer ones.' },
      410: stringDeletedResponse,
    },
  },
  {
    operationId: 'deleteString',
    method: 'delete',
    path: '/strings/{id}',
    summary: 'Delete a string and its contribution, and store a tombstone',
    request: { params: stringParametersSchema },
    responses: { 204: { description: 'Deleted, or never stored.' } },
  },
  {
    operationId: 'getBackupPage',
    method: 'get',
    path: '/backup',
    summary: 'Read a page of strings with every record that they refer to',
    request: { query: backupQuerySchema },
    responses: { 200: describeResponse('One page.', backupPageSchema) },
  },
  {
    operationId: 'saveContribution',
    method: 'post',
    path: '/community/contributions',
    summary: 'Create or replace the contribution of a string',
    description: 'A contribution with a velocity outside 30-450 m/s is accepted but not counted.',
    request: { body: describeBody(contributionSchema) },
    responses: { 204: { description: 'Accepted.' }, 410: stringDeletedResponse },
  },
  {
    operationId: 'withdrawContribution',
    method: 'delete',
    path: '/community/contributions/{stringId}',
    summary: 'Withdraw the contribution of a string',
    request: { params: contributionParametersSchema },
    responses: { 204: { description: 'Withdrawn, or never stored.' } },
  },
  {
    operationId: 'getCommunityFigure',
    method: 'get',
    path: '/community/projectiles/{id}',
    summary: 'Read the community mean SD of a catalogue projectile',
    request: { params: projectileParametersSchema },
    responses: { 200: describeResponse('The figure and its counts.', communityFigureSchema) },
  },
];

export function createOpenApiDocument(): ReturnType<OpenApiGeneratorV31['generateDocument']> {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'sessionToken', { type: 'http', scheme: 'bearer' });
  const errorResponse = describeResponse('A failure with a stable code.', errorResponseSchema);
  for (const operation of OPERATIONS) {
    registry.registerPath({
      ...operation,
      responses: { ...operation.responses, default: errorResponse },
    });
  }
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Kneepoint API', version: '1.0.0' },
    security: [{ sessionToken: [] }],
  });
}
