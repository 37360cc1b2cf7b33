export interface Message {
  id: string;
  /** The English, in ICU message syntax. */
  defaultMessage: string;
}

/** Marks messages for translation outside React. FormatJS extracts them by this function's name. */
export const defineMessages = <Key extends string>(
  messages: Record<Key, Message>,
): Record<Key, Message> => messages;
