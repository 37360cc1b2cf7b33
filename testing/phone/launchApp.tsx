import {fireEvent, render, screen} from '@testing-library/react-native';
import {App} from '../../src/frontend/App';
import {createRuntime} from '../../src/frontend/runtime/createRuntime';
import {ApiFailure} from '../../src/frontend/services/api/ApiFailure';
import {createServices} from '../../src/frontend/services/createServices';
import {apiClient} from '../server/apiClient.cjs';
import {untilConnected} from './accounts';
import {device, moveTo} from './device';
import {adoptRequest, adoptTimers, onQuit, quitApp, settle} from './process';
import {recordingNotifier} from './recordingNotifier';

/** The real server on an in-memory database, emptied before each test. `packagesFrom` is a data folder with more to offer. */
export function serverForTests({packagesFrom} = {}) {
  const server = {};
  beforeAll(async () => {
    const standIn = await globalThis.workerStandIn();
    // A client made in this file's sandbox gives objects that compare strictly with the test's own.
    Object.assign(server, standIn, apiClient(standIn.directUrl), {
      url: standIn.url,
    });
    await server.offer(packagesFrom);
  });
  beforeEach(async () => {
    await server.reset();
    device.serverUrl = server.url;
  });
  return server;
}

/** A process that has ended hears no answer. */
function mortal(api) {
  let isAlive = true;
  onQuit(() => (isAlive = false));
  const never = new Promise(() => {});
  const guard =
    call =>
    (...parameters) =>
      isAlive
        ? adoptRequest(call(...parameters)).finally(() =>
            isAlive ? null : never,
          )
        : never;
  return {
    ...api,
    call: guard(api.call),
    downloadPackage: guard(api.downloadPackage),
  };
}

/** Starts the app with no screen, as for a background task, ending any earlier run. `services` replace the real ones. */
export async function startRuntime(services = {}) {
  await quitApp();
  adoptTimers();
  const real = createServices();
  const runtime = createRuntime({...real, api: mortal(real.api), ...services});
  await runtime.resorts.restored;
  return runtime;
}

/** Another phone beside the first, until that one quits: its own storage and tray, no GPS, and the same server. */
export async function startSecondPhone({username, password}) {
  const real = createServices();
  const [storage, secrets] = [new Map(), new Map()];
  const line = {isUp: true};
  const api = mortal(real.api);
  const kept = map => ({
    get: key => map.get(key),
    set: (key, value) => void map.set(key, value),
    remove: async key => void map.delete(key),
  });
  const runtime = createRuntime({
    ...real,
    api: {
      ...api,
      call: (...parameters) =>
        line.isUp ? api.call(...parameters) : Promise.reject(new ApiFailure()),
    },
    storage: {
      ...kept(storage),
      keys: () => [...storage.keys()],
      compact() {},
      changeKey() {},
    },
    secrets: {
      ...real.secrets,
      ...kept(secrets),
      get: key => secrets.get(key) ?? null,
    },
    notifier: recordingNotifier(),
    location: {
      ...real.location,
      access: async () => ({permission: 'blocked', servicesOn: true}),
    },
    backgroundLocation: {
      ...real.backgroundLocation,
      handle() {},
      async stop() {},
    },
  });
  const body = {username, password};
  runtime.account.begin(await api.call('login', {body}));
  await untilConnected(runtime);
  await settle();
  return {...runtime, line};
}

/** Starts the app on the device as it is: a fresh install the first time, a restart after that. */
export async function launchApp(services = {}) {
  const runtime = await startRuntime(services);
  await render(<App runtime={runtime} />);
  return runtime;
}

/** The app past onboarding with a resort open. Without `at`, location is refused. */
export async function openResort({
  at = null,
  level = 'intermediate',
  resortId = 'practice',
  services = {},
  mounted = true,
} = {}) {
  device.location.permission = at ? 'precise' : 'blocked';
  if (at) moveTo(at);
  const runtime = await startRuntime(services);
  runtime.preferences.change({level});
  runtime.onboarding.finish();
  const resorts = await runtime.services.api.call('listResorts', {});
  await runtime.resorts.open(resorts.find(({id}) => id === resortId));
  if (mounted) await render(<App runtime={runtime} />);
  return runtime;
}

/** Waits for a control and presses it. */
export async function press(name: string | RegExp, role = 'button') {
  await fireEvent.press(await screen.findByRole(role, {name}));
}

export async function type(label: string | RegExp, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}
