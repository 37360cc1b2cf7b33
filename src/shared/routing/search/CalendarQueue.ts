/** Buckets of 16 s hold two or three nodes of a large area. Anything after 18 hours shares the last. */
const BUCKET_SHIFT = 14;
const LAST_BUCKET = 4095;

/**
 * A priority queue of nodes, for times that only move forward: a short sorted
 * list per bucket of time. Without a JIT, a binary heap took half of each search.
 */
export class CalendarQueue {
  private readonly heads = new Int32Array(LAST_BUCKET + 1);
  /** Three numbers an entry: the next entry (0 for none), the time and the node. */
  private entries = new Int32Array(0);
  private end = 0;
  private size = 0;
  private current = 0;

  reset(maxPushes: number): void {
    const length = 3 * (maxPushes + 1);
    if (this.entries.length < length) this.entries = new Int32Array(length);
    this.heads.fill(0);
    this.end = this.size = this.current = 0;
  }

  /** `ms` must not be less than that of the node last popped. */
  push(node: number, ms: number): void {
    const {heads, entries} = this;
    const entry = (this.end += 3);
    this.size++;
    entries[entry + 1] = ms;
    entries[entry + 2] = node;
    let bucket = ms >> BUCKET_SHIFT;
    if (bucket > LAST_BUCKET) bucket = LAST_BUCKET;
    let before = 0;
    let after = heads[bucket]!;
    while (after !== 0 && entries[after + 1]! < ms) {
      after = entries[(before = after)]!;
    }
    entries[entry] = after;
    if (before === 0) heads[bucket] = entry;
    else entries[before] = entry;
  }

  /** The node with the least time, or -1 when none is left. */
  pop(): number {
    if (this.size === 0) return -1;
    this.size--;
    const {heads, entries} = this;
    let {current} = this;
    let entry;
    while ((entry = heads[current]!) === 0) this.current = ++current;
    heads[current] = entries[entry]!;
    return entries[entry + 2]!;
  }
}
