import type {FastifyInstance, FastifyRequest} from 'fastify';
import {ADMIN_ENDPOINTS} from '../../shared/contracts/admin';
import type {Endpoint} from '../../shared/contracts/endpoint';
import {ENDPOINTS} from '../../shared/contracts/endpoints';
import {authenticate, explainLostRace} from '../accounts/sessions';
import type {Caller, Context} from '../context';
import {spend} from '../limits';
import {RequestRefused} from '../RequestRefused';
import {isSameSecret} from '../secrets';
import {validate} from '../validate';
import type {Handlers} from './handlers';

export const ALL_ENDPOINTS: Record<keyof Handlers, Endpoint> = {
  ...ENDPOINTS,
  ...ADMIN_ENDPOINTS,
};

type AnyHandler = (context: Context, call: object) => Promise<unknown>;

/** Every endpoint is authorised, limited and validated here, before its handler sees it. */
export function mountEndpoints(
  app: FastifyInstance,
  context: Context,
  handlers: Handlers,
): void {
  app.decorateRequest('caller', null);
  for (const [name, endpoint] of Object.entries(ALL_ENDPOINTS)) {
    const handle = handlers[name as keyof Handlers] as AnyHandler;
    app.route({
      method: endpoint.method,
      url: endpoint.path,
      bodyLimit: endpoint.maxBodyBytes,
      // Before the body is read, so that a stranger cannot make the server parse one.
      onRequest: async request => {
        request.setDecorator('caller', await admit(context, endpoint, request));
      },
      handler: async (request, reply) => {
        const caller = request.getDecorator<Caller | null>('caller');
        const {params, query, body} = endpoint;
        const call = {
          params: params && validate(params, request.params),
          query: query && validate(query, request.query),
          body: body && validate(body, request.body),
          caller,
          address: request.ip,
          reply,
        };
        try {
          const answer = await handle(context, call);
          return reply.code(endpoint.status).send(answer);
        } catch (error) {
          throw await explainLostRace(context, caller, error);
        }
      },
    });
  }
}

async function admit(
  context: Context,
  {auth}: Endpoint,
  request: FastifyRequest,
): Promise<Caller | null> {
  const {limits, settings} = context;
  const header = request.headers.authorization;
  const token = /^Bearer +(\S+)$/i.exec(header ?? '')?.[1];

  if (auth === 'user' || (auth === 'optional' && header)) {
    return authenticate(context, token);
  }
  await spend(limits.guestCallsByAddress, request.ip);
  const {operatorToken} = settings;
  if (
    auth === 'operator' &&
    !(token && operatorToken && isSameSecret(token, operatorToken))
  ) {
    throw new RequestRefused('unauthorized', {
      message: 'The operator token is missing or wrong.',
    });
  }
  return null;
}
