import {coalesced, GATHERING_MS} from '../coalesced';
import type {Database} from './types';

/** For a query that a crowd makes all the time: the inputs of a moment go in one statement, whose result all get. */
export function batched<Input, Result>(
  work: (db: Database, inputs: Input[]) => Promise<Result>,
): (db: Database, input: Input) => Promise<Result> {
  const batches = new WeakMap<
    Database,
    {inputs: Input[]; run(): Promise<Result>}
  >();
  return (db, input) => {
    let batch = batches.get(db);
    if (!batch) {
      const inputs: Input[] = [];
      batch = {
        inputs,
        run: coalesced(() => work(db, inputs.splice(0)), GATHERING_MS),
      };
      batches.set(db, batch);
    }
    batch.inputs.push(input);
    return batch.run();
  };
}
