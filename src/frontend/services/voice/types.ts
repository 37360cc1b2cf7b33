export interface Utterance {
  text: string;
  language: string;
  /** Cuts short what is being said, instead of waiting for it. */
  interrupts: boolean;
  /** Called once it is plain that speech works. An engine may fail without calling anything. */
  onHeard(): void;
  onFailed(): void;
}

export interface Voice {
  /** Resolves once the words are handed to the device. */
  say(utterance: Utterance): Promise<void>;
  hush(): Promise<void>;
}
