import type {LatLng, LngLat, Vertex} from '../shared/geo/types';
import type {Period} from '../shared/resort/model';
import type {
  Difficulty,
  LiftType,
  PoiCategory,
} from '../shared/resort/vocabulary';

/** A point as a source gives it, rounded to 6 decimals. Its height may be missing. */
export type RawVertex = LngLat;

/**
 * A piste's line, or the outline of a piste area. Everything that follows from
 * tags is decided here; direction and joins follow from the geometry, later.
 */
export interface SourceRun<V = Vertex> {
  /** From the OSM id, such as `w123`, with a suffix where several share one. */
  id: string;
  /** Empty when there is none. Never the name of a circuit. */
  name: string;
  otherNames: readonly string[];
  ref: string | null;
  /** Off-piste runs are drawn but never routed. A ski route's grade is black. */
  kind: 'piste' | 'ski_route' | 'off_piste';
  use: 'downhill' | 'connection' | 'snow_park';
  /** Null when no tag gives one. */
  grade: Difficulty | null;
  shape: 'line' | 'area';
  /** In the order drawn. An area is one closed ring. */
  geometry: V[];
  /** The islands of trees, rock or buildings within an area. */
  holes?: RawVertex[][];
  isTaggedTwoWay: boolean;
  /** `unknown` where the source does not carry the tunnel and bridge tags. */
  level: 'ground' | 'tunnel' | 'bridge' | 'unknown';
  /** Tagged as a tunnel or a bridge, and not merely as passing under or over something. */
  isOffGround?: boolean;
  /** The route relations, such as `r45`, that the run belongs to. */
  relationIds: string[];
  /** The run belongs to a circuit, so it may follow a lift's line. */
  isInCircuit: boolean;
}

export interface SourceStation<V = Vertex> {
  name: string;
  /** On or beside the lift's line. */
  at: V;
  /** Null when no tag says. */
  allowsEntry: boolean | null;
  allowsExit: boolean | null;
}

/** A lift that skiers may ride, or one piece of a railway. */
export interface SourceLift<V = Vertex> {
  id: string;
  name: string;
  otherNames: readonly string[];
  ref: string | null;
  type: LiftType;
  /** A funicular or mountain railway, which may come in many pieces. */
  isFunicular: boolean;
  /** In the order drawn. */
  geometry: V[];
  /** Null when no tag says. */
  taggedDirection: 'one_way' | 'two_way' | null;
  /** Mapped stations, at the ends or between them, in no order. */
  stations: SourceStation<V>[];
  /** `HH:MM`. These four are as in the package's `Lift`. */
  opensAt: string | null;
  closesAt: string | null;
  timetable: readonly Period[];
  rideSeconds: number | null;
}

/** A walk that the operator has checked on the ground. */
export interface SourceLink<V = Vertex> {
  id: string;
  name: string;
  /** The start and the end. */
  geometry: V[];
  isTwoWay: boolean;
}

export interface SourcePlace extends LatLng {
  id: string;
  category: PoiCategory;
  name: string;
  otherNames: readonly string[];
  /** From the source. The heights stage fills in the rest. */
  altitudeM: number | null;
  isInsideVenue: boolean;
  openingHours: string | null;
  phone: string | null;
  website: string | null;
}

/** What runs, lifts and links have in common, before they have heights. */
export interface Drawn {
  id: string;
  name: string;
  geometry: RawVertex[];
}

/** Something in the sources that the package does not carry. */
export interface LeftOut {
  what: 'run' | 'lift' | 'link' | 'place' | 'feature';
  id: string;
  name: string;
  /** A short phrase that is the same for all of a kind, such as "nordic trail". */
  reason: string;
}

/** The pistes, lifts and walks of one resort, whichever sources they came from, sorted by id. */
export interface SourceModel<V = Vertex> {
  resortId: string;
  runs: SourceRun<V>[];
  lifts: SourceLift<V>[];
  links: SourceLink<V>[];
}
