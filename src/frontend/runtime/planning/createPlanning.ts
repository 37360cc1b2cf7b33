// What routes are planned with and kept in: the starting point, the ski room
// and saved itineraries.
import type {Account} from '../account/createAccount';
import type {Core} from '../core/createCore';
import type {MapStores} from '../map/createMapStores';
import type {Social} from '../social/createSocial';
import {
  conditionsFor,
  type FullConditions,
  type RouteOptions,
} from './conditions';
import {createItineraries, type Itineraries} from './itineraries';
import {createSkiRoom, type SkiRoom} from './skiRoom';
import {createStartingPoint, type StartingPoint} from './startingPoint';

export interface Planning {
  /** All that the router needs besides a route's ends, as things stand now. */
  conditions(options?: RouteOptions): FullConditions;
  startingPoint: StartingPoint;
  skiRoom: SkiRoom;
  itineraries: Itineraries;
}

export function createPlanning(
  needs: Core & {account: Account; map: MapStores; social: Social},
): Planning {
  const {preferences, map, social} = needs;
  return {
    conditions: (options = {}) =>
      conditionsFor(
        preferences.store.getState(),
        {
          statusById: map.statuses.getState().statusById,
          hoursById: map.statuses.getState().hoursById,
          reportedClosedIds: social.reportedClosed.getState().ids,
          departAt: Date.now(),
        },
        options,
      ),
    startingPoint: createStartingPoint(needs),
    skiRoom: createSkiRoom(needs),
    itineraries: createItineraries(needs),
  };
}
