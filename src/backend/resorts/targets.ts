import {ListMatcher} from '../../shared/lists/matchList';
import type {Lift, ResortPackage, Slope} from '../../shared/resort/model';
import {reportTargetsOf} from '../../shared/resort/reportTargets';
import {liftTitle, pisteTitle} from '../../shared/resort/titles';
import type {Status} from '../../shared/resort/vocabulary';
import type {TargetType} from '../../shared/rules/reports';

/** A slope or lift, as far as reports and official status need it. */
export interface Target {
  type: TargetType;
  id: string;
  /** Every piece of the same piste, this one included. A lift has one. */
  pieceIds: string[];
  /** Its title. */
  name: string;
  statusInPackage: Status;
  lift: Lift | null;
}

/** What the server keeps of a package. */
export interface Targets {
  byId: ReadonlyMap<string, Target>;
  /** Only operators need it, so it is made on first use. */
  matcher(): ListMatcher;
}

export function targetsIn(pkg: ResortPackage): Targets {
  const {lifts, slopes, listedNames} = pkg;
  const {byPieceId} = reportTargetsOf(pkg);
  const all = [...lifts, ...slopes].map((piece: Lift | Slope): Target => {
    const {id, status} = piece;
    const pieceIds = byPieceId.get(id)?.pieceIds ?? [id];
    const common = {id, pieceIds, statusInPackage: status};
    return 'type' in piece
      ? {...common, type: 'lift', name: liftTitle(piece), lift: piece}
      : {...common, type: 'slope', name: pisteTitle(piece), lift: null};
  });
  let matcher: ListMatcher | undefined;
  return {
    byId: new Map(all.map(target => [target.id, target])),
    matcher: () => (matcher ??= new ListMatcher({lifts, slopes, listedNames})),
  };
}
