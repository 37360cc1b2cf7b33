import {setImmediate as nextTurn} from 'node:timers/promises';
import pLimit, {type LimitFunction} from 'p-limit';
import type {Socket} from 'socket.io';

const QUERIES_AT_ONCE = 8;
const MAX_WAITING_QUERIES = 50;

/** Past these, a phone is told to come back later. */
const MAX_WAITING = 10_000;
const LONGEST_WAIT_MS = 25_000;

const WAITING_IN_A_RUSH = 20;

/**
 * Node accepts one connection per turn of its loop. With this many turns to each phone that is
 * let in, accepting always outruns admitting, and an SOS never queues behind a returning crowd.
 */
const TURNS_PER_ADMISSION = 6;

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
  const oneByOne = pLimit(1);
  const answers = new WeakMap<Socket['conn'], Promise<boolean>>();

  async function admit(connection: Socket['conn'], giveUpAt: number) {
    if (connection.readyState !== 'open' || performance.now() > giveUpAt)
      return false;
    for (let turn = 0; turn < TURNS_PER_ADMISSION; turn++) await nextTurn();
    if (inTurn.pendingCount > MAX_WAITING_QUERIES) await inTurn(() => {});
    return true;
  }

  return {
    inTurn,
    hasRoom: () => oneByOne.pendingCount < MAX_WAITING,
    isRush: () => oneByOne.pendingCount > WAITING_IN_A_RUSH,
    wait(connection) {
      const answer =
        answers.get(connection) ??
        oneByOne(admit, connection, performance.now() + LONGEST_WAIT_MS);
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
