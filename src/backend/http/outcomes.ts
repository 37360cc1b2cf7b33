import type {FastifyInstance, FastifyReply} from 'fastify';
import {SERVER_TIME_HEADER} from '../../shared/contracts/endpoint';
import type {Context} from '../context';
import {SQL_STATE, sqlStateOf} from '../database/sqlState';
import {faultOf, type LogEntry} from '../log';
import {RequestRefused} from '../RequestRefused';

const failures = new WeakMap<FastifyReply, Pick<LogEntry, 'code' | 'fault'>>();

/** Fastify's own errors and unexpected ones quote the request or the query, so their text is dropped. */
function refusalFor(error: unknown): RequestRefused {
  if (error instanceof RequestRefused) return error;
  if (sqlStateOf(error) === SQL_STATE.diskFull)
    return new RequestRefused('unavailable', {
      message:
        'The database’s disk is full. Free some space, then restart the server.',
    });
  const {statusCode = 500} = Object(error) as {statusCode?: number};
  if (statusCode === 413) return new RequestRefused('too_large');
  if (statusCode === 403 || statusCode === 404)
    return new RequestRefused('not_found');
  if (statusCode >= 500) return new RequestRefused('internal');
  return new RequestRefused('invalid_input', {
    message: 'The address or the JSON body is malformed.',
  });
}

/** Sets the reply's status for an error, notes it for the log, and gives what the caller may be told. */
export function refuse(
  reply: FastifyReply,
  error: unknown,
): RequestRefused['answer'] {
  const {status, answer} = refusalFor(error);
  failures.set(reply, {
    code: answer.code,
    fault:
      status >= 500 && !(error instanceof RequestRefused)
        ? faultOf(error)
        : undefined,
  });
  reply.code(status).header('cache-control', 'no-store');
  if (answer.retryAfterS) reply.header('retry-after', answer.retryAfterS);
  return answer;
}

/** What every reply has in common, and its line in the log. */
export function handleOutcomes(
  app: FastifyInstance,
  {log, now}: Context,
): void {
  app.addHook('onRequest', (_request, reply, done) => {
    reply.header('cache-control', 'no-store');
    reply.header(SERVER_TIME_HEADER, now().toISOString());
    done();
  });
  app.setErrorHandler((error, _request, reply) =>
    reply.type('application/json').send(refuse(reply, error)),
  );
  app.addHook('onResponse', (request, reply, done) => {
    log({
      source: `${request.method} ${request.routeOptions.url ?? '(no route)'}`,
      status: reply.statusCode,
      ms: Math.round(reply.elapsedTime),
      ...failures.get(reply),
    });
    done();
  });
}
