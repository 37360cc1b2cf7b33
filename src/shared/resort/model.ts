// What a ski area consists of. A package holds one, and everything else is derived from it.

import type {Bbox, LatLng, Line, LngLat} from '../geo/types';
import type {
  CoverKind,
  Difficulty,
  LandmarkKind,
  LiftType,
  PoiCategory,
  Status,
} from './vocabulary';

export interface ResortInfo {
  id: string;
  name: string;
  /** ISO 3166 code. Areas outside the fixed list may lie in any country. */
  country: string;
  secondCountry: string | null;
  bbox: Bbox;
  centre: LatLng;
  timezone: string;
  /** True for the invented practice area, which the app labels as such. */
  isPractice: boolean;
}

/** One piece of a piste, as map data cuts it. Its names and number are the whole piste's. */
export interface Slope {
  id: string;
  resortId: string;
  /** The id of the slope that stands for the whole piste. See `joinPistes`. */
  pisteId: string;
  /** Empty when the piste has no name. */
  name: string;
  /** Translations, old names and other spellings, by which it is also found. */
  otherNames: readonly string[];
  /** The number on the piste's signs. */
  ref: string | null;
  difficulty: Difficulty;
  /** The source gave no grade, so it was worked out from the steepness. */
  isEstimated: boolean;
  /** Off-piste runs are drawn but never routed. */
  kind: 'piste' | 'ski_route' | 'off_piste';
  shape: 'line' | 'area';
  /** A line runs downhill; an area's outline is a closed ring. */
  geometry: Line;
  isTwoWay: boolean;
  status: Status;
}

/** `HH:MM` on the resort's clocks. A closing may be `24:00`, or earlier than the opening and so past midnight. */
export interface Span {
  opensAt: string;
  closesAt: string;
}

/** A lift's hours on some days of the year. */
export interface Period {
  /** `MM-DD`, both included. A season may run over the new year. */
  from: string;
  until: string;
  /** A bit for each day of the week, Monday the lowest. */
  weekdays: number;
  /** Empty if the lift does not run, and null if it runs at unknown hours. */
  spans: readonly Span[] | null;
  /** It adds to the earlier periods that cover a day, as night skiing does. Otherwise it replaces them. */
  isAdded: boolean;
}

export interface Lift {
  id: string;
  resortId: string;
  name: string;
  otherNames: readonly string[];
  ref: string | null;
  type: LiftType;
  /** A funicular or mountain railway, whose type is `cable`. */
  isFunicular: boolean;
  /** Runs uphill. */
  geometry: Line;
  /** Indexes into the geometry. */
  midStations: number[];
  status: Status;
  /** A usual day's first and last ride as `HH:MM`, or null when unknown. Ask `hoursOn` for a given day's. */
  opensAt: string | null;
  closesAt: string | null;
  /** Empty unless there is a break, or days differ. The lift does not run on a day that no period covers. */
  timetable: readonly Period[];
  /** The ride's length as mapped, for showing. Routes do not use it. */
  rideSeconds: number | null;
}

export type SlopeOrLift =
  {kind: 'slope'; slope: Slope} | {kind: 'lift'; lift: Lift};

/**
 * One directed step of the network. A lift has an edge for each whole ride
 * (from an entry to an exit), so staying on at a mid-station costs one wait.
 */
export interface GraphEdge {
  id: string;
  resortId: string;
  fromNode: string;
  toNode: string;
  kind: 'slope' | 'lift' | 'link';
  /** The slope or lift. For a link, the slope whose ground it covers, else empty. */
  refId: string;
  lengthM: number;
  /** Negative uphill. */
  dropM: number;
  /** A link has one only where it covers a piste's ground, so it is no way round that piste. */
  difficulty: Difficulty | null;
  geometry: Line;
}

export interface Poi extends LatLng {
  id: string;
  resortId: string;
  category: PoiCategory;
  /** Empty when the place has no name. */
  name: string;
  otherNames: readonly string[];
  altitudeM: number;
  /** Toilets that belong to another place, such as a restaurant, whose name they bear. */
  isInsideVenue: boolean;
  /** In OpenStreetMap's `opening_hours` syntax. */
  openingHours: string | null;
  phone: string | null;
  /** Always http or https. */
  website: string | null;
  /** What makes an unmapped place likely. No package holds such a place. */
  likely?: {venue: Poi} | LikelyStation;
}

export interface LikelyStation {
  /** Those with a station here. The place is called after the first. */
  lifts: Lift[];
  relation: 'top_of' | 'foot_of' | 'mid_station_of';
}

/** A village, peak or pass: what skiers find their way by. */
export interface Landmark extends LatLng {
  id: string;
  kind: LandmarkKind;
  /** Never empty, and in one language. */
  name: string;
  otherNames: readonly string[];
  altitudeM: number;
  /** The source gave no height, so it is the terrain's, and is not shown. */
  isHeightEstimated: boolean;
  /** Its place among the area's landmarks of its kind. The one that matters most to skiers has 0. */
  rank: number;
}

/** Heights in metres on a grid whose outer samples lie on the box, row by row from the north-west. */
export interface Terrain {
  bbox: Bbox;
  columns: number;
  rows: number;
  /** From elevation tiles. Otherwise it is interpolated between pistes and peaks, and its steepness means little. */
  isSurveyed: boolean;
  heights: Int16Array;
  /** The same array, with only this row and the next sure to be filled. It spares decoding the rest. */
  heightsAround?: (row: number) => Int16Array;
}

/** The operator's word on what a name in their list means. */
export interface ListedName {
  /** Exactly as listed, as a full stop may be all that tells two lifts apart. */
  name: string;
  /** Of a lift, or of a piste's slopes. None for something that is not on the map. */
  ids: readonly string[];
}

export interface CoverShape {
  kind: CoverKind;
  /** One line, or an area's outline and then its holes. A ring does not repeat its first point. */
  lines: LngLat[][];
}

/** Forest, rock, water, buildings and roads, where the sources have them. Only the map uses it. */
export interface Cover {
  readonly shapes: readonly CoverShape[];
}

export interface ResortPackage {
  resort: ResortInfo;
  slopes: Slope[];
  lifts: Lift[];
  pois: Poi[];
  landmarks: Landmark[];
  listedNames: readonly ListedName[];
  edges: GraphEdge[];
  terrain: Terrain;
  cover: Cover;
  /** Short lines. The first is for the map's corner, such as "© OpenStreetMap contributors". */
  credits: string[];
  /** The licence notice that travels with the data. */
  notice: string;
  /** `YYYY-MM-DD`, or null when the sources do not say. */
  dataDate: string | null;
}

/** Official status by slope or lift id. An id that is absent keeps its status from the package. */
export type StatusById = Readonly<Record<string, Status>>;

/** The hours that the operator has set, by lift id. They replace the package's. */
export type HoursById = Readonly<Record<string, readonly Span[]>>;
