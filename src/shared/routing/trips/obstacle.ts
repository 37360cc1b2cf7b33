import type {Place} from '../ends/place';
import type {Arrival, Reach} from './Reach';
import {UNREACHED} from '../search/search';
import {directWalk} from '../ends/shortcuts';
import {replacesPiste} from '../ends/walks';

/**
 * The edge that keeps the stricter rules from an arrival that the eased ones
 * allow, or -1. It is the one by which the way last leaves what the stricter
 * rules reach: barred edges before that are mere short cuts.
 */
export function obstacleOn(
  arrival: Arrival,
  place: Place,
  stricter: Reach,
  eased: Reach,
  lifted: number,
): number {
  const {traits} = eased.rules;
  const isBarred = (edge: number) => edge >= 0 && (traits[edge]! & lifted) > 0;
  return (
    edgesBeyond(stricter, eased, arrival).find(isBarred) ??
    pistesUnderWalks(stricter, place).find(isBarred) ??
    -1
  );
}

/** The end of the eased way, from the last node that the stricter rules reach. */
function edgesBeyond(
  stricter: Reach,
  {rules, tree, departures}: Reach,
  {access, shortcut}: Arrival,
): number[] {
  if (!access) return shortcut.map(({edge}) => edge);
  const backwards = [access.edge];
  for (let node = access.tail; stricter.tree.ms[node] === UNREACHED;) {
    const via = tree.via[node]!;
    if (via < 0) {
      const first = departures[~via]!.stretches.map(({edge}) => edge);
      return first.concat(backwards.reverse());
    }
    backwards.push(via);
    node = rules.network.tail[via]!;
  }
  return backwards.reverse();
}

/** The pistes that a first or last walk would stand in for. */
function pistesUnderWalks({rules, origin}: Reach, place: Place): number[] {
  return [
    directWalk(rules.network, origin.place, place),
    ...place.accesses.map(({inward}) => inward),
    ...origin.place.accesses.map(({outward}) => outward),
  ].flatMap(walk =>
    walk && replacesPiste(rules, walk) ? walk.pistes!.flat() : [],
  );
}
