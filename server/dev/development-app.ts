import cors from 'cors';
import express, { type Express } from 'express';
import { createApp, type Dependencies } from '../src/app.js';
import { verifyTestAccountToken } from './test-account-verifier.js';

const LOOPBACK_ORIGIN_PATTERN = /^https?:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

/** The production app with test accounts, and with CORS for the browser preview. */
export function createDevelopmentApp(
  dependencies: Omit<Dependencies, 'verifyGoogleIdToken'>,
): Express {
  return express()
    .use(cors({ origin: LOOPBACK_ORIGIN_PATTERN }))
    .use(createApp({ ...dependencies, verifyGoogleIdToken: verifyTestAccountToken }));
}
