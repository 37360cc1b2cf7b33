// What a user saves: ski room points and itineraries. Phones choose the ids and work offline,
// so removals are remembered, or a second phone would bring the item back.
import type {Handlers} from '../http/handlers';
import {deletePoint, pointsOf, savePoint} from './departurePoints';
import {deleteItinerary, itinerariesOf, saveItinerary} from './itineraries';
import {removedIds} from './removals';

export const savedRoutes = {
  listDeparturePoints: async ({db}, {caller}) => ({
    items: await pointsOf(db, caller.userId),
    deletedIds: await removedIds(db, caller.userId, 'point'),
  }),
  saveDeparturePoint: (context, {caller, params, body}) =>
    savePoint(context, caller.userId, {...params, ...body}),
  deleteDeparturePoint: (context, {caller, params}) =>
    deletePoint(context, caller.userId, params.id),

  listItineraries: async ({db}, {caller}) => ({
    items: await itinerariesOf(db, caller.userId),
    deletedIds: await removedIds(db, caller.userId, 'itinerary'),
  }),
  saveItinerary: (context, {caller, params, body}) =>
    saveItinerary(context, caller.userId, {...params, ...body}),
  deleteItinerary: (context, {caller, params}) =>
    deleteItinerary(context, caller.userId, params.id),
} satisfies Partial<Handlers>;
