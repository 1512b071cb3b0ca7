import type { FastifyInstance, FastifyReply, FastifyRequest, RouteShorthandOptions } from 'fastify';
import { z } from 'zod';

export type Api = FastifyInstance;

export const idParams = z.object({ id: z.string() });
export const done = z.object({ ok: z.literal(true) });
export const DONE = { ok: true } as const;

type RouteOptions = Pick<RouteShorthandOptions, 'bodyLimit' | 'preParsing' | 'schemaErrorFormatter'>;

/** Its schemas check the input, type the handler and make the API reference. */
interface Route<Params, Querystring, Body, Response> extends RouteOptions {
  summary: string;
  description?: string;
  /** Tells the reference that no token is needed. */
  security?: [];
  /** Leaves it out of the reference. */
  hide?: boolean;
  params?: z.ZodType<Params>;
  querystring?: z.ZodType<Querystring>;
  body?: z.ZodType<Body>;
  /** What a 200 holds. */
  response?: z.ZodType<Response>;
  handler: (
    request: FastifyRequest<{ Params: Params; Querystring: Querystring; Body: Body }>,
    reply: FastifyReply,
  ) => NoInfer<Response | Promise<Response>>;
}

export function addRoute<Params, Querystring, Body, Response>(
  api: Api,
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE',
  url: string,
  route: Route<Params, Querystring, Body, Response>,
): void {
  const { bodyLimit, preParsing, schemaErrorFormatter, handler, response, ...rest } = route;
  const schema = { ...rest, ...(response && { response: { 200: response } }) };
  const options = { method, url, schema, bodyLimit, preParsing, schemaErrorFormatter, handler };
  api.route<{ Params: Params; Querystring: Querystring; Body: Body }>(options);
}
