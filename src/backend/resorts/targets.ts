import type {Line} from '../../shared/geo/types';
import type {Lift, ResortPackage, Slope} from '../../shared/resort/model';
import {reportTargetsOf} from '../../shared/resort/reportTargets';
import type {Status} from '../../shared/resort/vocabulary';
import type {TargetType} from '../../shared/rules/reports';
import {foldText} from '../../shared/text/fold';

/** A slope or lift, as far as reports and official status need it. */
export interface Target {
  type: TargetType;
  id: string;
  /** Every piece of the same piste, this one included. A lift has one. */
  pieceIds: string[];
  name: string;
  /** Its name, number and both together, as `foldText` gives them. */
  aliases: string[];
  /** Its colour or its kind of lift. */
  sort: string;
  statusInPackage: Status;
  closesAt: string | null;
  geometry: Line;
}

function common({id, name, ref, status, geometry}: Slope | Lift) {
  const spellings = ref
    ? [name, ref, `${ref} ${name}`, `${name} ${ref}`]
    : [name];
  return {
    id,
    name: name || ref || '',
    aliases: spellings.map(foldText).filter(Boolean),
    statusInPackage: status,
    geometry,
  };
}

export function targetsIn(pkg: ResortPackage): Target[] {
  const {byPieceId} = reportTargetsOf(pkg);
  return [
    ...pkg.lifts.map(lift => ({
      ...common(lift),
      type: 'lift' as const,
      pieceIds: [lift.id],
      sort: lift.type,
      closesAt: lift.closesAt,
    })),
    ...pkg.slopes.map(slope => ({
      ...common(slope),
      type: 'slope' as const,
      pieceIds: byPieceId.get(slope.id)?.pieceIds ?? [slope.id],
      sort: slope.difficulty,
      closesAt: null,
    })),
  ];
}
