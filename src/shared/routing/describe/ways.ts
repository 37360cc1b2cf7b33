// What a skier is told to follow from some point of a route. It reads the legs, never the
// steps: a step swallows scraps of other pistes, and a fork onto one of those must say so.

import {hasSign} from '../../resort/joinPistes';
import type {Stretch} from '../ends/stretch';
import type {Network} from '../network/network';
import type {Leg, Route, RoutePiece} from '../types';

/** What happens within this distance is one move to a skier, and a shorter leg is not worth naming. */
export const ONE_MOVE_M = 30;
const ROUNDING_M = 0.01;

export interface WayAhead {
  /** Its `lengthM` is what is left of it. */
  leg: Leg;
  /** Where a walk, or a piste without a sign, leads. Null where that is a stop or the destination. */
  towards: Leg | null;
}

export const endOf = ({startM, lengthM}: Leg): number => startM + lengthM;

/** The first lift or leg of some length that begins within one move, else the longest there. */
export function legToFollow(legs: readonly Leg[], atM: number): Leg {
  const restM = (leg: Leg) => endOf(leg) - Math.max(atM, leg.startM);
  const ahead = legs.filter(
    leg => leg.startM < atM + ONE_MOVE_M && endOf(leg) > atM + ROUNDING_M,
  );
  return (
    ahead.find(leg => leg.kind === 'lift' || restM(leg) >= ONE_MOVE_M) ??
    ahead.sort((a, b) => restM(b) - restM(a))[0] ??
    legs.at(-1)!
  );
}

/** It looks no further than `untilM`, the next stop. */
export function wayAhead(
  route: Route,
  atM: number,
  untilM = Infinity,
): WayAhead {
  const legs = route.legs.filter(
    ({startM}, i) => i === 0 || startM < untilM - ROUNDING_M,
  );
  const leg = legToFollow(legs, atM);
  const startM = Math.max(atM, leg.startM);
  const isGoal = (other: Leg) =>
    other.kind === 'lift' ||
    (other.kind === 'slope' &&
      other.lengthM >= ONE_MOVE_M &&
      (leg.kind === 'walk' || hasSign(other.slope)));
  const needsGoal =
    leg.kind === 'walk' || (leg.kind === 'slope' && !hasSign(leg.slope));
  const later = needsGoal ? legs.slice(legs.indexOf(leg) + 1) : [];
  // Walks that follow each other are one to whoever walks them.
  const afterWalks = later.find(({kind}) => kind !== 'walk');
  const endM =
    leg.kind === 'walk'
      ? (afterWalks?.startM ?? endOf(legs.at(-1)!))
      : endOf(leg);
  return {
    leg: {...leg, startM, lengthM: endM - startM},
    towards: later.find(isGoal) ?? null,
  };
}

export function piecesOf(network: Network, stretches: Stretch[]): RoutePiece[] {
  const pieces: RoutePiece[] = [];
  let endM = 0;
  for (const {edge, lengthM} of stretches) {
    const id = network.edges[edge]?.refId;
    const last = pieces.at(-1);
    const startM = endM;
    endM += lengthM;
    if (id && last?.id === id && last.endM === startM) last.endM = endM;
    else if (id) pieces.push({id, startM, endM});
  }
  return pieces;
}
