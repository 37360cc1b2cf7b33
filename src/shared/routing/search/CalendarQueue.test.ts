import fc from 'fast-check';
import {CalendarQueue} from './CalendarQueue';

test('pops in order of time, from a moment to days ahead, however often it is reused', () => {
  const queue = new CalendarQueue();
  const delay = fc.oneof(fc.nat(3), fc.nat(50_000), fc.nat(50_000_000));
  fc.assert(
    fc.property(fc.array(fc.array(delay), {maxLength: 15}), rounds => {
      queue.reset(rounds.flat().length);
      const waiting = new Map();
      let [now, node] = [0, 0];
      for (const delays of rounds) {
        for (const ms of delays) {
          waiting.set(node, now + ms);
          queue.push(node++, now + ms);
        }
        const popped = queue.pop();
        expect(waiting.get(popped) ?? Infinity).toBe(
          Math.min(...waiting.values()),
        );
        now = waiting.get(popped) ?? now;
        waiting.delete(popped);
      }
    }),
  );
});
