import {vertexSpot} from '../geo/measure';
import type {LatLng, Spot} from '../geo/types';
import {terrainHeightAt} from '../package/terrain';
import type {ResortPackage} from '../resort/model';
import {RADIANS} from './camera';
import {scaleAt} from '../geo/lines';
import {mainVillagesOf} from './landmarkScene';
import {runsOf} from './runs';

const BEARING_STEP_DEG = 15;
const PORTRAIT_ASPECT = 2.2;
/** How much looking at the slopes' faces counts against filling the screen. */
const FACING_WEIGHT = 1;

/** The share of the area's width, on either side, that counts as its edge. */
const EDGE_SHARE = 0.2;

const outlooks = new WeakMap<ResortPackage, number>();

/** Points that outline the skiing, without the box's empty corners. */
export function outlineOf(pkg: ResortPackage): LatLng[] {
  const lines = [
    ...pkg.lifts.map(({geometry}) => geometry),
    ...runsOf(pkg)
      .slice(0, 25)
      .map(({line}) => line),
  ];
  const ends = lines
    .flatMap(line => [line[0]!, line[line.length >> 1]!, line.at(-1)!])
    .map(vertexSpot);
  const villages = mainVillagesOf(pkg);
  return ends.length > 0 ? [...ends, ...villages] : [pkg.resort.centre];
}

/**
 * The bearing from which a painter of piste maps would show the area: facing
 * the mountain, so that slopes run down the screen, and filling an upright phone.
 */
export function outlookDeg(pkg: ResortPackage): number {
  if (!outlooks.has(pkg)) outlooks.set(pkg, findOutlook(pkg));
  return outlooks.get(pkg)!;
}

function findOutlook(pkg: ResortPackage): number {
  const {kx, ky} = scaleAt(pkg.resort.centre.lat);
  const uphill = {east: 0, north: 0, total: 1};
  for (const {geometry} of pkg.lifts) {
    const east = (geometry.at(-1)![0] - geometry[0]![0]) * kx;
    const north = (geometry.at(-1)![1] - geometry[0]![1]) * ky;
    uphill.east += east;
    uphill.north += north;
    uphill.total += Math.hypot(east, north);
  }
  const outline = outlineOf(pkg);
  const spanM = (east: number, north: number): number => {
    const along = outline.map(
      ({lng, lat}) => lng * kx * east + lat * ky * north,
    );
    return Math.max(...along) - Math.min(...along) + 1;
  };

  let best = {bearingDeg: 0, merit: -Infinity};
  for (let bearingDeg = 0; bearingDeg < 360; bearingDeg += BEARING_STEP_DEG) {
    const sin = Math.sin(bearingDeg * RADIANS);
    const cos = Math.cos(bearingDeg * RADIANS);
    const facing = (uphill.east * sin + uphill.north * cos) / uphill.total;
    const widthM = Math.max(
      spanM(cos, -sin),
      spanM(sin, cos) / PORTRAIT_ASPECT,
    );
    const merit = FACING_WEIGHT * facing - Math.log2(widthM);
    if (merit > best.merit) best = {bearingDeg, merit};
  }
  return best.bearingDeg;
}

const FACING_REACH_M = 500;
const LEAST_RISE_M = 40;

/** The same for one place: straight up the mountainside that it lies on. */
export function facingDeg(pkg: ResortPackage, {lat, lng}: LatLng): number {
  const {kx, ky} = scaleAt(lat);
  const heightAt = (east: number, north: number): number =>
    terrainHeightAt(pkg.terrain, {
      lng: lng + (east * FACING_REACH_M) / kx,
      lat: lat + (north * FACING_REACH_M) / ky,
    });
  const east = heightAt(1, 0) - heightAt(-1, 0);
  const north = heightAt(0, 1) - heightAt(0, -1);
  if (Math.hypot(east, north) < LEAST_RISE_M) return outlookDeg(pkg);
  return Math.round(Math.atan2(east, north) / RADIANS + 360) % 360;
}

/** For a place near the left or right edge of the area in that view, tells which way its middle lies. */
export function inwardSide(
  pkg: ResortPackage,
): (place: LatLng) => 'left' | 'right' | undefined {
  const {kx, ky} = scaleAt(pkg.resort.centre.lat);
  const angle = outlookDeg(pkg) * RADIANS;
  const [east, north] = [kx * Math.cos(angle), -ky * Math.sin(angle)];
  const acrossOf = ({lng, lat}: LatLng): number => lng * east + lat * north;
  const across = outlineOf(pkg).map(acrossOf);
  const [least, most] = [Math.min(...across), Math.max(...across)];
  return place => {
    const share = (acrossOf(place) - least) / (most - least);
    if (share < EDGE_SHARE) return 'right';
    return share > 1 - EDGE_SHARE ? 'left' : undefined;
  };
}

/** A good place to try the app from: near the top of the longest easy piste with a name. */
export function showcaseSpot(pkg: ResortPackage): Spot {
  const pistes = runsOf(pkg).filter(
    ({slopes: [{kind, shape}]}) => kind === 'piste' && shape === 'line',
  );
  const easy = pistes.find(
    ({slopes: [{name, difficulty}]}) => name && difficulty === 'blue',
  );
  const line = (easy ?? pistes[0])?.line;
  return line
    ? vertexSpot(line[Math.floor(line.length / 5)]!)
    : pkg.resort.centre;
}
