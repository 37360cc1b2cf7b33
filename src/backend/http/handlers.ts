import type {FastifyReply} from 'fastify';
import type {AdminEndpoints} from '../../shared/contracts/admin';
import type {
  Answer,
  CheckedInput,
  Endpoint,
} from '../../shared/contracts/endpoint';
import type {Endpoints} from '../../shared/contracts/endpoints';
import type {Caller, Context} from '../context';

interface CallerBy {
  none: null;
  operator: null;
  optional: Caller | null;
  user: Caller;
}

type Call<E extends Endpoint> = CheckedInput<E> & {
  caller: CallerBy[E['auth']];
  /** The client's address, for limits only. */
  address: string;
  reply: FastifyReply;
  /** Lets calls that give the same key share one encoded answer. It must differ whenever the answer does. */
  shareBy(key: string): void;
};

type Handler<E extends Endpoint> = (
  context: Context,
  call: Call<E>,
) => Promise<E extends {answer: unknown} | {status: 204} ? Answer<E> : Buffer>;

type AllEndpoints = Endpoints & AdminEndpoints;

/** One handler per endpoint, typed by its contract. */
export type Handlers = {
  [Name in keyof AllEndpoints]: Handler<AllEndpoints[Name]>;
};
