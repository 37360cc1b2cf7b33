import {rulerAt} from '../src/shared/geo/measure';
import type {Bbox, Line, Vertex} from '../src/shared/geo/types';
import {joinPistes} from '../src/shared/resort/joinPistes';
import type {
  GraphEdge,
  Landmark,
  Lift,
  Poi,
  ResortPackage,
  Slope,
} from '../src/shared/resort/model';

/**
 * Invented packages of a few pistes, for tests of one oddity each. Points are
 * given in metres east and north of an origin, and everything is known by its name.
 */

type Point = [east: number, north: number, heightM: number];

interface Sketch {
  points: Record<string, Point>;
  /** `via` lists points, such as "top fork foot". Each step between them is an edge. */
  pistes?: Record<string, Partial<Slope> & {via: string}>;
  /** `via` lists the stations from the bottom up. */
  lifts?: Record<string, Partial<Lift> & {via: string; ridesDown?: boolean}>;
  /** Each is walked both ways, and covers the ground of the piste `on`. */
  links?: {via: string; on?: string}[];
  pois?: Record<string, Partial<Poi> & {at: Point}>;
  landmarks?: Record<string, Partial<Landmark> & {at: Point}>;
  /** By default the ground rises one metre in five to the north. */
  ground?: (east: number, north: number) => number;
}

const resortId = 'sketch';
const ORIGIN: [number, number] = [7, 46];
const REACH_M = 5000;
const GRID = 101;
const ruler = rulerAt(ORIGIN[1]);

export function spotAt(east: number, north: number, altitudeM?: number) {
  const [lng, lat] = ruler.offset(ORIGIN, east, north);
  return {lat, lng, altitudeM};
}

function vertexAt([east, north, heightM]: Point): Vertex {
  const {lat, lng} = spotAt(east, north);
  return [lng, lat, heightM];
}

export function sketchResort(sketch: Sketch): ResortPackage {
  const {ground = (_, north) => 1000 + north / 5} = sketch;
  const lineVia = (names: string[]): Line =>
    names.map(name => vertexAt(sketch.points[name]!));

  const edges: GraphEdge[] = [];
  const addEdge = (
    kind: GraphEdge['kind'],
    names: string[],
    owner?: Slope | Lift,
  ) => {
    const geometry = lineVia(names);
    edges.push({
      id: `${kind} ${names.join(' ')}`,
      resortId,
      fromNode: names[0]!,
      toNode: names.at(-1)!,
      kind,
      refId: owner?.id ?? '',
      lengthM: ruler.lineDistance(geometry.map(([lng, lat]) => [lng, lat])),
      dropM: geometry[0]![2] - geometry.at(-1)![2],
      difficulty: owner && 'difficulty' in owner ? owner.difficulty : null,
      geometry,
    });
  };

  const slopes = Object.entries(sketch.pistes ?? {}).map(
    ([id, {via, ...fields}]) => {
      const names = via.split(' ');
      const slope: Slope = {
        ...{
          id,
          resortId,
          name: id,
          otherNames: [],
          ref: null,
          status: 'unknown',
        },
        pisteId: id,
        ...{difficulty: 'blue', isEstimated: false, isTwoWay: false},
        ...{kind: 'piste', shape: 'line', geometry: lineVia(names), ...fields},
      };
      names.slice(1).forEach((name, i) => {
        addEdge('slope', [names[i]!, name], slope);
      });
      return slope;
    },
  );

  const lifts = Object.entries(sketch.lifts ?? {}).map(
    ([id, {via, ridesDown, ...fields}]) => {
      const names = via.split(' ');
      const lift: Lift = {
        ...{
          id,
          resortId,
          name: id,
          otherNames: [],
          ref: null,
          status: 'unknown',
        },
        ...{type: 'chair', isFunicular: false, opensAt: null, closesAt: null},
        ...{timetable: [], rideSeconds: null},
        midStations: names.slice(2).map((_, i) => i + 1),
        geometry: lineVia(names),
        ...fields,
      };
      for (let entry = 0; entry < names.length; entry++) {
        for (let exit = entry + 1; exit < names.length; exit++) {
          const ride = names.slice(entry, exit + 1);
          addEdge('lift', ride, lift);
          if (ridesDown) addEdge('lift', ride.reverse(), lift);
        }
      }
      return lift;
    },
  );

  for (const {via, on} of sketch.links ?? []) {
    const covered = slopes.find(({id}) => id === on);
    addEdge('link', via.split(' '), covered);
    addEdge('link', via.split(' ').reverse(), covered);
  }

  const pois = Object.entries(sketch.pois ?? {}).map(
    ([id, {at, ...fields}]): Poi => ({
      ...{id, resortId, name: id, otherNames: [], category: 'restaurant'},
      ...{...spotAt(at[0], at[1]), altitudeM: at[2], isInsideVenue: false},
      ...{openingHours: null, phone: null, website: null, ...fields},
    }),
  );

  const landmarks = Object.entries(sketch.landmarks ?? {}).map(
    ([id, {at, ...fields}], rank): Landmark => ({
      ...{
        id,
        name: id,
        otherNames: [],
        kind: 'village',
        rank,
        isHeightEstimated: false,
      },
      ...{...spotAt(at[0], at[1]), altitudeM: at[2], ...fields},
    }),
  );

  const [low, high] = [spotAt(-REACH_M, -REACH_M), spotAt(REACH_M, REACH_M)];
  const bbox: Bbox = [low.lng, low.lat, high.lng, high.lat];
  const metres = (step: number) => (step * 2 * REACH_M) / (GRID - 1) - REACH_M;
  const heights = Int16Array.from({length: GRID * GRID}, (_, i) =>
    ground(metres(i % GRID), -metres(Math.floor(i / GRID))),
  );
  return {
    resort: {
      ...{id: resortId, name: 'Sketch', country: 'CH', secondCountry: null},
      ...{bbox, centre: {lng: ORIGIN[0], lat: ORIGIN[1]}},
      ...{timezone: 'Europe/Zurich', isPractice: true},
    },
    ...{slopes: joinPistes(slopes), lifts, pois, landmarks, edges},
    terrain: {bbox, columns: GRID, rows: GRID, isSurveyed: true, heights},
    cover: {shapes: []},
    listedNames: [],
    ...{credits: [], notice: '', dataDate: null},
  };
}

type Piece = Partial<Slope> & {east?: number; top?: number; foot?: number};

/** Loose slopes without a name unless given one. Each runs due south, from `top` to `foot` metres north. */
export function sketchPieces(pieces: Record<string, Piece>): ResortPackage {
  const sketch: Required<Pick<Sketch, 'points' | 'pistes'>> = {
    points: {},
    pistes: {},
  };
  for (const [id, piece] of Object.entries(pieces)) {
    const {east = 0, top = 300, foot = 0, ...slope} = piece;
    sketch.points[`${id}-top`] = [east, top, 1000 + top / 5];
    sketch.points[`${id}-foot`] = [east, foot, 1000 + foot / 5];
    sketch.pistes[id] = {via: `${id}-top ${id}-foot`, name: '', ...slope};
  }
  return sketchResort(sketch);
}

/** A moment on a winter's day, on the sketch's clocks. */
export function winterDayAt(clock: string): number {
  return Date.parse(`2027-01-06T${clock}:00+01:00`);
}
