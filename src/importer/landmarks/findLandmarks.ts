// Villages, peaks and passes: what is in the area, what it is called, how high it is and how much it matters.
import {bboxContains} from '../../shared/geo/bbox';
import {distanceM, latLngOf} from '../../shared/geo/measure';
import {terrainHeightAt} from '../../shared/package/terrain';
import type {Landmark, Terrain} from '../../shared/resort/model';
import type {LandmarkKind} from '../../shared/resort/vocabulary';
import {nameKey} from '../../shared/text/names';
import {byId} from '../select/draft';
import {namesInTags, titleAndOthers} from '../read/nameTags';
import {positionOf, taggedHeightM} from '../read/position';
import {kindByTags, type SourceFeature} from '../read/mapData';
import {LANDMARK_TAGS} from './kinds';
import {bestKnown, languagesOf} from './oneLanguage';
import {ranked, type SkiArea, type Unranked} from './rank';

/** Sources place one village, or one summit, this far apart. */
const SAME_WITHIN_M: Record<LandmarkKind, number> = {
  village: 2500,
  peak: 500,
  pass: 500,
};

/** Terrain flattens a summit by up to this. An `ele` further from it is a slip, or in feet. */
const MAX_TAG_ERROR_M = 1500;

/** Far more than any ski area has. Ranking compares each with each. */
const MOST_OF_A_KIND = 1000;

export interface Landmarks {
  landmarks: Landmark[];
  /** Their `source` tags, for the credits. */
  origins: string[];
}

/** The named landmarks on the area's terrain, each once, by kind and rank. */
export function findLandmarks(
  features: readonly SourceFeature[],
  area: SkiArea & {terrain: Terrain},
): Landmarks {
  // A point wins over an outline, and one with a height over one without.
  const isOutline = (feature: SourceFeature) =>
    Number(feature.shape !== 'point');
  const found = features
    .filter(({tags}) => tags.name && kindByTags(LANDMARK_TAGS, tags))
    .sort((a, b) => isOutline(a) - isOutline(b) || byId(a, b))
    .flatMap(feature => toLandmark(feature, area) ?? [])
    .sort((a, b) => Number(a.isHeightEstimated) - Number(b.isHeightEstimated));
  const kept = withoutRepeats(found);
  return {
    landmarks: ranked(kept, area),
    origins: kept.flatMap(({tags}) => tags.source ?? []),
  };
}

function toLandmark(
  feature: SourceFeature,
  {resort, terrain}: SkiArea & {terrain: Terrain},
): Unranked | null {
  const {id, tags} = feature;
  const at = positionOf(feature);
  const spot = latLngOf(at);
  const languages = languagesOf(tags.name ?? '');
  if (!bboxContains(terrain.bbox, spot) || languages.length === 0) return null;

  const name = bestKnown(languages, resort.name);
  const onGround = terrainHeightAt(terrain, spot);
  const given = taggedHeightM(tags) ?? at[2];
  const isGiven =
    given !== undefined && Math.abs(given - onGround) < MAX_TAG_ERROR_M;
  return {
    id,
    kind: kindByTags(LANDMARK_TAGS, tags)!,
    ...titleAndOthers([name, ...languages, ...namesInTags(tags).slice(1)]),
    ...spot,
    altitudeM: Math.round(isGiven ? given : onGround),
    isHeightEstimated: !isGiven,
    tags,
  };
}

/** The first of each stays, and takes on the others' names and tags. */
function withoutRepeats(found: readonly Unranked[]): Unranked[] {
  const keysOf = ({name, otherNames}: Unranked) =>
    [name, ...otherNames].map(nameKey);
  const kept: Record<LandmarkKind, Unranked[]> = {
    village: [],
    peak: [],
    pass: [],
  };
  for (const landmark of found) {
    const {id, kind, name, otherNames, tags} = landmark;
    const twin = kept[kind].find(
      other =>
        other.id === id ||
        (distanceM(other, landmark) < SAME_WITHIN_M[kind] &&
          keysOf(other).some(key => keysOf(landmark).includes(key))),
    );
    if (twin) {
      Object.assign(
        twin,
        titleAndOthers([twin.name, ...twin.otherNames, name, ...otherNames]),
      );
      twin.tags = {...tags, ...twin.tags};
    } else if (kept[kind].length < MOST_OF_A_KIND) kept[kind].push(landmark);
  }
  return Object.values(kept).flat();
}
