import {distanceM, vertexSpot} from '../geo/measure';
import type {LatLng} from '../geo/types';
import type {ResortPackage} from '../resort/model';
import {hasSign} from '../resort/joinPistes';
import {pistesOf} from '../resort/pistes';
import {foldText, wordMatcher} from '../text/fold';
import type {MapFeature} from './types';

interface Entry {
  feature: MapFeature;
  spot: LatLng;
  name: string;
  number: string;
  /** Everything that it can be found by. */
  words: string;
}

/**
 * Returns a search of lifts, pistes and places by name or number, best match first, then nearest first.
 * `kindOf` gives a feature's kind in the user's language, so that "toilets" finds unnamed ones.
 */
export function createSearch(
  pkg: ResortPackage,
  kindOf: (feature: MapFeature) => string,
): (query: string, from?: LatLng | null) => MapFeature[] {
  function entry(
    feature: MapFeature,
    title: string,
    ref: string | null,
    spot: LatLng,
  ): Entry {
    const name = foldText(title);
    const number = foldText(ref ?? '');
    const words = [
      name,
      number,
      number.replace(/ /g, ''),
      foldText(kindOf(feature)),
    ];
    return {feature, spot, name, number: words[2]!, words: words.join(' ')};
  }
  const entries = [
    ...pistesOf(pkg)
      .filter(({slope}) => hasSign(slope))
      .map(({slope}) =>
        entry(
          {kind: 'slope', slope},
          slope.name,
          slope.ref,
          vertexSpot(slope.geometry[0]!),
        ),
      ),
    ...pkg.lifts.map(lift =>
      entry(
        {kind: 'lift', lift},
        lift.name,
        lift.ref,
        vertexSpot(lift.geometry[0]!),
      ),
    ),
    ...pkg.pois.map(poi => entry({kind: 'poi', poi}, poi.name, null, poi)),
  ];

  return (query, from) => {
    const folded = foldText(query);
    if (!folded) return [];
    const matches = wordMatcher(query);
    const asNumber = folded.replace(/ /g, '');
    const lastWord = folded.split(' ').at(-1);
    const rankOf = ({name, number}: Entry): number =>
      [
        number === asNumber || name === folded,
        number === lastWord || name.startsWith(folded),
        name.includes(` ${folded}`) || number.startsWith(asNumber),
        name.includes(folded),
        true,
      ].indexOf(true);
    return entries
      .filter(({words}) => matches(words))
      .map(found => ({
        feature: found.feature,
        rank: rankOf(found),
        awayM: from ? distanceM(from, found.spot) : 0,
      }))
      .sort((a, b) => a.rank - b.rank || a.awayM - b.awayM)
      .map(({feature}) => feature);
  };
}
