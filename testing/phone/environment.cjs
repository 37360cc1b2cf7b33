const http = require('node:http');
const vm = require('node:vm');
const NativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const {MORNING_OFFSET_MS, shiftClock} = require('../morningClock.cjs');
const {startStandIn} = require('../server/standIn.cjs');

let standIn;

// A worker with nothing left to do would first free its large heap, which can take longer than the half second that Jest waits.
process.once('beforeExit', () => process.exit());

// A call could otherwise pick a kept connection that the stand-in has just cut.
http.globalAgent = new http.Agent({keepAlive: false});

/** React Native's environment. It outlives the test files, so it keeps the one stand-in server of a worker. */
module.exports = class PhoneEnvironment extends NativeEnvironment {
  #timers = [];

  constructor(config, context) {
    // Node intercepts each read of a sandbox's globals unless it is made this way, and Jest has no setting for it.
    const {createContext} = vm;
    vm.createContext = () => createContext(vm.constants.DONT_CONTEXTIFY);
    super(config, context);
    vm.createContext = createContext;

    shiftClock(MORNING_OFFSET_MS, this.global);
    // Metro writes this into the code.
    this.global.process.env.EXPO_OS =
      config.projectConfig.haste.defaultPlatform;
    this.global.workerStandIn = () => (standIn ??= startStandIn());
    this.global.setTimeout = Object.assign((...parameters) => {
      this.#timers.push(setTimeout(...parameters));
      return this.#timers.at(-1);
    }, setTimeout);
  }

  /** React Query sets a timer of five minutes when a query ends, even after the app has, which would keep the worker alive. */
  teardown() {
    this.#timers.forEach(clearTimeout);
    return super.teardown();
  }
};
