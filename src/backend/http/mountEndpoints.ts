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
import {AnswerEncoder} from './encodeAnswer';
import type {Handlers} from './handlers';

export const ALL_ENDPOINTS: Record<keyof Handlers, Endpoint> = {
  ...ENDPOINTS,
  ...ADMIN_ENDPOINTS,
};

/** These have their own database connections and allowance, so that no other call can be in their way. */
const URGENT_CALLS: string[] = [
  'postSos',
  'markSafe',
] satisfies (keyof Handlers)[];

type AnyHandler = (context: Context, call: object) => Promise<unknown>;

/** Every endpoint is authorised, limited and validated here, before its handler sees it. */
export function mountEndpoints(
  app: FastifyInstance,
  ordinary: Context,
  handlers: Handlers,
): void {
  const urgent = {...ordinary, db: ordinary.urgentDb};
  const encoder = new AnswerEncoder();
  app.decorateRequest('caller', null);
  for (const [name, endpoint] of Object.entries(ALL_ENDPOINTS)) {
    const handle = handlers[name as keyof Handlers] as AnyHandler;
    const context = URGENT_CALLS.includes(name) ? urgent : ordinary;
    const isRead = endpoint.method === 'GET' && endpoint.answer !== undefined;
    app.route({
      method: endpoint.method,
      url: endpoint.path,
      bodyLimit: endpoint.maxBodyBytes,
      // Before the body is read, so that a stranger cannot make the server parse one.
      onRequest: async request => {
        request.setDecorator(
          'caller',
          await admit(context, name, endpoint, request),
        );
      },
      handler: async (request, reply) => {
        const caller = request.getDecorator<Caller | null>('caller');
        const {params, query, body} = endpoint;
        let sharedBy: string | undefined;
        const call = {
          params: params && validate(params, request.params),
          query: query && validate(query, request.query),
          body: body && validate(body, request.body),
          caller,
          address: request.ip,
          reply,
          shareBy: (key: string) => (sharedBy = `${name} ${key}`),
        };
        try {
          const answer = await handle(context, call);
          const payload = isRead
            ? await encoder.encode(reply, answer, sharedBy)
            : answer;
          return reply.code(endpoint.status).send(payload);
        } catch (error) {
          throw await explainLostRace(context, caller, error);
        }
      },
    });
  }
}

async function admit(
  context: Context,
  name: string,
  {auth}: Endpoint,
  request: FastifyRequest,
): Promise<Caller | null> {
  const {limits, settings} = context;
  const header = request.headers.authorization;
  const token = /^Bearer +(\S+)$/i.exec(header ?? '')?.[1];

  if (auth === 'user' || (auth === 'optional' && header)) {
    const isUrgent = URGENT_CALLS.includes(name);
    return authenticate(
      context,
      token,
      isUrgent ? limits.urgentCallsByUser : limits.callsByUser,
    );
  }
  const {operatorToken} = settings;
  if (
    auth === 'operator' &&
    token &&
    operatorToken &&
    isSameSecret(token, operatorToken)
  )
    return null;
  // Each call has its own count, so that a flood of one uses up no other.
  const isOperators = auth === 'operator';
  await spend(
    limits.guestCallsByAddress,
    `${isOperators ? auth : name} ${request.ip}`,
  );
  if (isOperators) {
    throw new RequestRefused('unauthorized', {
      message: 'The operator token is missing or wrong.',
    });
  }
  return null;
}
