/** How far a phone has followed a resort's reports or status, so that older news never undoes newer. */
export class FeedCursor {
  /** Every change up to this revision is held. Undefined until the first answer. */
  private complete: number | undefined;
  /** The items of which something newer is held. */
  private readonly ahead = new Map<string, number>();

  /** For the query that asks what has changed. */
  get since(): string | undefined {
    return this.complete?.toString();
  }

  /** Takes an answer's revision, or nothing to start afresh. */
  reset(revision?: number): void {
    this.complete = revision;
    this.ahead.clear();
  }

  /** Whether this state of an item is no older than what is held. If so, it counts as held. */
  accept(id: string, revision = Infinity): boolean {
    const isOld =
      revision <= (this.complete ?? -1) || revision < (this.ahead.get(id) ?? 0);
    if (!isOld && revision < Infinity) this.ahead.set(id, revision);
    return !isOld;
  }

  /** Moves on past an event. False if one before it was missed, so that only an answer can help. */
  advance({revision, after}: {revision?: number; after?: number}): boolean {
    if (
      this.complete === undefined ||
      revision === undefined ||
      after === undefined
    )
      return true;
    if (after > this.complete) return false;
    this.complete = Math.max(this.complete, revision);
    return true;
  }
}
