export interface Messaging {
  /** True only in a computer's browser, from which nobody calls for help on a mountain. */
  isDesk: boolean;
  /** Opens the SMS composer, and says whether it could. Nothing tells whether a text is delivered. */
  compose(number: string, text: string): Promise<boolean>;
  /** Opens the share sheet. A browser that has none copies the text. */
  share(text: string): Promise<'opened' | 'copied' | 'failed'>;
}
