import type {Bbox} from '../geo/types';
import type {
  GraphEdge,
  Landmark,
  Lift,
  ListedName,
  Period,
  Poi,
  ResortInfo,
  ResortPackage,
  Slope,
  Span,
  Terrain,
} from '../resort/model';
import {
  DIFFICULTIES,
  LANDMARK_KINDS,
  LIFT_TYPES,
  POI_CATEGORIES,
  STATUSES,
} from '../resort/vocabulary';
import {
  type Column,
  decimal,
  exact,
  flag,
  integer,
  line,
  list,
  nullable,
  oneOf,
  readonlyList,
  record,
  serial,
  since,
  text,
} from './columns';

// This file is the format, and reads every earlier one. A new field is one
// line, `since(format, column, fallback)`. Released fields keep their order.

const optionalText = nullable(text);
const status = oneOf(STATUSES);
const otherNames = since(2, readonlyList(text), []);

const corners = record<Record<0 | 1 | 2 | 3, number>>({
  0: exact,
  1: exact,
  2: exact,
  3: exact,
});

const bbox: Column<Bbox> = {
  write: corners.write,
  read: (source, count) =>
    corners.read(source, count).map(box => [box[0], box[1], box[2], box[3]]),
};

const resort = record<ResortInfo>({
  id: text,
  name: text,
  country: text,
  secondCountry: optionalText,
  bbox,
  centre: record({lat: exact, lng: exact}),
  timezone: text,
  isPractice: flag,
});

const slope = record<Slope>({
  id: text,
  resortId: text,
  pisteId: since(2, text, ''),
  name: text,
  otherNames,
  ref: optionalText,
  difficulty: oneOf(DIFFICULTIES),
  isEstimated: flag,
  kind: oneOf(['piste', 'ski_route', 'off_piste']),
  shape: oneOf(['line', 'area']),
  geometry: line,
  isTwoWay: flag,
  status,
});

const period = record<Period>({
  from: text,
  until: text,
  weekdays: integer,
  spans: nullable(readonlyList(record<Span>({opensAt: text, closesAt: text}))),
  isAdded: flag,
});

const lift = record<Lift>({
  id: text,
  resortId: text,
  name: text,
  otherNames,
  ref: optionalText,
  type: oneOf(LIFT_TYPES),
  isFunicular: flag,
  geometry: line,
  midStations: list(integer),
  status,
  opensAt: optionalText,
  closesAt: optionalText,
  timetable: since(2, readonlyList(period), []),
  rideSeconds: since(2, nullable(integer), null),
});

const poi = record<Poi>({
  id: text,
  resortId: text,
  category: oneOf(POI_CATEGORIES),
  name: text,
  otherNames,
  lat: decimal(6),
  lng: decimal(6),
  altitudeM: integer,
  isInsideVenue: flag,
  openingHours: optionalText,
  phone: optionalText,
  website: optionalText,
});

const landmark = record<Landmark>({
  id: text,
  kind: oneOf(LANDMARK_KINDS),
  name: text,
  otherNames,
  lat: decimal(6),
  lng: decimal(6),
  altitudeM: integer,
  isHeightEstimated: flag,
  rank: integer,
});

const edge = record<GraphEdge>({
  id: serial('e'),
  resortId: text,
  fromNode: serial(''),
  toNode: serial(''),
  kind: oneOf(['slope', 'lift', 'link']),
  refId: text,
  lengthM: decimal(1),
  dropM: decimal(1),
  difficulty: oneOf([null, ...DIFFICULTIES]),
  geometry: line,
});

/** A package without the terrain's heights and the ground's cover, which have sections of their own. */
type Tables = Omit<ResortPackage, 'terrain' | 'cover'> & {
  terrain: Omit<Terrain, 'heights' | 'heightsAround'>;
};

export const tables = record<Tables>({
  resort,
  slopes: list(slope),
  lifts: list(lift),
  pois: list(poi),
  landmarks: since(2, list(landmark), []),
  listedNames: since(
    2,
    readonlyList(record<ListedName>({name: text, ids: readonlyList(text)})),
    [],
  ),
  edges: list(edge),
  terrain: record({
    bbox,
    columns: integer,
    rows: integer,
    isSurveyed: since(2, flag, false),
  }),
  credits: list(text),
  notice: text,
  dataDate: optionalText,
});
