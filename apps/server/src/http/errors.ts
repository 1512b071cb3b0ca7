import { isErrorCode } from '@sales-chat/core';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { Refusal } from './refusal.ts';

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

export function sendError(error: FastifyError | Refusal, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = toRefusal(error);
  if (refusal.code === 'server_error') {
    // The route's pattern, as a query string can hold a signature or a verify token.
    request.log.error({ err: error, route: request.routeOptions.url }, 'A request failed');
  }
  void reply.code(refusal.statusCode).type('application/json').send(refusal.toResponse());
}
