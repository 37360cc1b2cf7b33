import {MAX_STOPS} from '../../../shared/rules/skiRoom';
import type {End, RouteEnd} from '../../lib/routeEnd';
import type {RouteOptions} from './conditions';

/** A meal, unless the skier says otherwise. */
const RESTAURANT_STAY_MIN = 60;

/** What the skier has asked the builder for. */
export interface Draft {
  from: End;
  to: End | null;
  stops: RouteEnd[];
  /** Chosen by hand, so they stay when an end changes. */
  chosen: RouteOptions;
  /** Remedies taken "for this route only", which a new end undoes. */
  eased: RouteOptions;
  /** The saved itinerary with these ends. */
  itineraryId?: string;
}

export function newDraft(from: End, to: End | null): Draft {
  return {from, to, stops: [], chosen: {}, eased: {}};
}

export function optionsOf({chosen, eased}: Draft): RouteOptions {
  return {...chosen, ...eased};
}

export function withEnds(draft: Draft, from: End, to: End | null): Draft {
  return {...draft, from, to, eased: {}, itineraryId: undefined};
}

export function reversed(draft: Draft, from: End, to: End): Draft {
  return {...withEnds(draft, to, from), stops: [...draft.stops].reverse()};
}

export function easedBy(draft: Draft, options: RouteOptions): Draft {
  return {...draft, eased: {...draft.eased, ...options}};
}

/** A choice by hand replaces any remedy for the same thing. */
export function choosing(draft: Draft, options: RouteOptions): Draft {
  const eased = Object.entries(draft.eased).filter(
    ([key]) => !(key in options),
  );
  return {
    ...draft,
    chosen: {...draft.chosen, ...options},
    eased: Object.fromEntries(eased),
  };
}

/** Undefined is now. Being shown a route after hours was a remedy for the old time. */
export function leavingAt(draft: Draft, departAt: number | undefined): Draft {
  return choosing(draft, {departAt, isPlanningOnly: undefined});
}

export function hasRoomForStop({stops}: Draft): boolean {
  return stops.length < MAX_STOPS;
}

export function withStop(
  draft: Draft,
  place: RouteEnd,
  index = draft.stops.length,
): Draft {
  const usual = place.category === 'restaurant' ? RESTAURANT_STAY_MIN : 0;
  const stops = [...draft.stops];
  stops.splice(index, 0, {...place, stayMin: place.stayMin ?? usual});
  return {...draft, stops};
}

export function withoutStop(draft: Draft, index: number): Draft {
  return {...draft, stops: draft.stops.filter((_, i) => i !== index)};
}
