import {foldText} from '../../shared/text/fold';
import type {SourceFeature, Tags} from '../read/mapData';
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
): (feature: SourceFeature) => string[] {
  const labelsByRoute = new Map(
    [...routes].map(([id, route]) => [id, routeLabels(route, label)]),
  );
  return ({tags, relationIds}) => {
    const parents = relationIds.flatMap(id => labelsByRoute.get(id) ?? []);
    const isNumber = (text: string) => label === 'name' && /^\d/.test(text);
    const isInherited = (text: string) =>
      parents.some(({shared}) => shared.includes(text));
    const rank = (text: string) =>
      2 * Number(isNumber(text)) + Number(isInherited(text));
    return splitJoined(tags[label])
      .filter(text => !parents.some(({foreign}) => foreign.includes(text)))
      .sort((a, b) => rank(a) - rank(b));
  };
}

/** The labels that all members share, and those of them that are no piste's. */
function routeLabels(
  {members, isCircuit}: Route,
  label: Label,
): {shared: string[]; foreign: string[]} {
  const runs = members.filter(member => member.digest);
  const lists = runs.map(run => splitJoined(run.tags[label]));
  const shared = (lists[0] ?? []).filter(text =>
    lists.every(list => list.includes(text)),
  );
  if (isCircuit) return {shared, foreign: shared};

  const isTrail = runs.every(({tags}) =>
    /hike|sled|skitour|nordic/.test(tags['piste:type'] ?? ''),
  );
  if (!isTrail) return {shared, foreign: []};
  // Where all members agree, the last label may still be the way's own.
  const allAgree = lists.every(list => list.length === shared.length);
  const foreign = allAgree ? shared.slice(0, -1) : shared;
  return {shared, foreign: foreign.filter(text => !namesASkiRoute(text))};
}
