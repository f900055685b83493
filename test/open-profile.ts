import { createInMemoryServer } from '../dev/in-memory-server/in-memory-server';
import { buildGun, buildShotString } from './builders';
import { renderApp } from './render-app';

/** Renders the app, signed out, against an in-memory server, and opens Profile. */
export async function openProfile(stringCount = 2) {
  const server = createInMemoryServer();
  const shotStrings = Array.from({ length: stringCount }, () => buildShotString());
  const app = await renderApp({
    log: { guns: [buildGun()], shotStrings },
    dependencies: { handleRequest: server.handleRequest },
  });
  await app.press('Profile', 'tab');
  return { ...app, server, signIn: () => app.press('Sign in with Google') };
}
