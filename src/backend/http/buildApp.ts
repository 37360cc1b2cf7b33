// HTTP: mounts each feature's handlers on the endpoint table, and adds what all replies share
// (authorisation, validation, errors, security headers), the web pages and the browser app.
import formBody from '@fastify/formbody';
import {sql} from 'drizzle-orm';
import Fastify, {type FastifyInstance, type FastifyReply} from 'fastify';
import {accountRoutes} from '../accounts/routes';
import type {Context} from '../context';
import {SQL_STATE, sqlStateOf} from '../database/sqlState';
import {feedbackRoutes} from '../feedback/routes';
import {friendRoutes} from '../friends/routes';
import {mountPages} from '../pages/routes';
import {privacyRoutes} from '../privacy/routes';
import {RequestRefused} from '../RequestRefused';
import {reportRoutes} from '../reports/routes';
import {resortRoutes} from '../resorts/routes';
import {savedRoutes} from '../saved/routes';
import {sosRoutes} from '../sos/routes';
import type {Handlers} from './handlers';
import {ALL_ENDPOINTS, mountEndpoints} from './mountEndpoints';
import {describeApi} from './openApi';
import {handleOutcomes, refuse} from './outcomes';
import {addSecurityHeaders} from './security';
import {serveWebApp} from './webApp';

const MAX_BODY_BYTES = 16_384;

const HANDLERS: Handlers = {
  ...accountRoutes,
  ...privacyRoutes,
  ...resortRoutes,
  ...friendRoutes,
  ...reportRoutes,
  ...savedRoutes,
  ...sosRoutes,
  ...feedbackRoutes,
  health: async ({db, hub}) => {
    await db.execute(sql`select 1`).catch(error => {
      const isDiskFull = sqlStateOf(error) === SQL_STATE.diskFull;
      throw isDiskFull ? error : new RequestRefused('unavailable');
    });
    if (!hub.isListening)
      throw new RequestRefused('unavailable', {
        message: 'This server cannot hear the others.',
      });
    return {status: 'ok'};
  },
};

/** Clients often declare JSON on calls that have no body, which Fastify would refuse. */
function allowEmptyJson(app: FastifyInstance): void {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    {parseAs: 'string'},
    (request, body, done) => (body ? parse(request, body, done) : done(null)),
  );
}

export async function buildApp(
  context: Context,
  webFolder: string | null,
): Promise<FastifyInstance> {
  const app = Fastify({
    // Fastify's own log holds addresses and URLs: see `handleOutcomes`.
    logger: false,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: 60_000,
    trustProxy: context.settings.trustedProxies ?? false,
    return503OnClosing: false,
    frameworkErrors: (error, _request, reply: FastifyReply) =>
      void reply.send(refuse(reply, error)),
  });
  handleOutcomes(app, context);
  allowEmptyJson(app);
  await app.register(formBody);
  await addSecurityHeaders(app, context.settings);

  mountEndpoints(app, context, HANDLERS);
  let description: object | undefined;
  app.get('/openapi.json', () => (description ??= describeApi(ALL_ENDPOINTS)));
  await app.register(async pages => mountPages(pages, context));
  await serveWebApp(app, webFolder);
  return app;
}
