import {randomUUID} from 'node:crypto';
import pRetry from 'p-retry';
import pg from 'pg';
import {coalesced, GATHERING_MS} from '../coalesced';
import {faultOf, type Log} from '../log';

const CHANNEL = 'ski_guide';

/** PostgreSQL refuses a notification of 8,000 bytes. */
const MAX_NOTICE_BYTES = 7800;
const SILENT_BEATS_TO_GIVE_UP = 3;

interface Notice<Message> {
  from: string;
  /** Counts a server's notices, so that the others can tell when one was lost. */
  number?: number;
  messages: Message[];
}

interface RelayOptions<Message> {
  pool: pg.Pool;
  log: Log;
  heartbeatMs: number;
  onMessage(message: Message): void;
  /** Called once this server hears the others again, if it may have missed something. */
  onMissed(): void;
}

/**
 * Carries messages between servers, in order, through LISTEN and NOTIFY.
 *
 * A listening connection can die without a sign. So each server notifies on a steady beat,
 * and one that stops hearing even itself takes a new connection.
 */
export class PostgresRelay<Message> {
  isListening = false;
  private readonly id = randomUUID();
  private listener: pg.Client | null = null;
  private silentBeats = 0;
  private timer: ReturnType<typeof setInterval> | undefined;
  private waiting: string[] = [];
  private sentCount = 0;
  private readonly lastNumberFrom = new Map<string, number>();

  constructor(private readonly options: RelayOptions<Message>) {}

  async start(): Promise<void> {
    await Promise.all([this.listen(), this.flush()]);
    this.timer = setInterval(() => this.beat(), this.options.heartbeatMs);
  }

  /** Messages that gather while one lot is on its way leave together. */
  send(message: Message): void {
    this.waiting.push(JSON.stringify(message));
    void this.flush();
  }

  /** Waits behind nothing, and rejects unless the database has taken it. */
  async sendNow(message: Message): Promise<void> {
    await this.notify([JSON.stringify({from: this.id, messages: [message]})]);
  }

  async close(): Promise<void> {
    clearInterval(this.timer);
    this.dropListener();
    await this.flush();
  }

  private readonly report = (error: unknown): void =>
    this.options.log({source: 'relay', fault: faultOf(error)});

  private notify(notices: string[]): Promise<unknown> {
    return this.options.pool.query({
      name: 'relay_notify',
      text: `select pg_notify('${CHANNEL}', notice) from unnest($1::text[]) as notice`,
      values: [notices],
    });
  }

  /** With nothing waiting, it sends the empty notice that is the heartbeat. */
  private readonly flush = coalesced(async () => {
    const lots: string[][] = [[]];
    let bytes = 0;
    for (const message of this.waiting.splice(0)) {
      const size = Buffer.byteLength(message) + 1;
      if ((bytes += size) > MAX_NOTICE_BYTES) {
        lots.push([]);
        bytes = size;
      }
      lots.at(-1)!.push(message);
    }
    const notices = lots.map(
      lot =>
        `{"from":"${this.id}","number":${++this.sentCount},"messages":[${lot.join()}]}`,
    );
    await pRetry(() => this.notify(notices), {
      retries: 2,
      minTimeout: 50,
    }).catch(this.report);
  }, GATHERING_MS);

  private receive({from, number, messages}: Notice<Message>): void {
    this.silentBeats = 0;
    if (from === this.id) return;
    if (number !== undefined) {
      const last = this.lastNumberFrom.get(from) ?? number - 1;
      if (number <= last) return;
      this.lastNumberFrom.set(from, number);
      if (number > last + 1) this.options.onMissed();
    }
    for (const message of messages) this.options.onMessage(message);
  }

  private beat(): void {
    void this.flush();
    if (this.listener && ++this.silentBeats <= SILENT_BEATS_TO_GIVE_UP) return;
    if (this.listener)
      this.options.log({source: 'relay', code: 'listener_silent'});
    this.listenAgain();
  }

  private listenAgain(): void {
    this.dropListener();
    this.listen().then(this.options.onMissed, this.report);
  }

  private dropListener(): void {
    // A polite goodbye would wait for ever on a dead line.
    this.listener?.removeAllListeners('end').connection.stream.destroy();
    this.listener = null;
    this.isListening = false;
  }

  private async listen(): Promise<void> {
    const client = new pg.Client(this.options.pool.options);
    this.listener = client;
    this.silentBeats = 0;
    this.lastNumberFrom.clear();
    client.on('error', error => this.listener === client && this.report(error));
    client.on('notification', ({payload = ''}) => {
      try {
        this.receive(JSON.parse(payload));
      } catch (error) {
        this.report(error);
      }
    });
    try {
      await client.connect();
      await client.query(`listen ${CHANNEL}`);
    } catch (error) {
      if (this.listener === client) this.dropListener();
      throw error;
    }
    client.once('end', () => this.listenAgain());
    this.isListening = true;
  }
}
