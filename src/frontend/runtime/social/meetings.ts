import type {StoreApi} from 'zustand';
import type {
  Friend,
  FriendList,
  Position,
} from '../../../shared/contracts/friends';
import {bboxContains} from '../../../shared/geo/bbox';
import {lastMotion, meetingPoint} from '../../../shared/guidance/meetingPoint';
import type {Motion} from '../../../shared/guidance/track';
import type {ResortPackage} from '../../../shared/resort/model';
import type {RouteEnd} from '../../lib/routeEnd';

/** Where to join a friend, unless they are not known to be in this resort. */
export type WhereToJoin = (
  friend: Friend,
  pkg: ResortPackage,
  clockOffsetMs: number,
) => RouteEnd | null;

/** Watches how friends move, which shows who is on a lift. Those are joined where they get off. */
export function createWhereToJoin(friends: StoreApi<FriendList>): WhereToJoin {
  const motions = new WeakMap<Position, Motion | null>();
  const timed = (position: Position) => ({
    ...position,
    at: Date.parse(position.at),
  });
  friends.subscribe((now, before) => {
    for (const {userId, position} of now.friends) {
      const old = before.friends.find(each => each.userId === userId)?.position;
      if (!position || !old || old === position) continue;
      motions.set(
        position,
        lastMotion(motions.get(old) ?? null, timed(old), timed(position)),
      );
    }
  });

  return ({userId: id, displayName: name, position}, pkg, clockOffsetMs) => {
    // Neighbouring areas overlap, so the box counts and not the position's `resortId`.
    if (!position || !bboxContains(pkg.resort.bbox, position)) return null;
    const {spot, lift} = meetingPoint(
      pkg,
      position,
      motions.get(position) ?? null,
    );
    const seenAt = Date.parse(position.at) - clockOffsetMs;
    return {
      kind: 'friend',
      id,
      name,
      ...spot,
      seenAt,
      ...(lift && {riddenLiftId: lift.id}),
    };
  };
}
