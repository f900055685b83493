import { DEFAULT_ACCOUNT_ID } from '../fakes/fake-google-sign-in';
import { type ParsedRequest, routeRequest, type ServerData } from './routes';
import type { UserData } from './user-data';

export interface ServerSwitches {
  /** Delays the response. The request takes effect before the delay. */
  delayMs: number;
  isRefusingConnections: boolean;
  /** Processes each request, then closes the connection without a response. */
  isDroppingResponses: boolean;
  /** Returns an HTTP status, such as 401, that replaces the route. */
  getForcedStatus(request: ParsedRequest): number | undefined;
}

export interface InMemoryServer {
  handleRequest(request: Request): Promise<Response>;
  switches: ServerSwitches;
  resetSwitches(): void;
  /** Every request so far, including the refused ones. */
  requests: ParsedRequest[];
  getUserData(accountId?: string): UserData | undefined;
}

const DEFAULT_SWITCHES: ServerSwitches = {
  delayMs: 0,
  isRefusingConnections: false,
  isDroppingResponses: false,
  getForcedStatus: () => undefined,
};

async function parseRequest(request: Request): Promise<ParsedRequest> {
  const text = await request.text();
  return {
    method: request.method,
    url: new URL(request.url),
    sessionToken: request.headers.get('Authorization')?.replace('Bearer ', '') ?? '',
    body: text ? JSON.parse(text) : undefined,
  };
}

function waitUnlessAborted(delayMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    setTimeout(resolve, delayMs);
    signal.addEventListener('abort', () => reject(new Error('The request was aborted.')));
  });
}

/** A stand-in for the server. `handleRequest` behaves as `fetch`; `startHttpServer` serves it. */
export function createInMemoryServer(): InMemoryServer {
  const data: ServerData = { usersByIdToken: new Map(), idTokensBySessionToken: new Map() };
  const requests: ParsedRequest[] = [];
  const switches = { ...DEFAULT_SWITCHES };

  return {
    async handleRequest(request) {
      const parsed = await parseRequest(request);
      requests.push(parsed);
      if (switches.isRefusingConnections) throw new TypeError('The connection was refused.');
      const status = switches.getForcedStatus(parsed);
      const response = status ? new Response(null, { status }) : routeRequest(data, parsed);
      if (switches.delayMs > 0) await waitUnlessAborted(switches.delayMs, request.signal);
      if (switches.isDroppingResponses) throw new TypeError('The connection was closed.');
      return response;
    },
    switches,
    resetSwitches() {
      Object.assign(switches, DEFAULT_SWITCHES);
    },
    requests,
    getUserData: (accountId = DEFAULT_ACCOUNT_ID) =>
      data.usersByIdToken.get(`test-account:${accountId}`),
  };
}
