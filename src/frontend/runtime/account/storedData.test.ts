import {readFileSync} from 'node:fs';
import {
  released,
  RELEASED_AT,
  RELEASED_REPORTS,
  RELEASED_STATUSES,
  releasedPath,
  subjectOf,
} from '../../../../testing/golden/release';
import {device} from '../../../../testing/phone/device';
import {startRuntime} from '../../../../testing/phone/launchApp';
import {quitApp} from '../../../../testing/phone/process';
import {User} from '../../../shared/contracts/accounts';
import {deviceData} from '../../../shared/privacy/deviceData';
import {
  DEVICE_INVENTORY,
  IMPERSONAL_STORES,
} from '../../../shared/privacy/deviceInventory';
import {SERVER_INVENTORY} from '../../../shared/privacy/serverInventory';
import {LABELS} from '../../../shared/privacy/words';
import {planRoute} from '../../../shared/routing/planRoute';
import {createApi} from '../../services/api/api';
import {ApiFailure} from '../../services/api/ApiFailure';
import {createKeyValueStorage} from '../../services/keyValueStorage';
import {createSecrets} from '../../services/secrets';
import * as deviceStores from '../core/deviceStores';
import {clearPerson} from './clearPerson';

/** The schema of every store that the app opens, by key. */
async function openedSchemas() {
  const schemas = {};
  const create = deviceStores.createDeviceStores;
  jest
    .spyOn(deviceStores, 'createDeviceStores')
    .mockImplementationOnce(storage => {
      const stores = create(storage);
      return {
        ...stores,
        open(declaration) {
          schemas[declaration.key] = declaration.schema;
          return stores.open(declaration);
        },
      };
    });
  await startRuntime();
  return schemas;
}

const membersOf = schema =>
  schema.entries ?? membersOf(schema.wrapped ?? schema.item);

test('every field of every device store is in the inventory, or the store is declared impersonal', async () => {
  const listed = Object.values(DEVICE_INVENTORY).filter(
    ({store}) => store !== 'keychain' && store !== 'leftWrites',
  );
  const declared = listed.flatMap(({store, part, fields}) =>
    Object.keys(fields).map(name =>
      [store, part, name].filter(Boolean).join('.'),
    ),
  );

  const schemas = await openedSchemas();
  const actual = Object.entries(schemas)
    .filter(([key]) => !(key in IMPERSONAL_STORES))
    .flatMap(([key, schema]) =>
      Object.entries(membersOf(schema)).flatMap(([name, member]) =>
        listed.some(({store, part}) => store === key && part === name)
          ? Object.keys(membersOf(member)).map(
              field => `${key}.${name}.${field}`,
            )
          : `${key}.${name}`,
      ),
    );

  expect(declared.sort()).toEqual(actual.sort());
  expect(Object.keys(schemas)).toEqual(
    expect.arrayContaining(Object.keys(IMPERSONAL_STORES)),
  );
});

test('of a mark in every field of every store, a sign-out leaves only the phone’s own settings', async () => {
  const schemas = await openedSchemas();
  await quitApp();
  const storage = createKeyValueStorage(createSecrets());
  const stores = deviceStores.createDeviceStores(storage);
  for (const [key, schema] of Object.entries(schemas)) {
    const filled = value =>
      Object.fromEntries(
        Object.keys(membersOf(schema)).map(name => [name, value(name)]),
      );
    storage.remove(key);
    stores
      .open({key, version: 1, schema, initial: filled(() => null)})
      .setState(filled(name => `marker ${key}.${name}`));
  }
  const does = () => Promise.resolve();
  clearPerson(
    {
      stores,
      services: {storage, notifier: {dismiss: does}},
      position: {pretend: does},
      notices: {dismiss: does},
    },
    does,
  );

  const marks = JSON.stringify([stores.contents(), [...device.storage]]).match(
    /(?<=marker )[\w.]+/g,
  );
  const isSetting = mark =>
    /^(language|mapLayers)\./.test(mark) ||
    mark.split('.')[0] in IMPERSONAL_STORES;
  expect([...new Set(marks.filter(mark => !isSetting(mark)))].sort()).toEqual([
    'guidance.wasAlwaysOffered',
    // Sent at the next connection, and hidden until then.
    'outbox.entries',
  ]);
});

test('the inventory uses every label', () => {
  const used = [SERVER_INVENTORY, DEVICE_INVENTORY]
    .flatMap(Object.values)
    .flatMap(category => [category, ...Object.values(category.fields)])
    .map(({label}) => label);
  expect(new Set(used)).toEqual(new Set(Object.keys(LABELS)));
});

test('no store is read through an input rule, which a later release may tighten', async () => {
  const hasRule = schema =>
    typeof schema === 'object' &&
    schema !== null &&
    (schema.kind === 'validation' || Object.values(schema).some(hasRule));
  const schemas = Object.entries(await openedSchemas());
  expect(hasRule(User)).toBe(true);
  const ruled = schemas.filter(([, schema]) => hasRule(schema));
  expect(ruled.map(([key]) => key)).toEqual([]);
});

describe('what release 1.0.0 stored', () => {
  afterEach(() => jest.restoreAllMocks());

  const offline = () => ({
    api: {
      ...createApi(''),
      call: () => Promise.reject(new ApiFailure()),
    },
    sockets: {open: () => ({close() {}, emit: async () => null})},
  });

  /** Starts today's app, with no connection, on a phone as 1.0.0 left it. */
  async function upgrade(name) {
    const {keychain, stores} = released(name);
    device.secrets = new Map(Object.entries(keychain));
    for (const [key, saved] of Object.entries(stores))
      device.storage.set(key, JSON.stringify(saved));
    const {sha256} = released('packages/val-dor');
    device.files.set(
      `file:///documents/packages/val-dor-${sha256}.skp`,
      new Uint8Array(readFileSync(releasedPath('packages/val-dor-1.skp'))),
    );
    const offsetMs = stores.serverClock?.state.offsetMs ?? 0;
    jest.spyOn(Date, 'now').mockReturnValue(Date.parse(RELEASED_AT) - offsetMs);
    return {keychain, stores, app: await startRuntime(offline())};
  }

  test.each(['phone', 'phone-lapsed'])('%s opens whole', async name => {
    const {keychain, stores, app} = await upgrade(name);
    const contents = app.stores.contents();
    for (const [key, {state}] of Object.entries(stores))
      expect({[key]: contents[key]}).toMatchObject({[key]: state});
    expect(Object.fromEntries(device.secrets)).toMatchObject(keychain);
    expect([...device.storage.keys()].join()).not.toContain('unreadable');
  });

  test.each([
    ['signs out', ({account}) => account.signOut()],
    [
      'is signed out by a crash midway',
      async () => {
        device.storage.set('clearing', 'true');
        return startRuntime(offline());
      },
    ],
  ])(
    'when its owner %s, every personal field is as on a new phone',
    async (_, leave) => {
      const fresh = (await startRuntime(offline())).stores.contents();
      const before = (await upgrade('phone')).app;
      const filled = before.stores.contents();
      device.storage.set('undeclared', 'marker');
      const app = (await leave(before)) ?? before;

      const kept = Object.entries(app.stores.contents())
        .filter(([key]) => !(key in IMPERSONAL_STORES))
        .flatMap(([key, state]) =>
          Object.keys(state)
            .filter(
              name =>
                JSON.stringify(state[name]) !==
                JSON.stringify(fresh[key][name]),
            )
            .map(name =>
              ['mapLayers', 'language'].includes(key) ? key : `${key}.${name}`,
            ),
        )
        .filter(name => name !== 'guidance.wasAlwaysOffered');
      expect([...new Set(kept)].sort()).toEqual([
        'language',
        'mapLayers',
        'outbox.entries',
      ]);
      expect(app.stores.contents().mapLayers).toEqual(filled.mapLayers);
      expect(device.storage.has('undeclared')).toBe(false);
      expect(app.guidance.store.getState().isRunning).toBe(false);
      const shown = JSON.stringify(deviceData(app.account.phoneContents()));
      expect(shown).not.toMatch(/Hôtel|Refuge|Ana|44\.\d|advanced/);
    },
  );

  test('its reports, closures, saved routes and trip are on the right pistes', async () => {
    const {app} = await upgrade('phone');
    const {pkg} = app.resorts.store.getState();
    expect(
      app.social.reports.store
        .getState()
        .reports.map(each => [each.condition, subjectOf(pkg, each.targetId)]),
    ).toEqual(RELEASED_REPORTS);

    const conditions = app.planning.conditions();
    expect(conditions.statusById).toEqual(RELEASED_STATUSES);
    expect(subjectOf(pkg, 'w21')).toBe('Renard w21+w22');
    expect([...conditions.reportedClosedIds].sort()).toEqual([
      'w11',
      'w12',
      'w13',
    ]);

    for (const saved of app.planning.itineraries.store.getState().items) {
      const {route} = planRoute(pkg, {
        ...conditions,
        maxDifficulty: saved.maxDifficulty,
        from: saved.startLatLng,
        to: saved.endLatLng,
      });
      expect(route.edgeIds).toEqual(saved.edgeIds);
    }
    expect(app.guidance.store.getState()).toMatchObject({
      isRunning: true,
      plan: {to: {kind: 'home', name: 'Hôtel des Neiges'}, via: []},
    });
  });
});
