import {createAdapter} from '@socket.io/postgres-adapter';
import pg from 'pg';
import {faultOf, type Log} from '../log';

/**
 * Socket.IO's Postgres adapter, which carries events between servers.
 *
 * It listens on a connection of our making: one taken from the pool would
 * never be given back if it broke, or if the server closed while it was opening.
 */
export class PostgresRelay {
  readonly adapter: ReturnType<typeof createAdapter>;
  private listener: pg.Client | null = null;
  private isClosed = false;

  /** Events sent while the connection is down are lost, so `onResumed` is called once there is a new one. */
  constructor(
    private readonly pool: pg.Pool,
    private readonly log: Log,
    private readonly onResumed: () => void,
  ) {
    const source = {
      connect: () => this.connect(),
      query: pool.query.bind(pool),
    };
    this.adapter = createAdapter(source as pg.Pool, {
      errorHandler: this.report,
    });
  }

  async close(): Promise<void> {
    this.isClosed = true;
    await this.listener?.end();
  }

  private readonly report = (error: unknown): void =>
    this.log({source: 'relay', fault: faultOf(error)});

  private async connect(): Promise<pg.PoolClient> {
    // A refusal would make the adapter try again for ever.
    if (this.isClosed) return new Promise(() => {});
    const client = new pg.Client(this.pool.options).on('error', this.report);
    // The client drains once the adapter's LISTEN has run.
    if (this.listener) client.once('drain', this.onResumed);
    // After a failed LISTEN the adapter connects twice, and would hear everything twice.
    void this.listener?.removeAllListeners('end').end();
    this.listener = client;
    await client.connect();
    return Object.assign(client, {release: () => {}});
  }
}
