// The mocked bottom sheet never moves, so nothing reacts to its position.
jest.mock('react-native-reanimated', () => ({
  useSharedValue: value => ({get: () => value}),
  useAnimatedReaction() {},
}));

jest.mock('react-native-worklets', () => ({scheduleOnRN() {}}));
