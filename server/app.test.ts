import { pino } from 'pino';
import { ambiguousReply, foundReply } from '../src/services/shipping/wire';
import { buildApp } from './app';
import { createEstimator } from './estimator';
import { loadGeodata } from './geo/geodata';
import { readSettings } from './settings';

const estimator = createEstimator(loadGeodata(), [21.23, 45.75]);

async function serve(environment = {}, estimate = estimator) {
  const log = [];
  const app = await buildApp(
    estimate,
    readSettings(environment),
    pino({}, { write: (line) => log.push(line) }),
  );
  const post = (payload, { headers = {}, ...options } = {}) =>
    app.inject({
      method: 'POST',
      url: '/shipping/estimate',
      payload,
      headers: { 'content-type': 'application/json', ...headers },
      ...options,
    });
  return { app, post, log };
}

describe('POST /shipping/estimate', () => {
  test('answers with the point, the distance and the place', async () => {
    const reply = await (await serve()).post({ address: 'Str. Viilor 4, Giroc' });
    expect(reply.statusCode).toBe(200);
    expect(foundReply.parse(reply.json())).toEqual({
      lat: 45.69417,
      lng: 21.23583,
      distanceKm: 8,
      place: 'Giroc, jud. Timiș',
    });
  });

  test('answers 404 for an unknown place', async () => {
    const reply = await (await serve()).post({ address: 'Nicăieri' });
    expect([reply.statusCode, reply.json()]).toEqual([404, { error: 'not_found' }]);
  });

  test('answers 409 with candidates that can be sent back', async () => {
    const { post } = await serve();
    const reply = await post({ address: 'Dumbrăvița' });
    expect(reply.statusCode).toBe(409);
    const { candidates } = ambiguousReply.parse(reply.json());
    expect(candidates).toContain('Dumbrăvița, jud. Timiș');
    for (const address of candidates) expect((await post({ address })).json().place).toBe(address);
  });

  test('takes an address of exactly 300 characters', async () => {
    const reply = await (await serve()).post({ address: 'Giroc, '.padEnd(300, 'ă') });
    expect(reply.statusCode).toBe(200);
  });

  test.each([
    ['an empty address', { address: '  ' }, 400, '1 to 300 characters'],
    ['a long address', { address: 'a'.repeat(301) }, 400, '1 to 300 characters'],
    ['an address that is no text', { address: 7 }, 400, 'send JSON'],
    ['null', 'null', 400, 'send JSON'],
    ['no body', '', 400, 'send JSON'],
    ['bad JSON', '{"address": Giroc}', 400, 'send JSON'],
    ['a body over 4 kB', { address: 'Giroc', padding: 'a'.repeat(4096) }, 413, '4096 bytes'],
  ])('refuses %s', async (_name, payload, status, message) => {
    const reply = await (await serve()).post(payload);
    expect(reply.statusCode).toBe(status);
    expect(reply.json().message).toContain(message);
  });

  test('refuses a body that is not JSON', async () => {
    const reply = await (
      await serve()
    ).post('Giroc', { headers: { 'content-type': 'text/plain' } });
    expect([reply.statusCode, reply.json().error]).toEqual([415, 'not_json']);
  });

  test('a failure is logged and answered without the address', async () => {
    const { post, log } = await serve({}, (address) => {
      throw new RangeError(`cannot read ${address}`);
    });
    const reply = await post({ address: 'Str. Tainei 9\nGiroc' });
    expect([reply.statusCode, reply.json().error]).toEqual([500, 'internal']);
    expect(log.join()).toContain('RangeError');
    expect(log.join() + reply.body).not.toMatch(/Tainei|Giroc/);
  });
});

test('a wrong path does not pass for an unknown address', async () => {
  const reply = await (await serve()).post({ address: 'Giroc' }, { url: '/estimate' });
  expect([reply.statusCode, reply.json().error]).toEqual([404, 'no_such_route']);
});

describe('the rate limit', () => {
  test('stops the 61st request of a minute, but neither other clients nor /health', async () => {
    const { app, post } = await serve();
    const body = { address: 'Giroc' };
    for (let count = 0; count < 60; count += 1) {
      expect((await post(body)).statusCode).toBe(200);
      await app.inject('/health');
    }
    const refused = await post(body);
    expect([refused.statusCode, refused.json().error]).toEqual([429, 'rate_limited']);
    expect(Number(refused.headers['retry-after'])).toBeGreaterThan(0);
    expect((await post(body, { remoteAddress: '192.0.2.7' })).statusCode).toBe(200);
    expect((await app.inject('/health')).json()).toEqual({ status: 'ok' });
  });

  test.each([
    ['', '192.0.2.1', '192.0.2.2', 429],
    ['false', '192.0.2.1', '192.0.2.2', 429],
    ['true', '192.0.2.1', '192.0.2.2', 200],
    ['true', '192.0.2.1, 192.0.2.9', '192.0.2.2, 192.0.2.9', 429],
    ['127.0.0.0/8, 192.0.2.9', '192.0.2.1, 192.0.2.9', '192.0.2.2, 192.0.2.9', 200],
    ['198.51.100.1', '192.0.2.1', '192.0.2.2', 429],
  ])('TRUST_PROXY=%s: forwarded for %s, then for %s, gives %d', async (trust, a, b, status) => {
    const { post } = await serve({ TRUST_PROXY: trust, RATE_LIMIT_PER_MINUTE: '1' });
    const from = (client) => post({ address: 'Giroc' }, { headers: { 'x-forwarded-for': client } });
    await from(a);
    expect((await from(b)).statusCode).toBe(status);
  });
});
