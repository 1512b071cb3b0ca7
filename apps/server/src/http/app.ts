import swagger from '@fastify/swagger';
import { isErrorCode, SECOND } from '@sales-chat/core';
import Fastify, {
  type FastifyBaseLogger,
  type FastifyError,
  type FastifyReply,
  type FastifyRequest,
  LogController,
} from 'fastify';
import { jsonSchemaTransform, validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Logger } from 'pino';
import { Refusal } from '../common/errors.ts';
import type { Settings } from '../settings/settings.ts';
import type { Api } from './api.ts';
import { isRefusedLocally } from './local-guard.ts';
import { addSecurityHeaders } from './security-headers.ts';

/** Room for the longest reply with every character escaped. */
const MAX_JSON_BYTES = 128 * 1024;

/** The HTTP server with its guards, and as yet no routes. */
export async function createApp({ settings, log }: { settings: Settings; log: Logger }): Promise<Api> {
  const app = Fastify({
    loggerInstance: log as FastifyBaseLogger,
    // A request's address can hold a signature or a verify token.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.trustProxy,
    bodyLimit: MAX_JSON_BYTES,
    // Long enough for a 10 MB photo on a slow phone.
    requestTimeout: 180 * SECOND,
    frameworkErrors: sendError,
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler(validatorCompiler);
  // The type check holds responses to their schemas. Doing so again on every Inbox page would double its time.
  app.setSerializerCompiler(() => (response) => JSON.stringify(response));
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((_request, reply) => reply.code(404).send(new Refusal('not_found').toResponse()));

  // Many HTTP clients label a call with no body as JSON.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, parsed) =>
    body === '' ? parsed(null, undefined) : parseJson(request, body, parsed),
  );

  addSecurityHeaders(app, settings);
  app.addHook('onRequest', (request, _reply, next) =>
    next(isRefusedLocally(request.raw, settings.mode) ? new Refusal('local_only') : undefined),
  );
  await app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Sales Chat Management', version: '1' },
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
      security: [{ token: [] }],
    },
  });
  return app;
}

function toRefusal(error: FastifyError | Refusal): Refusal {
  if (error instanceof Refusal) return error;
  const issue = error.validation?.[0];
  if (issue?.message) {
    if (isErrorCode(issue.message)) return new Refusal(issue.message);
    const field = issue.instancePath.slice(1).replaceAll('/', '.') || error.validationContext;
    return new Refusal('bad_request', `${field}: ${issue.message}`);
  }
  if (error.statusCode === 413) return new Refusal('too_large');
  if (error.statusCode === 404) return new Refusal('not_found');
  if (error.statusCode && error.statusCode < 500) return new Refusal('bad_request', error.message);
  return new Refusal('server_error');
}

function sendError(error: FastifyError | Refusal, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = toRefusal(error);
  if (refusal.code === 'server_error') {
    // The route's pattern, as a query string can hold a signature or a verify token.
    request.log.error({ err: error, route: request.routeOptions.url }, 'A request failed');
  }
  void reply.code(refusal.statusCode).type('application/json').send(refusal.toResponse());
}
