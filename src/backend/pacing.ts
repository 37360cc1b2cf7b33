import {setImmediate as nextTurn} from 'node:timers/promises';
import pLimit from 'p-limit';

export interface Pace {
  waiting(): number;
  /** Resolves when it is the caller's turn. `before` is awaited first, and holds up all who follow. */
  wait(before?: () => unknown): Promise<void>;
}

/** Lets a few callers through per turn of the event loop, so that a rush gets only the time that is left over. */
export function createPace(perTurn: number): Pace {
  const limit = pLimit(perTurn);
  return {
    waiting: () => limit.pendingCount,
    wait: before =>
      limit(async () => {
        await before?.();
        await nextTurn();
      }),
  };
}
