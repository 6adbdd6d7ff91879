import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { Agent, request } from 'node:http';
import path from 'node:path';
import { json } from 'node:stream/consumers';

const children = [];
afterEach(() => children.splice(0).forEach((child) => child.kill('SIGKILL')));

function start(environment = {}) {
  const child = spawn(process.execPath, ['--require', 'tsx/cjs', path.join(__dirname, 'main.ts')], {
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', ...environment },
  });
  children.push(child);
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  const exitCode = once(child, 'close').then(([code]) => code);
  async function logged(pattern) {
    while (!pattern.test(output)) {
      if (child.exitCode !== null) throw new Error(`The server ended early:\n${output}`);
      await Promise.race([once(child.stdout, 'data'), exitCode]);
    }
    return pattern.exec(output)[0];
  }
  return { child, exitCode, logged, output: () => output };
}

const LISTENING = /http:\/\/127\.0\.0\.1:\d+/;
const JSON_BODY = { 'content-type': 'application/json' };

test('logs neither postal nor IP addresses, whatever goes wrong with a request', async () => {
  const server = start({ TRUST_PROXY: 'true', RATE_LIMIT_PER_MINUTE: '4' });
  const url = await server.logged(LISTENING);
  const address = JSON.stringify({ address: 'Str. Tainei 9, Giroc' });
  const statuses = [];
  for (const [route, body] of [
    ['/shipping/estimate', address],
    ['/shipping/estimate?address=Tainei', address],
    ['/shipping/estimate', '{"address": Tainei}'],
    ['/shipping/estimate', address.repeat(200)],
    ['/Tainei?address=Giroc', address],
    ['/Tainei%ZZ', address],
    ['/shipping/estimate', address],
  ]) {
    const headers = { ...JSON_BODY, 'x-forwarded-for': '192.0.2.77' };
    const response = await fetch(url + route, { method: 'POST', headers, body });
    await response.json();
    statuses.push(response.status);
  }
  expect(statuses).toEqual([200, 200, 400, 413, 404, 400, 429]);

  server.child.kill('SIGINT');
  expect(await server.exitCode).toBe(0);
  expect(server.output().replace(url, '')).not.toMatch(/Tainei|Giroc|192\.0\.2|127\.0\.0/);
});

test('finishes the request under way when told to stop', async () => {
  const server = start();
  const url = await server.logged(LISTENING);
  const outgoing = request(`${url}/shipping/estimate`, {
    method: 'POST',
    agent: new Agent({ keepAlive: true }),
    headers: { ...JSON_BODY, expect: '100-continue' },
  });
  await once(outgoing, 'continue');
  server.child.kill('SIGTERM');
  await server.logged(/Stopping/);

  const [response] = await once(outgoing.end('{"address":"Lugoj"}'), 'response');
  expect(await json(response)).toMatchObject({ place: 'Lugoj, jud. Timiș' });
  expect(await server.exitCode).toBe(0);
});

test('a bad setting stops it with a message', async () => {
  const server = start({ PORT: 'eighty' });
  expect(await server.exitCode).toBe(1);
  expect(server.output()).toContain('PORT must be a whole number');
});
