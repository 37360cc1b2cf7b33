export const EXPORT_FILE_NAME = 'ski-guide-my-data.json';

export interface DataExport {
  /** Lets the user save or share the text as a file. */
  offer(json: string): Promise<void>;
  /** Removes the copy that was offered. */
  discard(): void;
}
