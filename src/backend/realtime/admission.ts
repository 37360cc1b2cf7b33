import pLimit, {type LimitFunction} from 'p-limit';
import type {Socket} from 'socket.io';
import {createPace} from '../pacing';

const QUERIES_AT_ONCE = 50;
const MAX_WAITING_QUERIES = 50;

/** Past these, a phone is told to come back later. */
const MAX_WAITING = 10_000;
const LONGEST_WAIT_MS = 25_000;

const WAITING_IN_A_RUSH = 20;

const ADMISSIONS_PER_TURN = 3;

export interface Admission {
  hasRoom(): boolean;
  isRush(): boolean;
  /** Resolves when a new connection may join its channels, or to false if it should come back later. */
  wait(connection: Socket['conn']): Promise<boolean>;
  /** Runs a new connection's work on the database, a few at a time. */
  inTurn: LimitFunction;
}

/** Lets connections in as fast as the server has time for, and no faster. */
export function createAdmission(): Admission {
  const inTurn = pLimit(QUERIES_AT_ONCE);
  const pace = createPace(ADMISSIONS_PER_TURN);
  const answers = new WeakMap<Socket['conn'], Promise<boolean>>();

  async function admit(): Promise<boolean> {
    const giveUpAt = performance.now() + LONGEST_WAIT_MS;
    await pace.wait(
      () => inTurn.pendingCount > MAX_WAITING_QUERIES && inTurn(() => {}),
    );
    return performance.now() < giveUpAt;
  }

  return {
    inTurn,
    hasRoom: () => pace.waiting() < MAX_WAITING,
    isRush: () => pace.waiting() > WAITING_IN_A_RUSH,
    wait(connection) {
      const answer = answers.get(connection) ?? admit();
      answers.set(connection, answer);
      return answer;
    },
  };
}

/** Makes the packets that leave together, as in a replay, cost one system call instead of one each. */
export function gatherWrites(connection: Socket['conn']): void {
  const line = connection.request.socket;
  connection.on('flush', ({length}: unknown[]) => {
    if (length < 2) return;
    line.cork();
    process.nextTick(() => line.uncork());
  });
}
