import * as v from 'valibot';

/** The folder, inside the data folder, that holds packages and their manifests. */
export const PACKAGES_FOLDER = 'packages';

/** Ids become file names and parts of addresses, so they stay plain. */
export const ResortIdSchema = v.pipe(
  v.string(),
  v.maxLength(60),
  v.regex(/^[a-z0-9]+(-[a-z0-9]+)*$/),
);

const CountSchema = v.pipe(v.number(), v.integer(), v.minValue(1));

export const ResortInfoSchema = v.object({
  id: ResortIdSchema,
  name: v.string(),
  country: v.string(),
  secondCountry: v.nullable(v.string()),
  bbox: v.tuple([v.number(), v.number(), v.number(), v.number()]),
  centre: v.object({lat: v.number(), lng: v.number()}),
  timezone: v.string(),
  isPractice: v.boolean(),
});

/** For the picker, where skiers know an area by the village that they sleep in. The best known comes first. */
export const VillagesSchema = v.array(
  v.object({name: v.string(), otherNames: v.array(v.string())}),
);

/** Names a resort's current package. It is written after the package, so it never names a missing one. */
export const ManifestSchema = v.object({
  formatVersion: CountSchema,
  resort: ResortInfoSchema,
  packageVersion: CountSchema,
  sha256: v.pipe(v.string(), v.regex(/^[0-9a-f]{64}$/)),
  sizeBytes: CountSchema,
  dataDate: v.nullable(v.pipe(v.string(), v.isoDate())),
  villages: v.optional(VillagesSchema, []),
});

export type Manifest = v.InferOutput<typeof ManifestSchema>;

export function manifestFileName(resortId: string): string {
  return `${resortId}.json`;
}

/** The resort whose manifest this is, or null for any other file in the packages folder. */
export function resortIdOfManifest(fileName: string): string | null {
  const id = fileName.replace(/\.json$/, '');
  return id !== fileName && v.is(ResortIdSchema, id) ? id : null;
}

export function packageFileName(
  resortId: string,
  packageVersion: number,
): string {
  return `${resortId}-${packageVersion}.skp`;
}
