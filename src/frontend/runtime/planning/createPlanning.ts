// What routes are planned with and kept in: the starting point, the ski room,
// saved itineraries, the skier's notes on lifts and pistes, and the last lift home.
import type {Account} from '../account/createAccount';
import type {Core} from '../core/createCore';
import type {MapStores} from '../map/createMapStores';
import type {Social} from '../social/createSocial';
import {
  conditionsFor,
  type Circumstances,
  type FullConditions,
  type RouteOptions,
} from './conditions';
import {createItineraries, type Itineraries} from './itineraries';
import {createLastLift, type LastLift} from './lastLift';
import {createSkiRoom, type SkiRoom} from './skiRoom';
import {createStartingPoint, type StartingPoint} from './startingPoint';
import {createWayNotes, type WayNotes} from './wayNotes';

export interface Planning {
  /** All that the router needs besides a route's ends, as things stand now. */
  conditions(options?: RouteOptions): FullConditions;
  startingPoint: StartingPoint;
  skiRoom: SkiRoom;
  itineraries: Itineraries;
  wayNotes: WayNotes;
  lastLift: LastLift;
}

export function createPlanning(
  needs: Core & {account: Account; map: MapStores; social: Social},
): Planning {
  const {preferences, resorts, map, social} = needs;
  const wayNotes = createWayNotes(needs);
  const skiRoom = createSkiRoom(needs);
  function circumstances(): Circumstances {
    const {statusById, hoursById} = map.statuses.getState();
    return {
      preferences: preferences.store.getState(),
      notes: wayNotes.store.getState(),
      timezone: resorts.store.getState().pkg?.resort.timezone ?? 'UTC',
      now: Date.now(),
      statusById,
      hoursById,
      reportedClosedIds: social.reportedClosed.getState().ids,
    };
  }
  return {
    conditions: (options = {}) => conditionsFor(circumstances(), options),
    startingPoint: createStartingPoint(needs),
    skiRoom,
    itineraries: createItineraries(needs),
    wayNotes,
    lastLift: createLastLift(needs, skiRoom, circumstances, [
      preferences.store,
      wayNotes.store,
      map.statuses,
    ]),
  };
}
