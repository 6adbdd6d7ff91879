import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import Fastify, { type FastifyInstance } from 'fastify';
import type { Logger } from 'pino';
import { ESTIMATE_PATH, estimateRequest } from '../src/services/shipping/wire';
import type { Estimator } from './estimator';
import { errorHandler, MAX_BODY_BYTES, refuse } from './refusals';
import type { Settings } from './settings';

/** The app gives up after as long. */
const REQUEST_TIMEOUT_MS = 10_000;

/** A locality's reply is always the same object, so it is encoded once. */
const encoded = new WeakMap<object, Buffer>();

function encode(body: object): Buffer {
  let bytes = encoded.get(body);
  if (!bytes) encoded.set(body, (bytes = Buffer.from(JSON.stringify(body))));
  return bytes;
}

export async function buildApp(
  estimate: Estimator,
  { TRUST_PROXY, RATE_LIMIT_PER_MINUTE }: Settings,
  log: Logger,
): Promise<FastifyInstance> {
  const handleError = errorHandler(log);
  // Fastify's own logger stays off: its request lines hold the client's IP address and the query.
  const app = Fastify({
    // Fastify's own `true` believes the whole of X-Forwarded-For, whose start the client writes.
    trustProxy: TRUST_PROXY === true ? (_address, hop) => hop === 0 : TRUST_PROXY,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: handleError,
  });
  app.removeContentTypeParser('text/plain');
  app.setErrorHandler(handleError);
  app.setNotFoundHandler((_request, reply) => refuse(reply, 404));
  app.addHook('preClose', async () => {
    // Otherwise a connection that is busy now would hold the server open after its reply.
    app.server.keepAliveTimeout = 1;
  });
  await app.register(rateLimit, {
    max: RATE_LIMIT_PER_MINUTE,
    timeWindow: 60_000,
    // The default, without its costly IPv6 test on addresses that cannot be one.
    keyGenerator: ({ ip }) => (ip.includes(':') ? normalizeIP(ip) : ip),
    // Despite the option's name, these are the headers of replies within the limit.
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
  });

  app.get('/health', { config: { rateLimit: false } }, () => ({ status: 'ok' }));

  app.post(ESTIMATE_PATH, (request, reply) => {
    const { data, error } = estimateRequest.safeParse(request.body);
    if (error) {
      return refuse(reply, 400, error.issues.find(({ code }) => code === 'custom')?.message);
    }
    const { status, body } = estimate(data.address);
    reply.code(status).type('application/json; charset=utf-8').send(encode(body));
  });

  return app;
}
