import type {LandmarkKind} from '../../shared/resort/vocabulary';
import {valuesOf, type Tags} from '../read/mapData';

/** The OSM tags that make a landmark. The first kind that fits counts. */
export const LANDMARK_TAGS: Record<LandmarkKind, Record<string, string[]>> = {
  village: {place: ['city', 'town', 'village', 'suburb', 'hamlet']},
  pass: {mountain_pass: ['yes'], natural: ['saddle']},
  peak: {natural: ['peak', 'volcano']},
};

const KINDS = Object.keys(LANDMARK_TAGS) as LandmarkKind[];

export function landmarkKindOf(tags: Tags): LandmarkKind | undefined {
  return KINDS.find(kind =>
    Object.entries(LANDMARK_TAGS[kind]).some(([key, wanted]) =>
      valuesOf(tags[key]).some(value => wanted.includes(value)),
    ),
  );
}
