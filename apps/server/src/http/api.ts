import type { IncomingMessage, Server, ServerResponse } from 'node:http';
import type { FastifyBaseLogger, FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';

export type Api = FastifyInstance<
  Server,
  IncomingMessage,
  ServerResponse,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export const idParams = z.object({ id: z.string() });
export const done = z.object({ ok: z.literal(true) });
export const DONE = { ok: true } as const;

const guid = z.guid();

/** Anything else would make PostgreSQL throw, where the caller should hear that there is no such thing. */
export function isId(value: string | null | undefined): value is string {
  return guid.safeParse(value).success;
}
