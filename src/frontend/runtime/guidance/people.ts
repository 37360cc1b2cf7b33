// What guidance needs to know of the friend or casualty whom a trip leads to.

import type {RouteEnd} from '../../lib/routeEnd';
import type {Core} from '../core/createCore';
import type {Social} from '../social/createSocial';
import type {Sos} from '../sos/createSos';

export type PeopleNeeds = Core & {social: Social; sos: Sos};

export function personAt(end: RouteEnd | null | undefined): string | undefined {
  return end?.kind === 'friend' || end?.kind === 'sos' ? end.id : undefined;
}

/** The end as it is now. Someone whose position is no longer known stays where they were. */
export function latestEnd(
  {resorts, social, sos, clock}: PeopleNeeds,
  end: RouteEnd,
): RouteEnd {
  const {pkg} = resorts.store.getState();
  const isTheirs = ({userId}: {userId: string}) => userId === personAt(end);
  if (pkg && end.kind === 'friend') {
    const friend = social.friends.store.getState().friends.find(isTheirs);
    const {offsetMs} = clock.store.getState();
    return (friend && social.whereToJoin(friend, pkg, offsetMs)) ?? end;
  }
  const alert = sos.friendAlerts.store.getState().alerts.find(isTheirs);
  if (!alert || alert.lat === null || alert.lng === null) return end;
  return {...end, lat: alert.lat, lng: alert.lng, altitudeM: null};
}
