import type {RawVertex} from '../sourceModel';
import {
  OddFeature,
  emptyMapData,
  exportDate,
  isRecord,
  isRoute,
  listOf,
  readTags,
  skipIfOdd,
  type MapData,
  type SourceFeature,
} from './mapData';
import {readOsmId} from './osmId';
import {SourceError} from './sourceError';
import {isRing, isSameSpot, readLine, readVertex} from './vertices';

type Element = Record<string, unknown>;
type Geometry = Pick<SourceFeature, 'shape' | 'parts' | 'holes'>;
type ElementsById = ReadonlyMap<string, Element>;

/** Reads an Overpass answer whose ways come with `geometry`, `center` or a list of nodes. */
export function readOverpass(answer: Element): MapData {
  if (typeof answer.remark === 'string') {
    throw new SourceError(
      `it is a failed or partial Overpass answer ("${answer.remark.slice(0, 200)}"). Download it again.`,
    );
  }
  const data = {...emptyMapData(), date: exportDate(answer)};
  const elements = indexElements(listOf(answer.elements), data);
  const routesByWay = collectRoutes(elements, data);

  for (const [id, element] of elements) {
    const tags = readTags(element.tags);
    const relationIds = routesByWay.get(id) ?? [];
    const isOnlyAPart = !element.tags && relationIds.length === 0;
    if (isOnlyAPart || data.routes.has(id)) continue;
    skipIfOdd(data, {id, tags}, () => {
      const geometry = readGeometry(element, elements);
      data.features.push({id, tags, relationIds, ...geometry});
    });
  }
  return data;
}

/** An element may come several times, each time with other fields, or only inside a relation. */
function indexElements(entries: unknown[], data: MapData): ElementsById {
  const elements = new Map<string, Element>();
  for (const entry of entries) {
    skipIfOdd(data, {id: '', tags: {}}, () => {
      const id = isRecord(entry) && readOsmId(entry.id, entry.type);
      if (!id) throw new OddFeature('not a node, way or relation');
      const earlier = elements.get(id);
      elements.set(id, earlier ? {...earlier, ...entry} : entry);
      for (const {id: wayId, geometry} of memberWays(entry)) {
        const way = elements.get(wayId);
        if (geometry && !way?.geometry) {
          elements.set(wayId, {...way, type: 'way', geometry});
        }
      }
    });
  }
  return elements;
}

function memberWays(
  relation: Element,
): {id: string; role: unknown; geometry: unknown}[] {
  return listOf(relation.members)
    .filter(isRecord)
    .flatMap(({type, ref, role, geometry}) => {
      const id = type === 'way' && readOsmId(ref, type);
      return id ? [{id, role, geometry}] : [];
    });
}

function collectRoutes(
  elements: ElementsById,
  data: MapData,
): Map<string, string[]> {
  const routesByWay = new Map<string, string[]>();
  for (const [id, element] of elements) {
    if (element.type !== 'relation') continue;
    const tags = readTags(element.tags);
    if (!isRoute(tags) || tags.type === 'multipolygon') continue;
    data.routes.set(id, tags);
    for (const way of memberWays(element)) {
      routesByWay.set(way.id, [...(routesByWay.get(way.id) ?? []), id]);
    }
  }
  return routesByWay;
}

function readGeometry(element: Element, elements: ElementsById): Geometry {
  if (element.type === 'node') return pointAt(element);
  try {
    return element.type === 'way'
      ? {shape: 'line', parts: [wayLine(element, elements)]}
      : multipolygon(element, elements);
  } catch (error) {
    // A centre is all that a place needs.
    if (isRecord(element.center)) return pointAt(element.center);
    throw error;
  }
}

function pointAt(node: Element): Geometry {
  return {shape: 'point', parts: [[readVertex(positionOf(node))]]};
}

function positionOf(node: unknown): unknown[] {
  // Joining the points on either side of a gap would invent a piste.
  if (!isRecord(node)) throw new OddFeature('some of its points are missing');
  return [node.lon, node.lat, node.ele];
}

function wayLine(way: Element, elements: ElementsById): RawVertex[] {
  const nodes = Array.isArray(way.geometry)
    ? way.geometry
    : listOf(way.nodes).map(id => elements.get(`n${String(id)}`));
  return readLine(nodes.map(positionOf));
}

function multipolygon(relation: Element, elements: ElementsById): Geometry {
  const [parts = [], holes] = [false, true].map(isInner =>
    ringsOf(
      memberWays(relation)
        .filter(({role}) => (role === 'inner') === isInner)
        .map(({id}) => wayLine(elements.get(id) ?? {}, elements)),
    ),
  );
  if (parts.length === 0) throw new OddFeature('no point, line or outline');
  return {shape: 'area', parts, holes};
}

/** An outline may be drawn as several ways, in any order and direction. */
function ringsOf(pieces: RawVertex[][]): RawVertex[][] {
  const rings: RawVertex[][] = [];
  for (let ring = pieces.shift(); ring; ring = pieces.shift()) {
    while (!isRing(ring)) {
      const end: RawVertex | undefined = ring.at(-1);
      const next: RawVertex[] | undefined = pieces.find(
        piece => isSameSpot(piece[0], end) || isSameSpot(piece.at(-1), end),
      );
      if (!next) throw new OddFeature('an outline that does not close');
      pieces.splice(pieces.indexOf(next), 1);
      if (!isSameSpot(next[0], end)) next.reverse();
      ring = ring.concat(next.slice(1));
    }
    rings.push(ring);
  }
  return rings;
}
