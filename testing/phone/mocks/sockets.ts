// The real client, whose connections end with the app's process.
jest.mock('socket.io-client', () => {
  const actual = jest.requireActual('socket.io-client');
  class Manager extends actual.Manager {
    socket(...parameters) {
      const socket = super.socket(...parameters);
      require('../process').onQuit(() => socket.off().disconnect());
      return socket;
    }
  }
  return {...actual, Manager};
});
