import type {IntlShape} from 'react-intl';
import {CATEGORIES} from '../../../shared/resort/categories';
import {distanceM, vertexSpot} from '../../../shared/geo/measure';
import type {LatLng} from '../../../shared/geo/types';
import type {ResortPackage} from '../../../shared/resort/model';
import {knownOfLift} from '../../../shared/resort/knownNames';
import type {Known} from '../../../shared/text/NameIndex';
import {LANDMARK_ICONS, LIFT_ICONS} from '../../lib/mapIcons';
import {featureEnd, featureKind} from '../../wording/featureWords';
import {poiEnd} from '../../wording/placeWords';
import {neighbourText} from '../../wording/whereWords';
import type {RouteEnd} from '../../lib/routeEnd';
import {categoryNames, liftKind, liftTypeNames} from '../../wording/skiWords';
import type {IconName} from '../Icon';

export interface NamedEnd {
  end: RouteEnd;
  icon: IconName;
  /** What it is: "Restaurant", "Chairlift". */
  kind: string;
  known: Known;
  /** Peaks and passes are too many to scroll past. */
  isOnlyForSearch?: boolean;
}

/** Every landmark and place, and both stations of every named lift, the nearest first. */
export function namedEnds(
  intl: IntlShape,
  pkg: ResortPackage,
  near: LatLng,
): NamedEnd[] {
  const landmarks = pkg.landmarks.map(landmark => {
    const found = {kind: 'landmark', landmark} as const;
    return {
      end: featureEnd(intl, pkg, found),
      icon: LANDMARK_ICONS[landmark.kind],
      kind: featureKind(intl, found),
      known: {names: [landmark.name], otherNames: landmark.otherNames},
      isOnlyForSearch: landmark.kind !== 'village',
    };
  });
  const places = pkg.pois.map(poi => ({
    end: poiEnd(intl, pkg, poi),
    icon: CATEGORIES[poi.category].icon,
    kind: intl.formatMessage(categoryNames[poi.category]),
    known: {names: [poi.name], otherNames: poi.otherNames},
  }));
  const stations = pkg.lifts
    .filter(({name, ref}) => name || ref)
    .flatMap(lift =>
      (['foot_of', 'top_of'] as const).map(relation => ({
        end: {
          kind: 'point' as const,
          name: neighbourText(intl, {relation, lift}),
          ...vertexSpot(lift.geometry.at(relation === 'foot_of' ? 0 : -1)!),
        },
        icon: LIFT_ICONS[liftKind(lift)],
        kind: intl.formatMessage(liftTypeNames[liftKind(lift)]),
        known: knownOfLift(lift),
      })),
    );
  return [...landmarks, ...places, ...stations]
    .map(each => ({
      ...each,
      known: {...each.known, description: `${each.end.name} ${each.kind}`},
      awayM: distanceM(near, each.end),
    }))
    .sort((a, b) => a.awayM - b.awayM);
}
