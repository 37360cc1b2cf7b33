import type {Difficulty} from '../../../shared/resort/vocabulary';
import type {RouteOptions} from '../../runtime/planning/conditions';
import type {End} from '../../sharedComponents/routes/ends';

/** What the skier has asked the builder for. */
export interface Draft {
  from: End;
  to: End | null;
  /** Chosen by hand, so it stays when an end changes. */
  maxDifficulty?: Difficulty;
  /** Remedies taken "for this route only", which a new end undoes. */
  eased: RouteOptions;
  /** The saved itinerary with these ends. */
  itineraryId?: string;
}

export function optionsOf({maxDifficulty, eased}: Draft): RouteOptions {
  return {...eased, maxDifficulty: eased.maxDifficulty ?? maxDifficulty};
}

export function withEnds(draft: Draft, from: End, to: End | null): Draft {
  return {from, to, maxDifficulty: draft.maxDifficulty, eased: {}};
}

export function easedBy(draft: Draft, options: RouteOptions): Draft {
  return {...draft, eased: {...draft.eased, ...options}};
}

export function withMaximum(draft: Draft, maxDifficulty: Difficulty): Draft {
  return {...easedBy(draft, {maxDifficulty: undefined}), maxDifficulty};
}
