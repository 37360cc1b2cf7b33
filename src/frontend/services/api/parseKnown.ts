import * as v from 'valibot';

/**
 * Checks an answer or an event. A newer server may list an item that this release does not
 * understand, such as a report of a new condition: that item is left out, and the rest stands.
 */
export function parseKnown<Schema extends v.GenericSchema>(
  schema: Schema,
  data: unknown,
): v.SafeParseResult<Schema> {
  const result = v.safeParse(schema, data);
  if (result.success) return result;
  const unknownItems = new Set(
    result.issues.map(
      ({path}) => path?.find(({type}) => type === 'array')?.value,
    ),
  );
  const withoutUnknown = (part: unknown): unknown =>
    Array.isArray(part) ? part.filter(item => !unknownItems.has(item)) : part;
  return v.safeParse(
    schema,
    Array.isArray(data) || typeof data !== 'object' || data === null
      ? withoutUnknown(data)
      : Object.fromEntries(
          Object.entries(data).map(([key, part]) => [
            key,
            withoutUnknown(part),
          ]),
        ),
  );
}
