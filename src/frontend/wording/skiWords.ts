import {defineMessages, type IntlShape} from 'react-intl';
import type {Lift} from '../../shared/resort/model';
import * as titles from '../../shared/resort/titles';
import type {
  Difficulty,
  Level,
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

export const liftTypeNames = defineMessages<titles.LiftKind>({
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

export function titleWords({formatMessage}: IntlShape): titles.TitleWords {
  return {
    numberedPiste: number => formatMessage(m.numberedPiste, {number}),
    unnamedPiste: () => formatMessage(m.unnamedPiste),
    liftKind: kind => formatMessage(liftTypeNames[kind]),
  };
}

export function liftTitle(intl: IntlShape, lift: Lift): string {
  return titles.liftTitle(lift, titleWords(intl));
}

export function slopeTitle(intl: IntlShape, piste: titles.Signed): string {
  return titles.pisteTitle(piste, titleWords(intl));
}

export {liftKind} from '../../shared/resort/titles';
