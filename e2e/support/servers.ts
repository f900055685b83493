export const PREVIEW_PORT = Number(process.env.E2E_PORT ?? 8090);
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;
export const API_PORT = PREVIEW_PORT + 1;
export const API_URL = `http://localhost:${API_PORT}`;

export const isApiServerAvailable = Boolean(process.env.DATABASE_URL);
