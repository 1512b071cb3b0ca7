import path from 'node:path';
import fastifyStatic from '@fastify/static';
import swagger from '@fastify/swagger';
import { isErrorCode, SECOND } from '@sales-chat/core';
import Fastify, {
  type FastifyBaseLogger,
  type FastifyError,
  type FastifyReply,
  type FastifyRequest,
  LogController,
} from 'fastify';
import { jsonSchemaTransform, validatorCompiler } from 'fastify-type-provider-zod';
import helmet from 'helmet';
import type { Logger } from 'pino';
import { Refusal } from '../common/errors.ts';
import type { Settings } from '../settings/settings.ts';
import type { Api } from './api.ts';
import { isRefusedLocally } from './local-guard.ts';

/** Room for the longest reply with every character escaped. */
const MAX_JSON_BYTES = 128 * 1024;
const CONTENT_HASH = /[.-][0-9a-f]{32}[.@]/;
const SELF = "'self'";
const NONE = "'none'";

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
  });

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

export function addSecurityHeaders(app: Api, settings: Settings): void {
  const isHttps = settings.publicUrl?.startsWith('https:') ?? false;
  // Fastify's own plugin for helmet builds these headers anew for every request.
  const setHeaders = helmet({
    contentSecurityPolicy: {
      // The defaults upgrade every request to HTTPS, which local mode does not have.
      useDefaults: false,
      directives: {
        defaultSrc: [SELF],
        scriptSrc: [SELF],
        // React Native for Web writes its styles into the page.
        styleSrc: [SELF, "'unsafe-inline'"],
        // Clients' social_dm photos and voice notes stay at the channel's own address.
        imgSrc: [SELF, 'blob:', 'data:', 'https:'],
        mediaSrc: [SELF, 'https:'],
        fontSrc: [SELF, 'data:'],
        connectSrc: [SELF, 'blob:', 'data:'],
        objectSrc: [NONE],
        baseUri: [NONE],
        formAction: [SELF],
        frameAncestors: [NONE],
      },
    },
    strictTransportSecurity: isHttps && { includeSubDomains: false },
    // Browsers ignore these two on a plain-HTTP LAN address, and report an error.
    crossOriginOpenerPolicy: settings.mode !== 'lan',
    originAgentCluster: settings.mode !== 'lan',
    // Under "no-referrer", a page's own forms send "Origin: null", which local mode refuses.
    referrerPolicy: { policy: 'same-origin' },
    xFrameOptions: { action: 'deny' },
  });
  app.addHook('onRequest', (request, reply, next) => setHeaders(request.raw, reply.raw, () => next()));
}

/**
 * Serves the app's web export. A file named by its content is kept for good, and any other is checked each
 * time.
 */
export async function webApp(app: Api, { dir }: { dir: string }): Promise<void> {
  await app.register(fastifyStatic, {
    root: path.resolve(dir),
    preCompressed: true,
    decorateReply: false,
    cacheControl: false,
    setHeaders(response, file) {
      const isHashed = CONTENT_HASH.test(path.basename(file));
      response.setHeader('Cache-Control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
      response.setHeader('Vary', 'Accept-Encoding');
    },
  });
}
