import {setImmediate as nextTurn} from 'node:timers/promises';
import pLimit, {type LimitFunction} from 'p-limit';
import type {Socket} from 'socket.io';

const QUERIES_AT_ONCE = 8;
const MAX_WAITING_QUERIES = 50;

/** The app gives a connection 10 s. */
const LONGEST_WAIT_MS = 7000;

/**
 * Node accepts one connection per turn of its loop. With this many turns to each phone that is
 * let in, accepting always outruns admitting, and an SOS never queues behind a returning crowd.
 */
const TURNS_PER_ADMISSION = 12;

export interface Admission {
  /** Resolves when a new connection may open, or to false if it should come back later. */
  wait(): Promise<boolean>;
  /** Runs a new connection's work on the database, a few at a time. */
  inTurn: LimitFunction;
}

/** Lets connections in as fast as the server has time for, and no faster. */
export function createAdmission(): Admission {
  const inTurn = pLimit(QUERIES_AT_ONCE);
  const oneByOne = pLimit(1);
  return {
    inTurn,
    wait() {
      const giveUpAt = performance.now() + LONGEST_WAIT_MS;
      return oneByOne(async () => {
        if (performance.now() > giveUpAt) return false;
        for (let turn = 0; turn < TURNS_PER_ADMISSION; turn++) await nextTurn();
        if (inTurn.pendingCount > MAX_WAITING_QUERIES) await inTurn(() => {});
        return true;
      });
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
