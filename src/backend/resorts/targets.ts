import type {Line} from '../../shared/geo/types';
import {knownOfLift, knownOfPiste} from '../../shared/resort/knownNames';
import type {Lift, ResortPackage, Slope} from '../../shared/resort/model';
import {reportTargetsOf} from '../../shared/resort/reportTargets';
import {liftKind, liftTitle, pisteTitle} from '../../shared/resort/titles';
import type {Status} from '../../shared/resort/vocabulary';
import type {TargetType} from '../../shared/rules/reports';
import type {Known} from '../../shared/text/NameIndex';

/** A slope or lift, as far as reports and official status need it. */
export interface Target {
  type: TargetType;
  id: string;
  /** Every piece of the same piste, first the one that stands for it. A lift has one. */
  pieceIds: string[];
  /** Its title. */
  name: string;
  known: Known;
  /** Its colour or its kind of lift. */
  sort: string;
  statusInPackage: Status;
  closesAt: string | null;
  geometry: Line;
}

function common({id, status, geometry}: Slope | Lift) {
  return {id, statusInPackage: status, geometry};
}

export function targetsIn(pkg: ResortPackage): Target[] {
  const {byPieceId} = reportTargetsOf(pkg);
  return [
    ...pkg.lifts.map(lift => ({
      ...common(lift),
      type: 'lift' as const,
      pieceIds: [lift.id],
      name: liftTitle(lift),
      known: knownOfLift(lift),
      sort: liftKind(lift),
      closesAt: lift.closesAt,
    })),
    ...pkg.slopes.map(slope => ({
      ...common(slope),
      type: 'slope' as const,
      pieceIds: byPieceId.get(slope.id)?.pieceIds ?? [slope.id],
      name: pisteTitle(slope),
      known: knownOfPiste(slope),
      sort: slope.difficulty,
      closesAt: null,
    })),
  ];
}
