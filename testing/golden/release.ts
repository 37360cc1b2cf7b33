import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {pisteOf} from '../../src/shared/resort/pistes';

export const releasedPath = (name: string) =>
  join('testing/golden/release-1.0.0', name);

export const released = (name: string) =>
  JSON.parse(readFileSync(releasedPath(`${name}.json`), 'utf8'));

/** Shortly after everything was stored, by the server's clock. */
export const RELEASED_AT = '2027-01-12T09:02:00.000Z';

/** The lift, or the whole piste, that an id stands for. */
export function subjectOf(pkg, id: string): string {
  const piste = pisteOf(pkg, id);
  if (!piste) return pkg.lifts.find(lift => lift.id === id).name;
  const ids = piste.slopes.map(slope => slope.id).sort();
  return `${piste.slope.name} ${ids.join('+')}`;
}

export const RELEASED_REPORTS = [
  ['queue_long', 'Soleil'],
  ['crowded', 'Mur w31'],
  ['closed', 'Chamois w11+w12+w13'],
  ['icy', 'Chamois w11+w12+w13'],
];

export const RELEASED_STATUSES = {
  w1: 'open',
  w2: 'closed',
  w21: 'closed',
  w22: 'closed',
};
