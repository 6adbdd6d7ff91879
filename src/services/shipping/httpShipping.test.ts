import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { createHttpShipping } from './httpShipping';

async function ask(handler, timeoutMs) {
  const server = createServer(handler).listen(0, '127.0.0.1');
  await once(server, 'listening');
  try {
    return await createHttpShipping(
      `http://127.0.0.1:${server.address().port}/api/`,
      timeoutMs,
    ).locate('Giroc & „Timiș”');
  } finally {
    server.closeAllConnections();
    server.close();
  }
}

const noConnection = { kind: 'noConnection' };

test('posts the address, and reads a reply that has no place', async () => {
  let sent;
  const result = await ask(async (request, response) => {
    sent = [request.method, request.url, JSON.parse(await text(request))];
    response.end('{"lat":45.75,"lng":21.23,"distanceKm":100.1}');
  });
  expect(sent).toEqual(['POST', '/api/shipping/estimate', { address: 'Giroc & „Timiș”' }]);
  expect(result.destination).toEqual({ lat: 45.75, lng: 21.23, distanceKm: '100.1', place: null });
});

test.each([
  [404, '{"error":"not_found"}', { kind: 'notFound' }],
  [404, '{"error":"Not Found"}', noConnection],
  [404, '<h1>Not found</h1>', noConnection],
  [
    409,
    '{"error":"ambiguous","candidates":["A","B"]}',
    { kind: 'ambiguous', candidates: ['A', 'B'] },
  ],
  [429, '', { kind: 'rateLimited' }],
  [400, '{}', noConnection],
  [503, '{"error":"not_found"}', noConnection],
  [200, '<h1>Sign in to the wifi</h1>', noConnection],
  [200, '{"lat":1,"lng":1,"distanceKm":-5}', noConnection],
])('%i %s gives %j', async (status, body, result) => {
  expect(await ask((_request, response) => response.writeHead(status).end(body))).toEqual(result);
});

test.each([
  ['no reply', () => undefined],
  ['a body that never ends', (_request, response) => response.write('{"lat":')],
  ['a dropped connection', (request) => request.destroy()],
])('%s is no connection', async (_name, handler) => {
  expect(await ask(handler, 200)).toEqual(noConnection);
});
