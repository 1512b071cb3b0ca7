import path from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

const CONTENT_HASH = /[.-][0-9a-f]{32}[.@]/;

/**
 * Serves the app's web export. A file named by its content is kept for good, and any other is checked each
 * time.
 */
export async function webApp(app: FastifyInstance, { dir }: { dir: string }): Promise<void> {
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
