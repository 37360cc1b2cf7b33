import {canLeaveBy, outwardMs} from '../ends/access';
import type {Place} from '../ends/place';
import type {Rules} from '../search/rules';
import {search, type Tree, UNREACHED} from '../search/search';
import {approachesTo} from './Reach';

/** How a skier gets to one goal from anywhere: a `Reach`, backwards. */
export class Approach {
  readonly tree: Tree;

  constructor(
    readonly rules: Rules,
    readonly goal: Place,
  ) {
    this.tree = search(rules, approachesTo(rules, goal), {isBackward: true});
  }

  /** The best node by which to leave a place, and the tree's time there with the way to it added. */
  departureFrom({accesses}: Place): {node: number; ms: number} | null {
    const {rules, tree} = this;
    let least = UNREACHED;
    let node = -1;
    for (let i = 0; i < accesses.length; i++) {
      const access = accesses[i]!;
      const onward = tree.ms[access.head]!;
      if (onward + access.outward.ms >= least) continue;
      const ms = onward + outwardMs(rules, access);
      if (ms < least && canLeaveBy(rules, access)) {
        least = ms;
        node = access.head;
      }
    }
    return node < 0 ? null : {node, ms: least};
  }
}
