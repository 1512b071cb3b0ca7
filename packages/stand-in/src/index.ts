import { fileURLToPath } from 'node:url';
import staticFiles from '@fastify/static';
import type { FastifyError, FastifyInstance } from 'fastify';
import { z } from 'zod';
import { controlApi } from './control-api.ts';
import { messengerApi } from './messenger-api.ts';
import { badRequest, Refused } from './outcomes.ts';
import { Simulation, type StandInOptions } from './simulation.ts';
import { socialDmApi } from './social-dm-api.ts';

/** The server's build copies this folder to beside its bundle. */
const PAGE_FOLDER = fileURLToPath(new URL('page', import.meta.url));

function asRefusal(error: FastifyError): Refused {
  if (error instanceof Refused) return error;
  if (error instanceof z.ZodError) {
    return badRequest(error.issues.map(({ path, message }) => [...path, message].join(': ')).join('; '));
  }
  const status = error.statusCode ?? 500;
  return new Refused(status, { code: status < 500 ? 100 : 2, message: error.message });
}

/** Both channels' APIs in their real wire formats, and a page on which to write as a client. */
export async function standIn(app: FastifyInstance, options: StandInOptions): Promise<void> {
  const simulation = new Simulation(options);
  app.addHook('preClose', async () => simulation.stop());
  app.addHook('onRoute', (route) => {
    // A credential is renewed by a call that has it in the address.
    route.logLevel = 'silent';
    route.schema = { ...route.schema, hide: true } as typeof route.schema;
  });
  app.setErrorHandler<FastifyError>((error, _request, reply) => {
    const { status, wire } = asRefusal(error);
    return reply.code(status).send({ error: { ...wire, type: 'OAuthException' } });
  });

  await app.register(async (scope) => messengerApi(scope, simulation), { prefix: '/messenger' });
  await app.register(async (scope) => socialDmApi(scope, simulation), { prefix: '/social_dm' });
  controlApi(app, simulation);
  await app.register(staticFiles, { root: PAGE_FOLDER, decorateReply: false });
  app.get('', (_request, reply) => reply.redirect(`${app.prefix}/`));
}
