import {foldText} from '../../shared/text/fold';
import type {MapFeature, Tags} from '../read/mapData';
import type {Route} from './circuits';

type Label = 'name' | 'ref';

const SKI_ROUTE = new RegExp(
  [
    String.raw`\bski ?routen?\b`,
    // German compounds such as Adlerroute. A French "Route des…" is a road.
    String.raw`\b(?!autoroute)\w{4,}route\b`,
    String.raw`\bitineraires?\b`,
    String.raw`^itinerario\b(?! circular)`,
  ].join('|'),
);

export function namesASkiRoute(name: string): boolean {
  return SKI_ROUTE.test(foldText(name));
}

/** OpenSkiMap joins with commas the names of a run's relations, its ways and their translations. */
export function splitJoined(joined: string | undefined): string[] {
  return joined?.split(', ') ?? [];
}

/** The names or numbers that a way goes by, the best first. A road's name comes after its piste's. */
export function wayLabels(
  tags: Tags,
  inherited: readonly Tags[],
  label: Label,
): string[] {
  const fromRelations = inherited.map(
    relation => relation[`piste:${label}`] ?? relation[label],
  );
  const roadLabel = label === 'name' ? tags.name : undefined;
  const others = tags.highway
    ? [...fromRelations, roadLabel]
    : [tags[label], ...fromRelations];
  return [tags[`piste:${label}`], ...others].flatMap(text => text ?? []);
}

/**
 * Returns the same for OpenSkiMap's runs, which no longer say whose each label
 * was. One that every member of a relation bears is taken to be the relation's.
 */
export function digestLabeller(
  routes: ReadonlyMap<string, Route>,
  label: Label,
): (feature: MapFeature) => string[] {
  const ofRoute = new Map<string, string[]>();
  const ofCircuits = new Set<string>();
  for (const [id, {members, isCircuit}] of routes) {
    const [first = [], ...rest] = members
      .filter(member => member.digest)
      .map(member => splitJoined(member.tags[label]));
    const shared = first.filter(text => rest.every(all => all.includes(text)));
    ofRoute.set(id, shared);
    if (isCircuit) shared.forEach(text => ofCircuits.add(text));
  }

  return ({tags, relationIds}) => {
    const inherited = relationIds.flatMap(id => ofRoute.get(id) ?? []);
    const isJustANumber = (text: string) =>
      label === 'name' && /^\d/.test(text);
    const rank = (text: string) =>
      2 * Number(isJustANumber(text)) + Number(inherited.includes(text));
    return splitJoined(tags[label])
      .filter(text => !ofCircuits.has(text))
      .sort((a, b) => rank(a) - rank(b));
  };
}
