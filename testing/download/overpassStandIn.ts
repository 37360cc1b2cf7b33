// Just enough of Overpass to run our own query over a sample, so that a tag
// that the query forgets goes missing in the tests too.
import type {FeatureCollection, Position} from 'geojson';

interface Node {
  lat: number;
  lon: number;
}

interface Element extends Partial<Node> {
  type: 'node' | 'way' | 'relation';
  id: number;
  tags?: Record<string, string>;
  geometry?: Node[];
  members?: {type: string; ref: number; role: string; geometry?: Node[]}[];
}

const QUERY =
  /^\[out:json\]\[timeout:\d+\];\n\(\n(.*)\n\)->\.tagged;\n\(\.tagged; way\(r\.tagged\)\([-\d.,]+\);\);\nout geom;$/s;
const STATEMENT = /^nwr\["([^"]+)"(?:~"([^"]+)")?\]\(([-\d.,]+)\);$/;

const nodesOf = (element: Element): Node[] =>
  element.geometry ??
  element.members?.flatMap(member => member.geometry ?? []) ?? [
    element as Node,
  ];

function testOf(statement: string): (element: Element) => boolean {
  const [, key, pattern = '', box] = STATEMENT.exec(statement)!;
  const [south, west, north, east] = box.split(',').map(Number);
  return element =>
    element.tags?.[key] !== undefined &&
    RegExp(pattern).test(element.tags[key]) &&
    nodesOf(element).some(
      ({lat, lon}) =>
        lat >= south && lat <= north && lon >= west && lon <= east,
    );
}

export function runQuery(query: string, all: Element[]): {elements: Element[]} {
  const tests = QUERY.exec(query)![1].split('\n').map(testOf);
  const tagged = all.filter(element => tests.some(test => test(element)));
  const members = new Set(
    tagged.flatMap(({members = []}) =>
      members.map(({type, ref}) => type + ref),
    ),
  );
  const memberWays = all.filter(
    ({type, id}) => type === 'way' && members.has(type + id),
  );
  return {elements: [...new Set([...tagged, ...memberWays])]};
}

/** Turns an `osmium export` back into elements. Osmium numbers an area twice its way's id, or twice its relation's plus one. */
export function elementsOfOsmium({features}: FeatureCollection): Element[] {
  const node = ([lon, lat]: Position) => ({lat, lon});
  let nextMember = 1e13;
  const elements = features.map(({id, properties, geometry}): Element => {
    const [number, tags] = [Number(String(id).slice(1)), properties!];
    if (geometry.type === 'Point') {
      return {type: 'node', id: number, ...node(geometry.coordinates), tags};
    }
    if (geometry.type === 'LineString') {
      return {
        type: 'way',
        id: number,
        geometry: geometry.coordinates.map(node),
        tags,
      };
    }
    if (geometry.type !== 'MultiPolygon') throw new Error(geometry.type);
    const rings = geometry.coordinates.flatMap(polygon =>
      polygon.map((ring, i) => ({
        role: i === 0 ? 'outer' : 'inner',
        geometry: ring.map(node),
      })),
    );
    if (number % 2 === 0)
      return {type: 'way', id: number / 2, geometry: rings[0].geometry, tags};
    return {
      type: 'relation',
      id: (number - 1) / 2,
      tags: {...tags, type: 'multipolygon'},
      members: rings.map(ring => ({type: 'way', ref: nextMember++, ...ring})),
    };
  });
  // Osmium writes a closed way both as a line and as an area.
  return [
    ...new Map(elements.map(each => [each.type + each.id, each])).values(),
  ];
}
