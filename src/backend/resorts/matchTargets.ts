import type {StatusChange} from '../../shared/contracts/admin';
import {rulerAt} from '../../shared/geo/measure';
import type {Status} from '../../shared/resort/vocabulary';
import {foldText, wordMatcher} from '../../shared/text/fold';
import {RequestRefused} from '../RequestRefused';
import type {Target} from './targets';

/** Pieces of one name that come this close are one piste. Farther apart, they are namesakes. */
const SAME_PISTE_M = 300;
const MAX_PROBLEMS = 20;
const MAX_SUGGESTIONS = 3;

function touches(one: Target, other: Target): boolean {
  const ruler = rulerAt(one.geometry[0]?.[1] ?? 0);
  return one.geometry.some(([lng, lat]) =>
    other.geometry.some(
      to => ruler.distance([lng, lat], [to[0], to[1]]) <= SAME_PISTE_M,
    ),
  );
}

/** Map data cuts a piste into pieces, which an operator means all together. Each lift stands alone. */
function wholes(targets: Target[]): Target[][] {
  let groups: Target[][] = [];
  for (const target of targets) {
    const joins = (piece: Target) =>
      target.type === 'slope' &&
      piece.type === 'slope' &&
      touches(target, piece);
    const joined = groups.filter(group => group.some(joins));
    groups = groups.filter(group => !joined.includes(group));
    groups.push([...joined.flat(), target]);
  }
  return groups;
}

function describe(pieces: Target[]): string {
  const {sort, type, geometry} = pieces[0] as Target;
  const [lng = 0, lat = 0] = geometry[0] ?? [];
  const ids = pieces.map(({id}) => id).join(' + ');
  return `the ${sort} ${type} near ${lat.toFixed(3)},${lng.toFixed(3)} (${ids})`;
}

/** The targets that an operator's words mean, or why that is unclear. */
function match(all: Target[], change: StatusChange): Target[] | string {
  const {target: typed, targetType} = change;
  const pool = all.filter(({type}) => !targetType || type === targetType);
  const byId = typed
    .toLowerCase()
    .split('+')
    .map(part => pool.find(({id}) => id.toLowerCase() === part.trim()));
  if (byId.every(found => found !== undefined)) return byId;

  const folded = foldText(typed);
  const isCalledSo = ({aliases}: Target) => aliases.includes(folded);
  // Often only some pieces of a piste carry its number, so the others come along by name.
  const names = new Set(pool.filter(isCalledSo).map(({name}) => name));
  const found = wholes(pool.filter(({name}) => names.has(name))).filter(
    pieces => pieces.some(isCalledSo),
  );
  if (found.length > 1) {
    return `"${typed}" could be ${found.map(describe).join(' or ')}. Give the type or the ids.`;
  }
  if (found[0]) return found[0];

  const isSimilar = wordMatcher(typed);
  const similar = pool.filter(({aliases}) => folded && aliases.some(isSimilar));
  const hints = [...new Set(similar.map(({name}) => `"${name}"`))];
  const hint = hints.slice(0, MAX_SUGGESTIONS).join(' or ');
  return `No ${targetType ?? 'lift or slope'} is called "${typed}".${hint && ` Did you mean ${hint}?`}`;
}

/** Refuses the whole list, naming each unclear line, rather than guess at one. */
export function matchTargets(
  all: Target[],
  changes: StatusChange[],
): Map<Target, Status> {
  const statuses = new Map<Target, Status>();
  const problems: string[] = [];
  for (const change of changes) {
    const where = change.line ? `Line ${change.line}: ` : '';
    const found = match(all, change);
    if (typeof found === 'string') {
      problems.push(where + found);
      continue;
    }
    const earlier = found
      .map(target => statuses.get(target))
      .find(status => status && status !== change.status);
    if (earlier) {
      problems.push(
        `${where}"${change.target}" is ${change.status} here but ${earlier} on an earlier line.`,
      );
    }
    for (const target of found) statuses.set(target, change.status);
  }
  if (problems.length === 0) return statuses;

  const unlisted = problems.length - MAX_PROBLEMS;
  const lines = [
    ...problems.slice(0, MAX_PROBLEMS),
    ...(unlisted > 0 ? [`And ${unlisted} more.`] : []),
    'Nothing was changed.',
  ];
  throw new RequestRefused('unknown_target', {message: lines.join('\n')});
}
