// As on Android, the share sheet answers before the chosen app has read the file.
jest.mock('expo-sharing', () => ({shareAsync: jest.fn(async () => {})}));
