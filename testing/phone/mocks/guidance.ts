jest.mock('expo-task-manager', () => {
  const definedTasks = new Map();
  return {
    definedTasks,
    defineTask: (name, handler) => void definedTasks.set(name, handler),
  };
});

jest.mock('expo-speech', () => {
  const {pocket} = require('../pocket');
  return {
    __esModule: true,
    speak(text, {language, onStart, onDone, onError}) {
      if (pocket.speechEngine === 'failing') onError(new Error('No engine.'));
      if (pocket.speechEngine !== 'working') return;
      pocket.spoken.push(text);
      // Android takes the whole tag for a language code, and falls back on the phone's language.
      const isUnknown =
        require('react-native').Platform.OS === 'android' &&
        language.includes('-');
      pocket.voice = isUnknown ? require('../device').device.locale : language;
      onStart();
      onDone();
    },
    stop: async () => {},
  };
});

jest.mock('expo-audio', () => {
  const {pocket} = require('../pocket');
  return {
    setAudioModeAsync: async mode => void (pocket.audio.mode = mode),
    setIsAudioActiveAsync: async isActive =>
      void (pocket.audio.isActive = isActive),
  };
});

jest.mock('expo-sms', () => {
  const {pocket} = require('../pocket');
  return {
    async sendSMSAsync(number, text) {
      if (!pocket.hasSmsApp) throw new Error('No messaging application.');
      pocket.composed.push({number, text});
      return {result: 'unknown'};
    },
  };
});
