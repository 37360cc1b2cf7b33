import {guide} from '../src/shared/guidance/guide';
import {routePointAt} from '../src/shared/guidance/routePoint';
import {beginTrip} from '../src/shared/guidance/trip';
import {planRoute} from '../src/shared/routing/planRoute';
import {sketchResort, spotAt} from './sketchResort';

// Main runs south from the top. Side forks off it to the hut, right under the chair.
export const FORKED = sketchResort({
  points: {
    top: [0, 2000, 1400],
    fork: [0, 1200, 1240],
    bend: [0, 100, 1020],
    base: [300, 0, 1000],
    hut: [300, 800, 1160],
    crest: [300, 2200, 1440],
    westBase: [-900, 0, 1000],
    wallTop: [-900, 2000, 1400],
  },
  pistes: {
    Crest: {via: 'crest top', difficulty: 'blue'},
    Main: {via: 'top fork bend base', difficulty: 'blue'},
    Side: {via: 'fork hut base', difficulty: 'red'},
    Island: {via: 'wallTop westBase', difficulty: 'blue'},
  },
  lifts: {Chair: {via: 'base crest', type: 'chair'}},
});

export const ground = (east, north) => spotAt(east, north, 1000 + north / 5);

function describeEvent(event) {
  if (event.type !== 'instruction') return event.why ?? event.type;
  const {stage, cue} = event;
  const name = (cue.way?.leg.slope ?? cue.way?.leg.lift)?.name;
  return [stage, cue.action, name].filter(Boolean).join(' ');
}

/** A guided skier whose phone gives a fix each second. `events` leaves out that guidance has started. */
export function skier(
  from,
  to,
  {pkg = FORKED, state = null, via = [], kind = 'place', ...changes} = {},
) {
  const conditions = {
    level: 'intermediate',
    departAt: Date.parse('2027-02-03T10:00Z'),
  };
  const {route} = planRoute(pkg, {...conditions, from, to, via});
  const begun = beginTrip({to, via, kind}, route, {pkg, conditions});
  const me = {
    state: state ?? begun.state,
    opening: begun.events[0],
    events: state ? [] : begun.events.slice(1),
    at: 0,
    conditions: {...conditions, ...changes},
    heard: () => me.events.map(describeEvent),
    apply(change) {
      const outcome = change(me.state, {pkg, conditions: me.conditions});
      me.state = outcome.state;
      me.events.push(
        ...outcome.events.map(event => ({...event, at: event.at ?? me.at})),
      );
    },
    fix(spot, {seconds = 1, accuracyM = 5} = {}) {
      me.at += seconds * 1000;
      const {lat, lng, altitudeM = null} = spot;
      const fix = {
        lat,
        lng,
        altitudeM,
        accuracyM,
        headingDeg: null,
        speedMps: null,
        at: me.at,
      };
      me.apply((state, surroundings) => guide(state, fix, surroundings));
    },
    go([east, north], [toEast, toNorth], speedMps, options?) {
      const count = Math.round(
        Math.hypot(toEast - east, toNorth - north) / speedMps,
      );
      for (let i = 1; i <= count; i++) {
        const share = i / count;
        me.fix(
          ground(
            east + (toEast - east) * share,
            north + (toNorth - north) * share,
          ),
          options,
        );
      }
    },
    stay([east, north], seconds, options?) {
      for (let i = 0; i < seconds; i++) me.fix(ground(east, north), options);
    },
    /** Exactly along the present route, to its end or for so many metres. */
    follow(metres = Infinity, speedMps = 5) {
      const {course, alongM: fromM} = me.state.progress;
      const endM = Math.min(course.endM, fromM + metres);
      for (let alongM = fromM; alongM < endM + speedMps; alongM += speedMps) {
        if (me.state.status === 'arrived') return;
        me.fix(routePointAt(course, Math.min(alongM, endM)));
      }
    },
  };
  return me;
}
