import { buildGun, buildShotString } from '../../../test/builders';
import { buildStringUpload } from '../sync/string-upload';
import { createApiClient } from './api-client';

const apiBaseUrl = 'https://api.kneepoint.test';

function createSessionApi(fetch: (request: Request) => Promise<Response>) {
  return createApiClient({ apiBaseUrl, fetch }).createSessionApi('token');
}

afterEach(() => jest.restoreAllMocks());

test('does not take a Wi-Fi login page for an acknowledgement', async () => {
  const api = createSessionApi(async () => new Response('<html>Log in</html>'));
  expect(await api.deleteAccount()).toEqual({ status: 'unavailable' });
});

describe("with React Native's Request and Response, which have no streams", () => {
  const polyfill = jest.requireActual('whatwg-fetch');

  beforeEach(() => {
    jest.spyOn(globalThis, 'Headers').mockImplementation((init) => new polyfill.Headers(init));
    jest
      .spyOn(globalThis, 'Request')
      .mockImplementation((...args) => new polyfill.Request(...args));
  });

  test('sends the token and a JSON body', async () => {
    const upload = buildStringUpload({
      shotString: buildShotString(),
      gun: buildGun(),
      sweep: null,
      userProjectile: null,
    });
    const fetch = jest.fn<Promise<Response>, [Request]>(
      async () => new polyfill.Response('', { status: 204 }),
    );
    expect(await createSessionApi(fetch).saveString(upload)).toEqual({ status: 'ok' });
    const [request] = fetch.mock.calls[0]!;
    expect(request).toBeInstanceOf(polyfill.Request);
    expect(request.headers.get('Authorization')).toBe('Bearer token');
    expect(await request.json()).toEqual(upload);
  });

  test('reads a JSON response', async () => {
    const figure = { meanStandardDeviationMps: 1.5, stringCount: 2, contributorCount: 1 };
    const api = createSessionApi(async () => new polyfill.Response(JSON.stringify(figure)));
    expect(await api.getCommunityFigure('pellet')).toEqual({ status: 'ok', data: figure });
  });
});
