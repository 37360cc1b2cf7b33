import * as v from 'valibot';
import {ResortInfoSchema, VillagesSchema} from '../package/manifest';
import {STATUSES} from '../resort/vocabulary';
import {TARGET_TYPES} from '../rules/reports';
import {Instant, Revision, Since} from './primitives';

/** A `ResortInfo`, with the package that the server offers for it. */
export const Resort = v.object({
  ...ResortInfoSchema.entries,
  villages: v.optional(VillagesSchema),
  /** Zero until the area is imported. */
  packageVersion: v.number(),
  package: v.nullable(
    v.object({
      formatVersion: v.number(),
      sha256: v.string(),
      sizeBytes: v.number(),
      dataDate: v.nullable(v.string()),
    }),
  ),
});
export type Resort = v.InferOutput<typeof Resort>;

export const PackageQuery = v.object({
  v: v.optional(v.pipe(v.string(), v.digits(), v.maxLength(9))),
  /** Not read: it keeps a browser's cache right when a rebuilt server counts versions anew. */
  sha256: v.optional(v.string()),
});

const Clock = v.pipe(v.string(), v.regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/));

/** A lift's session, on the resort's clocks. A closing before its opening is past midnight. */
export const Span = v.object({opensAt: Clock, closesAt: Clock});

export const StatusEntry = v.object({
  targetType: v.picklist(TARGET_TYPES),
  targetId: v.string(),
  status: v.picklist(STATUSES),
  updatedAt: Instant,
  /** When an `open` turns into `unknown`; see `statusesNow`. */
  lapsesAt: v.nullable(Instant),
  /** Where the operator has set them in place of the package's. */
  hours: v.optional(v.array(Span)),
});
export type StatusEntry = v.InferOutput<typeof StatusEntry>;

export const ResortStatus = v.object({
  resortId: v.string(),
  /** The operator's latest change, or null when there has been none. */
  updatedAt: v.nullable(Instant),
  entries: v.array(StatusEntry),
});
export type ResortStatus = v.InferOutput<typeof ResortStatus>;

export const StatusChangesQuery = v.object({since: Since});

/** Entries are as the operator set them: see `statusNow`. */
export const StatusChanges = v.object({
  ...ResortStatus.entries,
  revision: Revision,
  /** Whether `entries` replaces all that the caller holds. */
  isWhole: v.boolean(),
});
export type StatusChanges = v.InferOutput<typeof StatusChanges>;
