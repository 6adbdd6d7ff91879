import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type { Logger } from 'pino';

export const MAX_BODY_BYTES = 4096;

/** Fixed texts, because the messages of Fastify and of JSON.parse can quote the request. */
const REFUSALS = {
  400: { error: 'bad_request', message: 'send JSON such as {"address": "Giroc, jud. Timiș"}' },
  // Not "not_found": to the app, that means the address.
  404: { error: 'no_such_route', message: 'there is nothing at this path for this method' },
  413: { error: 'too_large', message: `the body must be at most ${MAX_BODY_BYTES} bytes` },
  415: { error: 'not_json', message: 'the Content-Type must be application/json' },
  429: { error: 'rate_limited', message: 'too many requests; wait a minute' },
  500: { error: 'internal', message: 'the server failed' },
};

type RefusalStatus = keyof typeof REFUSALS;

export function refuse(reply: FastifyReply, status: RefusalStatus, message?: string): void {
  const refusal = REFUSALS[status];
  reply.code(status).send({ ...refusal, message: message ?? refusal.message });
}

/** Where an error arose, without its message, which might quote an address. */
function traceOf({ name, message, stack = '' }: Error): { type: string; frames: string[] } {
  const frames = stack.split('\n').slice(message.split('\n').length);
  return { type: name, frames: frames.map((frame) => frame.trim()) };
}

export const errorHandler =
  (log: Logger) =>
  (error: FastifyError, _request: FastifyRequest, reply: FastifyReply): void => {
    const status = error.statusCode ?? 500;
    if (status < 500) return refuse(reply, status in REFUSALS ? (status as RefusalStatus) : 400);
    log.error(traceOf(error), 'request failed');
    refuse(reply, 500);
  };
