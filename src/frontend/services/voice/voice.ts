// Speaks guidance with the device's own voice.
import {setAudioModeAsync, setIsAudioActiveAsync} from 'expo-audio';
import * as Speech from 'expo-speech';
import {Platform} from 'react-native';
import type {Voice} from './types';

const ignore = (): void => undefined;

export function createVoice(): Voice {
  let latest: object | null = null;
  let isSpeaking = false;

  /** Music stays ducked until the audio session is given up. */
  function release(): void {
    latest = null;
    isSpeaking = false;
    setIsAudioActiveAsync(false).catch(ignore);
  }

  return {
    async say(utterance) {
      const {text, language, interrupts, onHeard, onFailed} = utterance;
      latest = utterance;
      if (interrupts) await Speech.stop();
      else if (isSpeaking) onHeard();
      // Without this, the silent switch mutes speech on iOS and locking stops it.
      await setAudioModeAsync({
        playsInSilentMode: true,
        shouldPlayInBackground: true,
        interruptionMode: 'duckOthers',
      }).catch(ignore);
      await setIsAudioActiveAsync(true).catch(ignore);
      if (latest !== utterance) return;
      const end = (): void => {
        isSpeaking = false;
        if (latest === utterance) release();
      };
      Speech.speak(text, {
        // Android would read `en-GB` as one unknown language, and speak the phone's own.
        language: Platform.OS === 'android' ? language.split('-')[0] : language,
        onStart() {
          isSpeaking = true;
          onHeard();
        },
        onDone: end,
        onStopped: end,
        onError() {
          end();
          onFailed();
        },
      });
    },
    async hush() {
      if (latest === null) return;
      latest = null;
      await Speech.stop();
      if (latest === null) release();
    },
  };
}
