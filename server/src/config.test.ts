import { expect, test } from 'vitest';
import { parseConfig, productionConfigSchema } from './config.js';

const VALID_ENVIRONMENT = {
  DATABASE_URL: 'postgres://127.0.0.1/kneepoint',
  GOOGLE_CLIENT_IDS: 'a.apps.googleusercontent.com, b.apps.googleusercontent.com',
};

test('splits GOOGLE_CLIENT_IDS at commas', () => {
  expect(parseConfig(productionConfigSchema, VALID_ENVIRONMENT).GOOGLE_CLIENT_IDS).toEqual([
    'a.apps.googleusercontent.com',
    'b.apps.googleusercontent.com',
  ]);
});

test('uses the default for an empty variable', () => {
  expect(parseConfig(productionConfigSchema, { ...VALID_ENVIRONMENT, PORT: '' }).PORT).toBe(3000);
});

test.each([
  ['DATABASE_URL', undefined],
  ['DATABASE_URL', 'mysql://127.0.0.1/kneepoint'],
  ['GOOGLE_CLIENT_IDS', 'not-a-client-id'],
  ['PORT', '65536'],
  ['SESSION_LIFETIME_DAYS', '0'],
])('names %s when its value is %s', (name, value) => {
  const environment = { ...VALID_ENVIRONMENT, [name]: value };

  expect(() => parseConfig(productionConfigSchema, environment)).toThrow(name);
});
