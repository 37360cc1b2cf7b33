import type {Bbox, LatLng, Line} from '../geo/types';
import type {Poi, SlopeOrLift} from '../resort/model';
import type {
  Difficulty,
  LiftType,
  PoiCategory,
  Status,
} from '../resort/vocabulary';

export type MapFeature = SlopeOrLift | {kind: 'poi'; poi: Poi};

/** A colour, by its meaning. The app's map theme gives each a value. */
export type Ink =
  | Difficulty
  | `faded_${Difficulty}`
  | 'off_piste'
  | 'closed'
  | 'lift'
  | 'landmark'
  | 'route'
  | 'route_done'
  | 'selection';

/** A way of drawing a line. */
export type Pen =
  | 'area'
  | 'halo'
  | 'dashed'
  | 'faint'
  | 'barred'
  | 'piste'
  | 'cable'
  | 'trunk'
  | 'walk'
  | 'ride'
  | 'route'
  | 'route_piste';

export interface Stroke {
  key: string;
  pen: Pen;
  ink: Ink;
  line: Line;
  bbox: Bbox;
  minZoom: number;
  /** What it depicts, which a tap can open. */
  features: SlopeOrLift[];
}

export type SceneSymbol =
  | `poi_${PoiCategory}`
  | `lift_${LiftType | 'funicular'}_${Status}`
  | `grade_${Difficulty}`
  | `arrow_${Difficulty | 'route'}`
  | 'peak'
  | 'pass'
  | 'route_start'
  | 'station'
  | 'cross';

/** Something drawn at one point. */
export interface Mark extends LatLng {
  key: string;
  kind:
    | 'poi'
    | 'lift'
    | 'cross'
    | 'summit'
    | 'station'
    | 'grade'
    | 'main_village'
    | 'village'
    | 'start';
  /** A village has only its name. */
  symbol?: SceneSymbol;
  /** First aid, toilets and the one category shown alone: no name may hide them. */
  isUrgent?: boolean;
  minZoom: number;
  ink: Ink;
  /** A piste's number, on a sign in place of its symbol. */
  number?: string;
  /** Written beside the symbol from `captionZoom`, where there is room. */
  caption?: string;
  captionZoom?: number;
  /** Keeps the caption on the screen when the whole area fills it. */
  captionSide?: 'left' | 'right';
  /** What a tap on it opens. A tap on a landmark is told by its place. */
  feature?: MapFeature;
}

/** A name or direction arrows, set along a line wherever there is room. */
export interface Trail {
  key: string;
  line: Line;
  bbox: Bbox;
  lengthM: number;
  ink: Ink;
  isLift: boolean;
  /** Empty for none. */
  name: string;
  nameZoom: number;
  arrow: SceneSymbol | null;
  arrowZoom: number;
}

/** What a map shows. In each list, the earlier entry wins where room is short. */
export interface Scene {
  strokes: Stroke[];
  marks: Mark[];
  trails: Trail[];
}
