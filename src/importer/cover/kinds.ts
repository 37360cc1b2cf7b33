import type {CoverKind} from '../../shared/resort/vocabulary';
import type {TagSet} from '../read/mapData';

/** The OSM tags of each kind of ground. The first kind that fits counts. What snow hides in winter is not here. */
export const COVER_TAGS: Record<CoverKind, TagSet> = {
  building: {building: 'any'},
  water: {natural: ['water'], landuse: ['reservoir']},
  glacier: {natural: ['glacier']},
  rock: {natural: ['bare_rock']},
  forest: {natural: ['wood'], landuse: ['forest']},
  cliff: {natural: ['cliff']},
  stream: {waterway: ['river', 'stream']},
  road: {highway: ['motorway', 'trunk', 'primary', 'secondary', 'tertiary']},
  street: {
    highway: ['unclassified', 'residential', 'living_street', 'pedestrian'],
  },
};
