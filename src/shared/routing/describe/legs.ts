// Turns the edges of a trip into what a skier is told: legs, steps, junctions and warnings.

import type {Vertex} from '../../geo/types';
import {hasSign} from '../../resort/joinPistes';
import {isHarder} from '../../resort/levels';
import type {Lift, Slope} from '../../resort/model';
import {gapM} from '../../geo/lines';
import {liftOf, type Network, slopeOf} from '../network/network';
import type {Stretch} from '../ends/stretch';
import {nameKey} from '../../text/names';
import type {Leg, LiftLeg} from '../types';

/** Below these lengths, nobody would mention it. */
const SCRAP_M = {anything: 25, piste: 50, unnamedPiste: 300};
const AT_STATION_M = 5;
/** Maps draw a cable on past its last platform, to the wheel. A station this near the end is the end. */
const OVERRUN_M = 100;

export function legsOf(network: Network, stretches: Stretch[]): Leg[] {
  let startM = 0;
  return merged(
    stretches.map(stretch => {
      const leg = legOf(network, stretch, startM);
      startM += leg.lengthM;
      return leg;
    }),
  );
}

/** Folds each scrap into a neighbour. A harder piste keeps its own step unless it is crossed in a few strides. */
export function stepsOf(legs: Leg[]): Leg[] {
  const steps: Leg[] = [];
  let carried: Leg | null = null;
  legs.forEach((own, i) => {
    const leg: Leg = carried ? joined(carried, own, own) : own;
    const [before, after] = [steps.at(-1), legs[i + 1]];
    carried = null;
    if (
      before &&
      (isSameWay(before, leg) ||
        runTogether(before, leg) ||
        canAbsorb(before, own))
    ) {
      steps[steps.length - 1] = joined(before, leg, before);
    } else if (after && canAbsorb(after, own)) carried = leg;
    else steps.push(leg);
  });
  return steps;
}

/** Ground that two pistes share is a piste of its own, with both names: "Lac / Combe". */
function runTogether(a: Leg, b: Leg): boolean {
  if (a.kind !== 'slope' || b.kind !== 'slope') return false;
  const [namesA, namesB] = [a.slope.name.split('/'), b.slope.name.split('/')];
  return (
    namesA.length + namesB.length > 2 &&
    a.slope.difficulty === b.slope.difficulty &&
    namesA.some(name => namesB.map(nameKey).includes(nameKey(name)))
  );
}

function canAbsorb(host: Leg, leg: Leg): boolean {
  if (leg.kind === 'lift' || standsInFor(leg)) return false;
  if (leg.kind === 'walk' || host.kind !== 'slope')
    return leg.lengthM < SCRAP_M.anything;
  const {difficulty} = leg.slope;
  return (
    leg.lengthM < (hasSign(leg.slope) ? SCRAP_M.piste : SCRAP_M.unnamedPiste) &&
    leg.lengthM < host.lengthM &&
    !isHarder(difficulty, host.slope.difficulty)
  );
}

/** One piste in one colour. Pistes without a sign cannot be told apart in words, so they count as one. */
export function isSameStretch(a: Slope, b: Slope): boolean {
  return (
    a.difficulty === b.difficulty &&
    (a.pisteId === b.pisteId || (a.kind === b.kind && ![a, b].some(hasSign)))
  );
}

function isSameWay(a: Leg, b: Leg): boolean {
  return a.kind === 'slope' && b.kind === 'slope'
    ? isSameStretch(a.slope, b.slope)
    : a.kind === 'walk' && b.kind === 'walk';
}

function merged(legs: Leg[]): Leg[] {
  const result: Leg[] = [];
  for (const leg of legs) {
    const last = result.at(-1);
    if (last && isSameWay(last, leg) && ![last, leg].some(isOffNetwork)) {
      result[result.length - 1] = joined(last, leg, last);
    } else result.push(leg);
  }
  return result;
}

/** Two neighbours as one, named after `host`. */
function joined(a: Leg, b: Leg, host: Leg): Leg {
  const leg = {
    ...host,
    geometry: a.geometry.concat(b.geometry.slice(1)),
    startM: a.startM,
    lengthM: a.lengthM + b.lengthM,
    dropM: a.dropM + b.dropM,
    seconds: a.seconds + b.seconds,
  };
  if (leg.kind === 'walk') {
    leg.isOffNetwork = [a, b].some(isOffNetwork);
    leg.standsInFor = standsInFor(a) ?? standsInFor(b);
  }
  return leg;
}

function standsInFor(leg: Leg): Slope | null {
  return leg.kind === 'walk' ? leg.standsInFor : null;
}

function isOffNetwork(leg: Leg): boolean {
  return leg.kind === 'walk' && leg.isOffNetwork;
}

function legOf(network: Network, stretch: Stretch, startM: number): Leg {
  const {edge, geometry, lengthM, ms} = stretch;
  const dropM = geometry[0]![2] - geometry.at(-1)![2];
  const measures = {geometry, startM, lengthM, dropM, seconds: ms / 1000};
  const whole = network.edges[edge];
  if (whole?.kind === 'slope') {
    return {kind: 'slope', slope: slopeOf(network, edge), ...measures};
  }
  if (whole?.kind === 'lift') {
    const lift = liftOf(network, edge);
    const isUnderWay = geometry !== whole.geometry;
    const exit = exitOf(network, lift, geometry);
    return {kind: 'lift', lift, isUnderWay, ...exit, ...measures};
  }
  return {
    kind: 'walk',
    isOffNetwork: !whole,
    standsInFor: stretch.standsInFor ?? null,
    ...measures,
  };
}

function exitOf(
  {scale}: Network,
  lift: Lift,
  ride: Vertex[],
): Pick<LiftLeg, 'getOffAt' | 'stationsPassed'> {
  const isAt = (a: Vertex, b: Vertex) => gapM(scale, a, b) < AT_STATION_M;
  const [entry, exit] = [ride[0]!, ride.at(-1)!];
  const [foot, top] = [lift.geometry[0]!, lift.geometry.at(-1)!];
  const isEnd = (station: Vertex, end: Vertex, otherEnd: Vertex) =>
    gapM(scale, station, end) <
    Math.min(OVERRUN_M, gapM(scale, station, otherEnd) / 4);
  const stations = lift.midStations
    .map(index => lift.geometry[index]!)
    .filter(
      station => !isEnd(station, top, foot) && !isEnd(station, foot, top),
    );
  const stationsPassed = stations.filter(
    station =>
      !isAt(station, entry) &&
      !isAt(station, exit) &&
      ride.some(vertex => isAt(vertex, station)),
  ).length;
  if (isEnd(exit, top, foot)) return {getOffAt: 'top', stationsPassed};
  const getOffAt = isEnd(exit, foot, top) ? 'bottom' : 'mid_station';
  return {getOffAt, stationsPassed};
}
