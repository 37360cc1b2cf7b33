import {createStore, type StoreApi} from 'zustand';
import type {Course} from '../../../shared/guidance/course';
import {routePointAt} from '../../../shared/guidance/routePoint';
import type {Progress} from '../../../shared/guidance/types';
import type {PositionTracker} from '../position/position';

const TICK_MS = 500;
/** Brisker than life, for someone at a desk. */
const SPEED_MPS = {slope: 12, lift: 14, walk: 5};

export interface Rehearsal {
  store: StoreApi<{isOn: boolean}>;
  /** Leaves the pretend position where it is when turned off. */
  turn(isOn: boolean): void;
}

/** Moves the pretend position along the route. */
export function createRehearsal(
  position: PositionTracker,
  progress: () => Progress | null,
): Rehearsal {
  const store = createStore(() => ({isOn: false}));
  let timer: ReturnType<typeof setInterval> | undefined;
  let at: {course: Course; alongM: number; lat: number} | null = null;

  function tick(): void {
    const {course, alongM: placedM = 0} = progress() ?? {};
    const {fix, isPretend} = position.store.getState();
    const wasTakenOver = at && (!isPretend || fix?.lat !== at.lat);
    if (!course || wasTakenOver) return turn(false);
    const alongM = at?.course === course ? at.alongM : placedM;
    const {leg, ...spot} = routePointAt(course, alongM);
    const speedMps = SPEED_MPS[leg.kind];
    at = {course, alongM: alongM + (speedMps * TICK_MS) / 1000, lat: spot.lat};
    position.pretend({...spot, speedMps});
  }

  function turn(isOn: boolean): void {
    clearInterval(timer);
    at = null;
    store.setState({isOn});
    if (!isOn) return;
    timer = setInterval(tick, TICK_MS);
    tick();
  }

  return {store, turn};
}
