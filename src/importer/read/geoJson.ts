import type {RawVertex} from '../sourceModel';
import {
  OddFeature,
  emptyMapData,
  isRecord,
  isRoute,
  listOf,
  readTags,
  shortHash,
  skipIfOdd,
  type MapData,
  type SourceFeature,
} from './mapData';
import {
  isOpenSkiMap,
  openSkiMapId,
  openSkiMapLinks,
  openSkiMapTags,
} from './openSkiMap';
import {readOsmId} from './osmId';
import {isRing, readLine, readVertex, segmentKeys} from './vertices';

type Json = Record<string, unknown>;

/** A lower number is a row's, which a drawing program starts again in every file. */
const LOWEST_BARE_ID = 100_000;

/** Reads features from OpenSkiMap, and features whose properties are OSM tags. */
export function readGeoJson(features: readonly unknown[]): MapData {
  const data = emptyMapData();
  const ways = new Map<string, SourceFeature>();
  for (const entry of features) {
    const feature = isRecord(entry) ? entry : {};
    const properties = isRecord(feature.properties) ? feature.properties : {};
    const geometry = isRecord(feature.geometry) ? feature.geometry : {};
    const isDigest = isOpenSkiMap(properties);
    const tags = isDigest
      ? openSkiMapTags(properties)
      : readTags(isRecord(properties.tags) ? properties.tags : properties);
    const osmId = isDigest
      ? openSkiMapId(properties)
      : taggedId(feature, properties, geometry);

    skipIfOdd(data, {id: osmId ?? '', tags}, () => {
      const drawn = readGeometry(geometry);
      const links = isDigest
        ? openSkiMapLinks(properties)
        : {relationIds: readMemberships(properties, data)};
      const id = osmId ?? `x${shortHash([drawn.parts, tags.name])}`;
      const read: SourceFeature = {id, tags, ...drawn, ...links};
      const isWay = !isDigest && drawn.shape === 'line';
      const earlier = isWay && ways.get(id);
      if (earlier) return addPieces(earlier, read);
      if (isWay) ways.set(id, read);
      data.features.push(read);
    });
  }
  return withRoutesResolved(data);
}

/** A way may come twice in one file: repeated, or cut into pieces by clipping. */
function addPieces(way: SourceFeature, again: SourceFeature): void {
  const traced = new Set(way.parts.flatMap(segmentKeys));
  const isNew = (part: RawVertex[]) =>
    !segmentKeys(part).some(key => traced.has(key));
  way.parts.push(...again.parts.filter(isNew));
  way.tags = {...way.tags, ...again.tags};
}

function taggedId(
  feature: Json,
  properties: Json,
  geometry: Json,
): string | undefined {
  const stated = properties['@type'] ?? properties.osm_type;
  const guessed = geometry.type === 'Point' ? 'node' : 'way';
  return [properties['@id'], properties.osm_id, feature.id, properties.id]
    .filter(id => stated || !(Number(id) < LOWEST_BARE_ID))
    .map(id => readOsmId(id, stated ?? guessed))
    .find(Boolean);
}

/** Overpass Turbo lists a way's relations, with their tags, under `@relations`. */
function readMemberships(properties: Json, data: MapData): string[] {
  return listOf(properties['@relations'])
    .filter(isRecord)
    .flatMap(({rel, reltags}) => {
      const [id, tags] = [readOsmId(rel, 'relation'), readTags(reltags)];
      if (!id || !isRoute(tags)) return [];
      data.routes.set(id, tags);
      return [id];
    });
}

function readGeometry({
  type,
  coordinates,
}: Json): Pick<SourceFeature, 'shape' | 'parts' | 'holes'> {
  const ring = (positions: unknown) => closed(readLine(positions));
  const outerRing = (rings: unknown) => ring(listOf(rings)[0]);
  const innerRings = (rings: unknown) => listOf(rings).slice(1).map(ring);
  const several = (read: (part: unknown) => RawVertex[]) => {
    if (listOf(coordinates).length === 0) throw new OddFeature('no geometry');
    return listOf(coordinates).map(part => read(part));
  };
  switch (type) {
    case 'Point':
      return {shape: 'point', parts: [[readVertex(coordinates)]]};
    case 'LineString':
      return {shape: 'line', parts: [readLine(coordinates)]};
    case 'MultiLineString':
      return {shape: 'line', parts: several(readLine)};
    case 'Polygon':
      return {
        shape: 'area',
        parts: [outerRing(coordinates)],
        holes: innerRings(coordinates),
      };
    case 'MultiPolygon':
      return {
        shape: 'area',
        parts: several(outerRing),
        holes: listOf(coordinates).flatMap(innerRings),
      };
    default:
      throw new OddFeature('no point, line or outline');
  }
}

function closed(ring: RawVertex[]): RawVertex[] {
  if (!isRing(ring)) throw new OddFeature('an outline that does not close');
  return ring;
}

/**
 * Some tools write a route relation as a line of its own, on top of its ways.
 * Those ways become its members, and only its other stretches stay.
 */
function withRoutesResolved(data: MapData): MapData {
  const isRouteLine = ({id, tags, shape, digest}: SourceFeature) =>
    !digest && shape === 'line' && id.startsWith('r') && isRoute(tags);
  const routeLines = data.features.filter(isRouteLine);
  if (routeLines.length === 0) return data;

  const features = data.features.filter(feature => !isRouteLine(feature));
  const wayBySegment = new Map<string, SourceFeature>();
  const index = (way: SourceFeature) => {
    for (const key of way.parts.flatMap(segmentKeys))
      wayBySegment.set(key, way);
  };
  features.filter(({shape}) => shape === 'line').forEach(index);

  for (const {id, tags, parts} of routeLines) {
    data.routes.set(id, tags);
    for (const part of parts) {
      const ways = segmentKeys(part).map(key => wayBySegment.get(key));
      for (const way of new Set(ways)) way?.relationIds.push(id);
      ways.forEach((way, start) => {
        if (way || (start > 0 && !ways[start - 1])) return;
        let end = start;
        while (end < ways.length && !ways[end]) end++;
        const line = part.slice(start, end + 1);
        const stretch: SourceFeature = {
          id: `${id}-${shortHash(line)}`,
          tags: {},
          shape: 'line',
          parts: [line],
          relationIds: [id],
        };
        features.push(stretch);
        index(stretch);
      });
    }
  }
  return {...data, features};
}
