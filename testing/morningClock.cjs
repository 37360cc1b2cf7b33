// The app behaves differently by the resort's time of day: last lifts in the afternoon, closed
// ones at night. So screen and browser tests, and their stand-in server, all start in the morning.
const DAY_MS = 86_400_000;
/** 10:00 or 11:00 in the Alps. */
const MORNING_UTC_MS = 9 * 3_600_000;

const MORNING_OFFSET_MS = MORNING_UTC_MS - (Date.now() % DAY_MS);

/** The clock keeps ticking. This also runs in a page, so it uses nothing from outside. */
function shiftClock(offsetMs, scope = globalThis) {
  const {now} = scope.Date;
  scope.Date.now = () => now() + offsetMs;
  scope.Date = new Proxy(scope.Date, {
    construct: (Real, parts, target) =>
      Reflect.construct(Real, parts.length ? parts : [Real.now()], target),
  });
  const reading = scope.GeolocationPosition?.prototype;
  if (!reading) return;
  const {get} = Object.getOwnPropertyDescriptor(reading, 'timestamp');
  Object.defineProperty(reading, 'timestamp', {
    get() {
      return get.call(this) + offsetMs;
    },
  });
}

module.exports = {MORNING_OFFSET_MS, shiftClock};
