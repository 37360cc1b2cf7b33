/** Local notifications. There is no push vendor. */
export interface Notifier {
  /** Asks for permission where needed, and says whether notifications can be shown. */
  registerDevice(): Promise<boolean>;
  /** One with the same `slot` replaces the one before. */
  notify(title: string, body: string, slot?: string): Promise<void>;
  /** Takes down the notification in a slot, or all of them. */
  dismiss(slot?: string): Promise<void>;
}
