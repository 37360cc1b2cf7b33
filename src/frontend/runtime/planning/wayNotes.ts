// What the skier has told the app about lifts and pistes: which to avoid today, and closing
// times read from signs. Both lapse, so that an old note never bends a later day's routes.
import * as v from 'valibot';
import type {StoreApi} from 'zustand';
import type {ResortPackage, SlopeOrLift} from '../../../shared/resort/model';
import {pisteOf} from '../../../shared/resort/pistes';
import {DAY_MS} from '../../../shared/time/durations';
import {momentOnLocalDay} from '../../../shared/time/localTime';
import type {Core} from '../core/createCore';

/** A week's holiday. Lifts close later as the season goes on. */
export const CLOSING_KEPT_DAYS = 7;

const note = {id: v.string(), until: v.number()};
const Schema = v.object({
  avoided: v.array(v.object(note)),
  closings: v.array(v.object({...note, closesAt: v.string()})),
});
export type NotesState = v.InferOutput<typeof Schema>;

export interface WayNotes {
  store: StoreApi<NotesState>;
  /** A lift or a piste, until the resort's midnight. */
  avoid(id: string, isAvoided: boolean): void;
  /** `HH:MM`, or null to forget it. */
  setClosing(liftId: string, closesAt: string | null): void;
}

/** A lift's id, or that of a slope's whole piste. */
export function wayIdOf(way: SlopeOrLift): string {
  return way.kind === 'lift' ? way.lift.id : way.slope.pisteId;
}

export function wayWithId(pkg: ResortPackage, id: string): SlopeOrLift | null {
  const lift = pkg.lifts.find(each => each.id === id);
  if (lift) return {kind: 'lift', lift};
  const piste = pisteOf(pkg, id);
  return piste ? {kind: 'slope', slope: piste.slope} : null;
}

function inForce<Note extends {until: number}>(notes: Note[], now: number) {
  return notes.filter(({until}) => until > now);
}

export function avoidedAt({avoided}: NotesState, now: number): string[] {
  return inForce(avoided, now).map(({id}) => id);
}

export function closingsAt(
  {closings}: NotesState,
  now: number,
): Record<string, string> {
  return Object.fromEntries(
    inForce(closings, now).map(({id, closesAt}) => [id, closesAt]),
  );
}

export function createWayNotes({stores, resorts}: Core): WayNotes {
  const store = stores.open<NotesState>({
    key: 'wayNotes',
    version: 1,
    schema: Schema,
    initial: {avoided: [], closings: []},
  });
  const midnight = (): number => {
    const timezone = resorts.store.getState().pkg?.resort.timezone ?? 'UTC';
    return momentOnLocalDay(timezone, Date.now(), '24:00');
  };
  const others = <Note extends {id: string; until: number}>(
    notes: Note[],
    id: string,
  ): Note[] => inForce(notes, Date.now()).filter(each => each.id !== id);

  return {
    store,
    avoid: (id, isAvoided) =>
      store.setState(({avoided}) => ({
        avoided: [
          ...others(avoided, id),
          ...(isAvoided ? [{id, until: midnight()}] : []),
        ],
      })),
    setClosing(id, closesAt) {
      const until = midnight() + (CLOSING_KEPT_DAYS - 1) * DAY_MS;
      store.setState(({closings}) => ({
        closings: [
          ...others(closings, id),
          ...(closesAt ? [{id, closesAt, until}] : []),
        ],
      }));
    },
  };
}
