/** Local notifications. There is no push vendor. No call rejects. */
export interface Notifier {
  /** Asks for permission where needed, and says whether notifications can be shown. */
  registerDevice(): Promise<boolean>;
  /** The same answer, without asking. */
  isAllowed(): Promise<boolean>;
  /** One with the same `slot` replaces the one before. */
  notify(title: string, body: string, slot?: string): Promise<void>;
  /** Takes down the notification in a slot, or all of them. */
  dismiss(slot?: string): Promise<void>;
}
