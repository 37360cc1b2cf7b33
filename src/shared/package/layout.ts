import type {Bbox} from '../geo/types';
import type {
  GraphEdge,
  Lift,
  Poi,
  ResortInfo,
  ResortPackage,
  Slope,
  Terrain,
} from '../resort/model';
import {
  DIFFICULTIES,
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
  record,
  text,
} from './columns';

// This file is the format: any change of a field, its column or their order
// needs a new format version, and a reader for the old one.

const optionalText = nullable(text);
const status = oneOf(STATUSES);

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
  name: text,
  ref: optionalText,
  difficulty: oneOf(DIFFICULTIES),
  isEstimated: flag,
  kind: oneOf(['piste', 'ski_route', 'off_piste']),
  shape: oneOf(['line', 'area']),
  geometry: line,
  isTwoWay: flag,
  status,
});

const lift = record<Lift>({
  id: text,
  resortId: text,
  name: text,
  ref: optionalText,
  type: oneOf(LIFT_TYPES),
  isFunicular: flag,
  geometry: line,
  midStations: list(integer),
  status,
  opensAt: optionalText,
  closesAt: optionalText,
});

const poi = record<Poi>({
  id: text,
  resortId: text,
  category: oneOf(POI_CATEGORIES),
  name: text,
  lat: decimal(6),
  lng: decimal(6),
  altitudeM: integer,
  isInsideVenue: flag,
  openingHours: optionalText,
  phone: optionalText,
  website: optionalText,
});

const edge = record<GraphEdge>({
  id: text,
  resortId: text,
  fromNode: text,
  toNode: text,
  kind: oneOf(['slope', 'lift', 'link']),
  refId: text,
  lengthM: decimal(1),
  dropM: decimal(1),
  difficulty: oneOf([null, ...DIFFICULTIES]),
  geometry: line,
});

/** A package without the terrain's heights, which have a section of their own. */
type Tables = Omit<ResortPackage, 'terrain'> & {
  terrain: Omit<Terrain, 'heights'>;
};

export const tables = record<Tables>({
  resort,
  slopes: list(slope),
  lifts: list(lift),
  pois: list(poi),
  edges: list(edge),
  terrain: record({bbox, columns: integer, rows: integer}),
  credits: list(text),
  notice: text,
  dataDate: optionalText,
});
