import {cleanup} from '@testing-library/react-native';
import {system} from './device';

/** A timer longer than this is a schedule, not the tail of something under way. */
const BRIEF_MS = 500;

const endings: (() => void)[] = [];
const timeouts = new Map<unknown, {delayMs: number; fire: () => void}>();
const requests = new Set<Promise<unknown>>();
const {setTimeout: outsideTimeout} = globalThis;

/** Runs when the app's process ends. */
export function onQuit(end: () => void) {
  endings.push(end);
}

function replaceGlobal(name, wrap) {
  const original = globalThis[name];
  const replacement = Object.assign(wrap(original), original);
  globalThis[name] = replacement;
  onQuit(() => {
    if (globalThis[name] === replacement) globalThis[name] = original;
  });
}

/** Ties every timer that is set from now on to the app's process. */
export function adoptTimers() {
  replaceGlobal('setTimeout', set => (callback, delayMs = 0, ...rest) => {
    const fire = () => {
      clearTimeout(timer);
      callback(...rest);
    };
    const timer = set(fire, delayMs);
    timeouts.set(timer, {delayMs, fire});
    return timer;
  });
  replaceGlobal('clearTimeout', clear => timer => {
    timeouts.delete(timer);
    clear(timer);
  });
  replaceGlobal('setInterval', set => (...parameters) => {
    const timer = set(...parameters);
    onQuit(() => clearInterval(timer));
    return timer;
  });
}

/** Counts a request to the server as work under way. */
export function adoptRequest(request: Promise<unknown>) {
  requests.add(request);
  return request.finally(() => requests.delete(request));
}

/** Waits until the app has no request, render or brief timer under way. Call it before checking that nothing happened. */
export async function settle() {
  const isBusy = () =>
    requests.size > 0 ||
    [...timeouts.values()].some(({delayMs}) => delayMs <= BRIEF_MS);
  // React renders in one turn of the event loop and runs effects in a later one, which may start more.
  for (let idleTurns = 0; idleTurns < 10; idleTurns++) {
    await new Promise(resolve => setImmediate(resolve));
    if (!isBusy()) continue;
    idleTurns = 0;
    await new Promise(resolve => outsideTimeout(resolve, 5));
  }
}

/** Fires now the timeouts that were set for this long or less, in place of waiting for them. */
export async function skipAhead(ms: number) {
  for (const [timer, {delayMs, fire}] of [...timeouts]) {
    if (delayMs <= ms && timeouts.has(timer)) fire();
  }
  await settle();
}

/** Ends the app as the system would, with no warning. What it stored stays on the device. */
export async function quitApp() {
  await cleanup();
  system.removeAllListeners();
  endings.splice(0).forEach(end => end());
  for (const timer of timeouts.keys()) clearTimeout(timer);
  timeouts.clear();
  requests.clear();
}
