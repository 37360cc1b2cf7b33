import type {Poi, ResortPackage} from '../resort/model';
import {POI_CATEGORIES} from '../resort/vocabulary';
import {networkOf, type Network} from '../routing/network/network';
import {placeOf, type Place} from '../routing/ends/place';
import {placesOf} from './likelyPlaces';

const PLACES_PER_STEP = 25;

const placesByNetwork = new WeakMap<Network, Map<Poi, Place>>();

/** Where a place meets the network. Finding that costs more than routing to it, so it is kept. */
export function tiedPlace(network: Network, poi: Poi): Place {
  if (poi.likely && 'venue' in poi.likely)
    return tiedPlace(network, poi.likely.venue);
  let places = placesByNetwork.get(network);
  if (!places) placesByNetwork.set(network, (places = new Map()));
  let place = places.get(poi);
  if (!place) places.set(poi, (place = placeOf(network, poi)));
  return place;
}

/** Ties every place ahead of the first list, in steps short enough to fit between frames. */
export function* tiePlaces(pkg: ResortPackage): Generator<void> {
  const network = networkOf(pkg);
  const pois = POI_CATEGORIES.flatMap(category => placesOf(pkg, category));
  for (const [index, poi] of pois.entries()) {
    if (index % PLACES_PER_STEP === 0) yield;
    tiedPlace(network, poi);
  }
}
