import {rulerAt} from '../../shared/geo/measure';
import type {Bbox, Vertex} from '../../shared/geo/types';

/** Metres from the village square. */
export type Point = readonly [east: number, north: number];

/** In the French Alps, well away from every real area on the list. */
const VILLAGE = {lat: 44.8, lng: 6.25};
const METRES_PER_DEGREE = rulerAt(VILLAGE.lat);

/** A cut through the mountain from south to north. */
const PROFILE: readonly (readonly [north: number, heightM: number])[] = [
  [-2200, 2250],
  [-600, 1490], // the river
  [0, 1550], // the village
  [450, 1605], // the nursery slopes
  [1500, 1950],
  [1950, 2020], // the plateau
  [2750, 2260],
  [3800, 2720], // the crest
  [6000, 1800],
];

/** Peaks and spurs stand above the profile, and bowls lie below it. */
const SWELLS: readonly {at: Point; radiusM: number; riseM: number}[] = [
  {at: [120, 3700], radiusM: 480, riseM: 110},
  {at: [1600, 3650], radiusM: 420, riseM: 150},
  {at: [-1500, 3150], radiusM: 600, riseM: 160},
  {at: [-750, 3500], radiusM: 450, riseM: -110},
  {at: [1300, 1850], radiusM: 520, riseM: 70},
  {at: [2400, 1900], radiusM: 650, riseM: -120},
  {at: [-2100, 1000], radiusM: 600, riseM: 80},
  {at: [-1500, -200], radiusM: 600, riseM: -70},
  {at: [60, 0], radiusM: 280, riseM: -12},
];

/** Each step of the profile is a soft ramp, so that it has no kinks. */
function profileHeight(north: number): number {
  const ramp = (from: number) => {
    const run = north - from;
    return (run + Math.hypot(run, 120)) / 2;
  };
  let heightM = 0;
  PROFILE.forEach(([to, toHeight], index) => {
    const [from, fromHeight] = PROFILE[index - 1] ?? [to - 1, 0];
    heightM +=
      ((toHeight - fromHeight) * (ramp(from) - ramp(to))) / (to - from);
  });
  return heightM;
}

/** The height of the mountain where it is groomed: a bowl that faces south. */
export function smoothHeightM([east, north]: Point): number {
  const bowl = 1 + (east / 5000) ** 2;
  return SWELLS.reduce(
    (heightM, {at, radiusM, riseM}) =>
      heightM +
      riseM *
        Math.exp(-((east - at[0]) ** 2 + (north - at[1]) ** 2) / radiusM ** 2),
    profileHeight(north * bowl),
  );
}

export function toVertex(point: Point): Vertex {
  return [
    Number((VILLAGE.lng + point[0] / METRES_PER_DEGREE.kx).toFixed(6)),
    Number((VILLAGE.lat + point[1] / METRES_PER_DEGREE.ky).toFixed(6)),
    Number(smoothHeightM(point).toFixed(1)),
  ];
}

export function toBbox(southWest: Point, northEast: Point): Bbox {
  const [west, south] = toVertex(southWest);
  const [east, north] = toVertex(northEast);
  return [west, south, east, north];
}
