// Records what the share sheet could read at the moment when it opened.
jest.mock('expo-sharing', () => {
  const {device} = require('../device');
  return {
    shareAsync: jest.fn(async uri =>
      Buffer.from(device.files.get(uri)).toString(),
    ),
  };
});
