import {lineLengthM, scaleAt} from '../../shared/geo/lines';
import {shortHash, type SourceFeature} from '../read/mapData';
import type {Drawn, LeftOut} from '../sourceModel';

/** Records that a feature is left out. Gives an empty list, to be returned in its place. */
export type LeaveOut = (
  what: LeftOut['what'],
  feature: Pick<SourceFeature, 'id' | 'tags'>,
  reason: string,
) => never[];

export function leavingOutInto(leftOut: LeftOut[]): LeaveOut {
  return (what, {id, tags}, reason) => {
    const name = tags['piste:name'] ?? tags.name ?? '';
    leftOut.push({what, id, name, reason});
    return [];
  };
}

export function byId(a: {id: string}, b: {id: string}): number {
  return a.id < b.id ? -1 : Number(a.id > b.id);
}

/**
 * Where several things come from one OSM id, the longest keeps it. The others
 * get a suffix from their own ends, so it does not depend on the files' order.
 */
export function withUniqueIds<T extends Drawn>(
  items: readonly T[],
  alreadyTaken: readonly {id: string}[] = [],
): T[] {
  const taken = new Set(alreadyTaken.map(({id}) => id));
  return items
    .map(item => ({
      item,
      length: lineLengthM(scaleAt(item.geometry[0]![1]), item.geometry),
    }))
    .sort((a, b) => b.length - a.length)
    .map(({item}) => {
      let {id} = item;
      while (taken.has(id)) {
        const ends = [item.geometry[0]!, item.geometry.at(-1)!];
        const hash = shortHash([id, ends.map(([lng, lat]) => [lng, lat])]);
        id = `${item.id}-${hash.slice(0, 4)}`;
      }
      taken.add(id);
      return {...item, id};
    })
    .sort(byId);
}
