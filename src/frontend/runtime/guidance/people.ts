// What guidance needs to know of the friend or casualty whom a trip leads to.

import {isPerson, type RouteEnd} from '../../lib/routeEnd';
import type {Ending} from '../../wording/guidanceNews';
import type {Core} from '../core/createCore';
import type {Social} from '../social/createSocial';
import {onFriendGone} from '../social/onFriendGone';
import type {Sos} from '../sos/createSos';

export type PeopleNeeds = Core & {social: Social; sos: Sos};

export function personAt(end: RouteEnd | null | undefined): string | undefined {
  return end && isPerson(end) ? end.id : undefined;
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

interface Watcher {
  destination(): RouteEnd | undefined;
  /** They may have moved. */
  onNews(): void;
  /** There is nobody to lead to any more. */
  onEnd(why: Ending): void;
}

export function watchPerson(
  {social, sos}: PeopleNeeds,
  {destination, onNews, onEnd}: Watcher,
): void {
  social.friends.store.subscribe(onNews);
  sos.friendAlerts.store.subscribe(({alerts}) => {
    const to = destination();
    const isSafe = alerts.some(
      ({userId, safeAt}) => userId === to?.id && safeAt !== null,
    );
    if (to?.kind === 'sos' && isSafe) onEnd('safe');
    else onNews();
  });
  // A route to a friend holds their name and position, which go when they do.
  onFriendGone(social, userId => {
    if (userId === personAt(destination())) onEnd('friendGone');
  });
}
