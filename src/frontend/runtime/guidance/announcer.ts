import {SECOND_MS} from '../../../shared/time/durations';
import type {Core} from '../core/createCore';

const SLOT = 'guidance';
/** Speech that has not begun by now never will. */
const SPEECH_PATIENCE_MS = 4 * SECOND_MS;

export interface Announcer {
  /** The first sentence is a notification's title. Resolves once it is handed to the device. */
  announce(sentences: string[], isUrgent: boolean): Promise<void>;
  /** For a skier who asks to hear something, whichever way they chose. */
  speak(sentences: string[]): Promise<void>;
  /** To be called on each fix, since Android pauses timers in the background. */
  checkSpeech(): Promise<void>;
  /** Asks for notifications once `ready` resolves, and holds them until the answer is in. */
  register(ready: Promise<void>): Promise<boolean>;
  silence(): void;
}

/** Speaks or notifies, as the skier chose. What cannot be spoken is notified instead. */
export function createAnnouncer(
  {services: {voice, notifier}, preferences, language}: Core,
  onSpeechChange: (isFailing: boolean) => void,
): Announcer {
  let unheard: {sentences: string[]; since: number} | null = null;
  let isFailing = false;
  let registering: Promise<unknown> = Promise.resolve();
  let latest: string[] | null = null;

  async function notify(sentences: string[]): Promise<void> {
    await registering;
    const [title = '', ...rest] = sentences;
    if (latest === sentences)
      await notifier.notify(title, rest.join(' '), SLOT);
  }

  function setFailing(value: boolean): void {
    if (value !== isFailing) onSpeechChange(value);
    isFailing = value;
    unheard = null;
  }

  async function giveUpOnSpeech(): Promise<void> {
    if (!unheard) return;
    const {sentences} = unheard;
    setFailing(true);
    await notify(sentences);
  }

  async function speak(
    sentences: string[],
    interrupts: boolean,
  ): Promise<void> {
    latest = sentences;
    unheard = {sentences, since: unheard?.since ?? Date.now()};
    if (isFailing) void giveUpOnSpeech();
    await voice
      .say({
        text: sentences.join(' '),
        language: language.store.getState().intl.locale,
        interrupts,
        onHeard: () => setFailing(false),
        onFailed: () => void giveUpOnSpeech(),
      })
      .catch(() => void giveUpOnSpeech());
  }

  return {
    announce(sentences, isUrgent) {
      if (preferences.store.getState().guidanceMode === 'audio') {
        return speak(sentences, isUrgent);
      }
      latest = sentences;
      unheard = null;
      return notify(sentences);
    },
    speak: sentences => speak(sentences, true),
    async checkSpeech() {
      if (unheard && Date.now() - unheard.since >= SPEECH_PATIENCE_MS) {
        await giveUpOnSpeech();
      }
    },
    register(ready) {
      const answer = ready.then(() => notifier.registerDevice());
      registering = answer;
      return answer;
    },
    silence() {
      latest = null;
      unheard = null;
      voice.hush().catch(() => undefined);
      void notifier.dismiss(SLOT);
    },
  };
}
