import type {LandmarkKind} from '../../shared/resort/vocabulary';
import type {TagSet} from '../read/mapData';

/** The OSM tags that make a landmark. The first kind that fits counts. */
export const LANDMARK_TAGS: Record<LandmarkKind, TagSet> = {
  village: {place: ['city', 'town', 'village', 'suburb', 'hamlet']},
  pass: {mountain_pass: ['yes'], natural: ['saddle']},
  peak: {natural: ['peak', 'volcano']},
};
