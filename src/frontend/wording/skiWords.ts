import {defineMessages, type IntlShape} from 'react-intl';
import type {Lift, Slope} from '../../shared/resort/model';
import type {
  Difficulty,
  Level,
  LiftType,
  PoiCategory,
  Status,
} from '../../shared/resort/vocabulary';

export const difficultyNames = defineMessages<Difficulty>({
  green: {id: 'difficulty.green', defaultMessage: 'Green'},
  blue: {id: 'difficulty.blue', defaultMessage: 'Blue'},
  red: {id: 'difficulty.red', defaultMessage: 'Red'},
  black: {id: 'difficulty.black', defaultMessage: 'Black'},
});

export const levelNames = defineMessages<Level>({
  beginner: {id: 'level.beginner', defaultMessage: 'Beginner'},
  intermediate: {id: 'level.intermediate', defaultMessage: 'Intermediate'},
  advanced: {id: 'level.advanced', defaultMessage: 'Advanced'},
  expert: {id: 'level.expert', defaultMessage: 'Expert'},
});

export const statusNames = defineMessages<Status>({
  open: {id: 'status.open', defaultMessage: 'Open'},
  closed: {id: 'status.closed', defaultMessage: 'Closed'},
  unknown: {id: 'status.unknown', defaultMessage: 'Status unknown'},
});

export const categoryNames = defineMessages<PoiCategory>({
  toilet: {id: 'category.toilet', defaultMessage: 'Toilets'},
  restaurant: {id: 'category.restaurant', defaultMessage: 'Restaurant'},
  first_aid: {id: 'category.firstAid', defaultMessage: 'First aid'},
  viewpoint: {id: 'category.viewpoint', defaultMessage: 'Viewpoint'},
  lift_pass: {id: 'category.liftPass', defaultMessage: 'Lift passes'},
  hotel: {id: 'category.hotel', defaultMessage: 'Hotel'},
  parking: {id: 'category.parking', defaultMessage: 'Parking'},
});

export const liftTypeNames = defineMessages<LiftType | 'funicular'>({
  chair: {id: 'liftType.chair', defaultMessage: 'Chairlift'},
  gondola: {id: 'liftType.gondola', defaultMessage: 'Gondola'},
  drag: {id: 'liftType.drag', defaultMessage: 'Drag lift'},
  cable: {id: 'liftType.cable', defaultMessage: 'Cable car'},
  carpet: {id: 'liftType.carpet', defaultMessage: 'Carpet'},
  funicular: {id: 'liftType.funicular', defaultMessage: 'Funicular'},
});

const m = defineMessages({
  numberedPiste: {id: 'piste.numbered', defaultMessage: 'Piste {number}'},
  unnamedPiste: {id: 'piste.unnamed', defaultMessage: 'Unnamed piste'},
});

export function liftKind({
  type,
  isFunicular,
}: Pick<Lift, 'type' | 'isFunicular'>): LiftType | 'funicular' {
  return isFunicular ? 'funicular' : type;
}

/** Its name, else its type and number. */
export function liftTitle(intl: IntlShape, lift: Lift): string {
  if (lift.name) return lift.name;
  const type = intl.formatMessage(liftTypeNames[liftKind(lift)]);
  return lift.ref ? `${type} ${lift.ref}` : type;
}

/** Its number and name, as the signs give them. */
export function slopeTitle(
  intl: IntlShape,
  {name, ref}: Pick<Slope, 'name' | 'ref'>,
): string {
  if (name && name !== ref) {
    return ref && !name.split(/[\s()]+/).includes(ref)
      ? `${ref} ${name}`
      : name;
  }
  return ref
    ? intl.formatMessage(m.numberedPiste, {number: ref})
    : intl.formatMessage(m.unnamedPiste);
}
