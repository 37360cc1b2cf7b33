import type {Voice} from './types';

export function createVoice(): Voice {
  return {
    async say({text, language, interrupts, onHeard, onFailed}) {
      if (interrupts) speechSynthesis.cancel();
      else if (speechSynthesis.speaking) onHeard();
      const utterance = new SpeechSynthesisUtterance(text);
      utterance.lang = language;
      utterance.onstart = onHeard;
      utterance.onerror = ({error}) => {
        if (error !== 'interrupted' && error !== 'canceled') onFailed();
      };
      speechSynthesis.speak(utterance);
    },
    hush: async () => speechSynthesis.cancel(),
  };
}
