import {existsSync} from 'node:fs';
import {join} from 'node:path';
import fastifyStatic from '@fastify/static';
import type {FastifyInstance} from 'fastify';
import {RequestRefused} from '../RequestRefused';

/** The build puts a hash of the content in the names of chunks and assets. */
const HASHED_NAME = /-[A-Z2-7]{8}\.\w+(\.br|\.gz)?$/;

/** Serves the browser build, and its page for any other address that a browser opens. */
export async function serveWebApp(
  app: FastifyInstance,
  webFolder: string | null,
): Promise<void> {
  const isBuilt = !!webFolder && existsSync(join(webFolder, 'index.html'));
  if (isBuilt) {
    await app.register(fastifyStatic, {
      root: webFolder,
      preCompressed: true,
      cacheControl: false,
      dotfiles: 'ignore',
      setHeaders: (reply, path) =>
        reply.header(
          'cache-control',
          HASHED_NAME.test(path) ? 'max-age=31536000, immutable' : 'no-cache',
        ),
    });
  }

  app.setNotFoundHandler((request, reply) => {
    const wantsPage =
      request.method === 'GET' && request.headers.accept?.includes('text/html');
    if (!wantsPage) throw new RequestRefused('not_found');
    if (isBuilt) return reply.sendFile('index.html');
    throw new RequestRefused('not_found', {
      message: 'The browser app is not built. Run "npm start" to build it.',
    });
  });
}
