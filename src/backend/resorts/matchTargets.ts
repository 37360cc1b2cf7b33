import type {StatusChange} from '../../shared/contracts/admin';
import type {Status} from '../../shared/resort/vocabulary';
import {NameIndex} from '../../shared/text/NameIndex';
import {RequestRefused} from '../RequestRefused';
import type {Target} from './targets';

const MAX_PROBLEMS = 20;
const MAX_SUGGESTIONS = 3;

function describe({sort, type, geometry, pieceIds}: Target): string {
  const [lng = 0, lat = 0] = geometry[0] ?? [];
  return `the ${sort} ${type} near ${lat.toFixed(3)},${lng.toFixed(3)} (${pieceIds.join(' + ')})`;
}

/** Returns what gives the targets that an operator's words mean, or why that is unclear. */
function matcher(
  pool: Target[],
  what: string,
): (typed: string) => Target[] | string {
  const byId = new Map(pool.map(target => [target.id.toLowerCase(), target]));
  const withIds = (ids: string[]) =>
    ids.map(id => byId.get(id.trim().toLowerCase()));
  const wholes = new NameIndex(
    pool.filter(({id, pieceIds}) => id === pieceIds[0]),
    ({known}) => known,
  );
  return typed => {
    const pieces = withIds(typed.split('+'));
    if (pieces.every(piece => piece !== undefined)) return pieces;

    const found = wholes.called(typed);
    if (found.length > 1) {
      return `"${typed}" could be ${found.map(describe).join(' or ')}. Give the type or the ids.`;
    }
    if (found[0])
      return withIds(found[0].pieceIds).flatMap(piece => piece ?? []);

    const hints = new Set(wholes.nearest(typed).map(({name}) => `"${name}"`));
    const hint = [...hints].slice(0, MAX_SUGGESTIONS).join(' or ');
    return `No ${what} is called "${typed}".${hint && ` Did you mean ${hint}?`}`;
  };
}

export function targetMatcher(
  all: Target[],
): (named: Pick<StatusChange, 'target' | 'targetType'>) => Target[] | string {
  const ofType = (type: string) => all.filter(target => target.type === type);
  const matchers = {
    lift: matcher(ofType('lift'), 'lift'),
    slope: matcher(ofType('slope'), 'slope'),
    any: matcher(all, 'lift or slope'),
  };
  return ({target, targetType}) => matchers[targetType ?? 'any'](target);
}

/** Refuses the whole list, naming each unclear line, rather than guess at one. */
export function matchTargets(
  all: Target[],
  changes: StatusChange[],
): Map<Target, Status> {
  const match = targetMatcher(all);
  const statuses = new Map<Target, Status>();
  const problems: string[] = [];
  for (const change of changes) {
    const where = change.line ? `Line ${change.line}: ` : '';
    const found = match(change);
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
