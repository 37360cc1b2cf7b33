/** A resort's sources cannot be used. The message is for the operator. */
export class SourceError extends Error {}

/** Runs a reader, so that whatever it refuses is reported under the file's name. */
export function inFile<T>(fileName: string, read: () => T): T {
  try {
    return read();
  } catch (error) {
    const cause = error instanceof Error ? error.message : String(error);
    throw new SourceError(`${fileName}: ${cause}`, {cause: error});
  }
}
