export const COUNTRIES = ['FR', 'CH', 'IT', 'ES', 'AT'] as const;
export type Country = (typeof COUNTRIES)[number];

/** From the easiest to the hardest. */
export const DIFFICULTIES = ['green', 'blue', 'red', 'black'] as const;
export type Difficulty = (typeof DIFFICULTIES)[number];

export const LEVELS = [
  'beginner',
  'intermediate',
  'advanced',
  'expert',
] as const;
export type Level = (typeof LEVELS)[number];

export const LIFT_TYPES = [
  'chair',
  'gondola',
  'drag',
  'cable',
  'carpet',
] as const;
export type LiftType = (typeof LIFT_TYPES)[number];

export const STATUSES = ['open', 'closed', 'unknown'] as const;
export type Status = (typeof STATUSES)[number];

/** In the order of the app's chips. Packages store a position in this list, so add only at its end. */
export const POI_CATEGORIES = [
  'toilet',
  'restaurant',
  'first_aid',
  'viewpoint',
  'lift_pass',
  'hotel',
  'parking',
] as const;
export type PoiCategory = (typeof POI_CATEGORIES)[number];

export const LANDMARK_KINDS = ['village', 'peak', 'pass'] as const;
export type LandmarkKind = (typeof LANDMARK_KINDS)[number];

const COVER_AREAS = ['glacier', 'rock', 'forest', 'water', 'building'] as const;
/** What the map draws under the pistes: the areas, then the lines. */
export const COVER_KINDS = [
  ...COVER_AREAS,
  'cliff',
  'stream',
  'street',
  'road',
] as const;
export type CoverKind = (typeof COVER_KINDS)[number];

export function isCoverArea(kind: CoverKind): boolean {
  return (COVER_AREAS as readonly CoverKind[]).includes(kind);
}
