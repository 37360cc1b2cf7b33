export const EXPORT_FILE_NAME = 'ski-guide-my-data.json';

export interface DataExport {
  /** Lets the user save or share the text as a file, and keeps no copy. */
  offer(json: string): Promise<void>;
  /** Removes the copy that remains if the app was ended while offering it. */
  discard(): void;
}
