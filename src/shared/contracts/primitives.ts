import * as v from 'valibot';

const within = (min: number, max: number) =>
  v.pipe(v.number(), v.minValue(min), v.maxValue(max));

export const Uuid = v.pipe(v.string(), v.uuid(), v.toLowerCase());

/** The id of a resort, slope, lift or edge, or a version: short printable ASCII. */
export const Key = v.pipe(v.string(), v.regex(/^[ -~]{1,120}$/));

/** ISO 8601. In answers and events it is in UTC, by the server's clock. */
export const Instant = v.pipe(v.string(), v.isoTimestamp());

export const Latitude = within(-90, 90);
export const Longitude = within(-180, 180);
export const Altitude = v.nullish(within(-1000, 20_000), null);
export const Accuracy = v.nullish(within(0, 10_000_000), null);
export const Amount = within(0, 10_000_000);

/** How long ago a write was made on the phone; see `ageOfWrite`. */
export const AgeMs = v.optional(within(0, 1e13), 0);

/** A point in the history of a resort's reports or status. Later ones are greater. */
export const Revision = v.number();

/** In a query: the revision that the caller holds. */
export const Since = v.optional(
  v.pipe(v.string(), v.digits(), v.maxLength(16), v.transform(Number)),
);

/** An event's place in that history. Whoever held revision `after` holds `revision` with this event. */
export const feedStep = {
  revision: v.optional(Revision),
  after: v.optional(Revision),
};

export const ById = v.object({id: Uuid});
export const ByUser = v.object({userId: Uuid});
export const ByResort = v.object({id: Key});
