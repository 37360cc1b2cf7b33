import {defineMessages, type IntlShape} from 'react-intl';
import type {Neighbour} from '../../shared/nearby/neighbour';
import {neighbourTitle} from '../../shared/nearby/placeTitle';
import {
  liftTopAbove,
  localityOf,
  type VillageNear,
} from '../../shared/nearby/locality';
import {hasSign} from '../../shared/resort/joinPistes';
import type {ResortPackage, SlopeOrLift} from '../../shared/resort/model';
import type {SkierSpot} from '../../shared/routing/types';
import {formatDistance} from './format';
import {liftTitle, slopeTitle, titleWords} from './skiWords';

const m = defineMessages({
  piste: {
    id: 'where.piste',
    defaultMessage:
      '{piste}, {colour, select, green {green} blue {blue} red {red} other {black}}',
  },
  unnamedPiste: {
    id: 'where.unnamedPiste',
    defaultMessage:
      'On a {colour, select, green {green} blue {blue} red {red} other {black}} piste',
  },
  lift: {id: 'where.lift', defaultMessage: 'Riding {lift}'},
  neighbour: {
    id: 'place.point',
    defaultMessage:
      '{relation, select, top_of {Top of {landmark}} foot_of {Foot of {landmark}} mid_station_of {{landmark} mid-station} beside {Beside {landmark}} other {Near {landmark}}}',
  },
  village: {
    id: 'where.village',
    defaultMessage:
      '{relation, select, in {In {village}} above {Above {village}} other {Near {village}}}',
  },
  andVillage: {
    id: 'where.andVillage',
    defaultMessage:
      '{place}, {relation, select, in {in {village}} above {above {village}} other {outside {village}}}',
  },
  andLiftTop: {
    id: 'where.andLiftTop',
    defaultMessage: '{place}, {distance} below the top of {lift}',
  },
  andFarVillage: {
    id: 'where.andFarVillage',
    defaultMessage:
      '{place}, {distance} {relation, select, above {above} other {from}} {village}',
  },
  offPistes: {id: 'where.offPistes', defaultMessage: 'Off the pistes'},
});

/**
 * - `title`: "Top of Sunnegga", short enough to name a point.
 * - `place`: "Top of Sunnegga, above Zermatt".
 * - `skier`: "Lac de la Chambre, blue, above Mottaret".
 * - `patrol`: that, with how far below which lift and above which village.
 */
type Detail = 'title' | 'place' | 'skier' | 'patrol';

export function neighbourText(intl: IntlShape, near: Neighbour): string {
  return intl.formatMessage(m.neighbour, {
    relation: near.relation,
    landmark: neighbourTitle(near, titleWords(intl)),
  });
}

function onText(intl: IntlShape, on: SlopeOrLift): string {
  if (on.kind === 'lift') {
    return intl.formatMessage(m.lift, {lift: liftTitle(intl, on.lift)});
  }
  return intl.formatMessage(hasSign(on.slope) ? m.piste : m.unnamedPiste, {
    piste: slopeTitle(intl, on.slope),
    colour: on.slope.difficulty,
  });
}

const villageValues = ({relation, village}: VillageNear) => ({
  relation,
  village: village.name,
});

/** Where a spot is, in a skier's words. Null when nothing with a name tells, though a skier is then "Off the pistes". */
export function whereText(
  intl: IntlShape,
  pkg: ResortPackage,
  spot: SkierSpot,
  detail: 'skier' | 'patrol',
): string;
export function whereText(
  intl: IntlShape,
  pkg: ResortPackage,
  spot: SkierSpot,
  detail: Detail,
): string | null;
export function whereText(
  intl: IntlShape,
  pkg: ResortPackage,
  spot: SkierSpot,
  detail: Detail,
): string | null {
  const {formatMessage} = intl;
  const {on, neighbour, village} = localityOf(pkg, spot);
  const isPerson = detail === 'skier' || detail === 'patrol';
  const isInVillage = village?.relation === 'in';
  let place: string;
  if (isPerson && on) place = onText(intl, on);
  else if (neighbour) place = neighbourText(intl, neighbour);
  else if (isPerson && !isInVillage) place = formatMessage(m.offPistes);
  else if (detail === 'title' && isInVillage) return village.village.name;
  else return village && formatMessage(m.village, villageValues(village));

  if (detail === 'title') return place;
  const isPatrol = detail === 'patrol' && !isInVillage;
  const top = isPatrol && on?.kind !== 'lift' && liftTopAbove(pkg, spot);
  if (top && (on || neighbour?.relation !== 'top_of')) {
    place = formatMessage(m.andLiftTop, {
      place,
      distance: formatDistance(intl, top.distanceM),
      lift: liftTitle(intl, top.lift),
    });
  }
  if (!village) return place;
  return formatMessage(isPatrol ? m.andFarVillage : m.andVillage, {
    place,
    distance: formatDistance(intl, village.distanceM),
    ...villageValues(village),
  });
}
