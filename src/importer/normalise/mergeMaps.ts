import type {MapData, SourceFeature, Tags} from '../read/mapData';
import {spotKey} from '../read/vertices';

const SHAPE_DETAIL = {point: 0, line: 1, area: 2};

/** Where two sources disagree on these, both values are kept, and the more cautious one counts. */
const CAUTIOUS_TAGS = ['piste:difficulty', 'piste:grooming'];

export interface MergedMap {
  features: SourceFeature[];
  routes: Map<string, Tags>;
}

/**
 * Makes one map of several files. An OSM object that comes twice is kept once,
 * with its fullest geometry. OpenSkiMap's version of a way wins, because it
 * has heights, and takes on the way's other tags.
 */
export function mergeMaps(maps: readonly MapData[]): MergedMap {
  const objects = new Map<string, SourceFeature>();
  const digests = new Map<string, SourceFeature>();
  // The newest file comes last, so its tags win.
  const byDate = [...maps].sort((a, b) =>
    (a.date ?? '').localeCompare(b.date ?? ''),
  );
  for (const feature of byDate.flatMap(map => map.features)) {
    if (feature.digest) {
      digests.set(digestKey(feature), feature);
    } else {
      const earlier = objects.get(feature.id);
      objects.set(feature.id, earlier ? combined(earlier, feature) : feature);
    }
  }

  const absorbed = new Set<SourceFeature>();
  const features = [...digests.values()].map(feature => {
    const ways = (feature.digest?.wayIds ?? [])
      .concat(feature.shape === 'area' ? feature.relationIds : [])
      .flatMap(id => objects.get(id) ?? []);
    ways.forEach(way => absorbed.add(way));
    return withTagsOf(feature, ways);
  });
  return {
    features: features.concat(
      [...objects.values()].filter(object => !absorbed.has(object)),
    ),
    routes: new Map(byDate.flatMap(map => [...map.routes])),
  };
}

/** Several OpenSkiMap features may be cut from one way, so the id alone does not name one. */
function digestKey({id, tags, parts: [line = []]}: SourceFeature): string {
  const marks = [line[0]!, line[line.length >> 1]!, line.at(-1)!].map(spotKey);
  return [id, tags['piste:type'], line.length, ...marks].join(' ');
}

function combined(earlier: SourceFeature, later: SourceFeature): SourceFeature {
  const detail = ({shape, parts}: SourceFeature) =>
    2 * SHAPE_DETAIL[shape] + Number(parts[0]?.[0]?.[2] !== undefined);
  return {
    ...(detail(earlier) > detail(later) ? earlier : later),
    tags: {...earlier.tags, ...later.tags},
    relationIds: [...new Set([...earlier.relationIds, ...later.relationIds])],
  };
}

function withTagsOf(
  feature: SourceFeature,
  ways: SourceFeature[],
): SourceFeature {
  if (ways.length === 0) return feature;
  const all = [...ways, feature].map(({tags}) => tags);
  const tags: Record<string, string | undefined> = Object.assign({}, ...all);
  for (const key of CAUTIOUS_TAGS) {
    tags[key] = all.flatMap(source => source[key] ?? []).join(';') || undefined;
  }
  return {...feature, tags};
}
