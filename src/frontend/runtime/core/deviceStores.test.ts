import * as v from 'valibot';
import {device} from '../../../../testing/phone/device';
import {createKeyValueStorage} from '../../services/keyValueStorage';
import {createSecrets} from '../../services/secrets';
import {createDeviceStores} from './deviceStores';

const FIRST = {
  key: 'lunch',
  version: 1,
  schema: v.object({hut: v.string()}),
  initial: {hut: ''},
};
const SECOND = {
  key: 'lunch',
  version: 2,
  schema: v.object({huts: v.array(v.string())}),
  initial: {huts: []},
  migrate: ({hut}) => ({huts: [hut]}),
};

const afterRestart = () =>
  createDeviceStores(createKeyValueStorage(createSecrets()));

test('a store comes back after a restart, and through a migration', () => {
  afterRestart().open(FIRST).setState({hut: 'Chez Vrony'});
  expect(afterRestart().open(FIRST).getState()).toEqual({hut: 'Chez Vrony'});
  expect(afterRestart().open(SECOND).getState()).toEqual({
    huts: ['Chez Vrony'],
  });
});

test.each([
  ['cut short', '{"version":1,"state":{"hu'],
  ['of the wrong shape', '{"version":1,"state":{"hut":7}}'],
  ['from a later release', '{"version":2,"state":{"huts":["Chez Vrony"]}}'],
])('state that is %s is set aside, not used or overwritten', (_, saved) => {
  device.storage.set('lunch', saved);
  const store = afterRestart().open(FIRST);
  expect(store.getState()).toEqual({hut: ''});
  store.setState({hut: 'Fluhalp'});
  expect([...device.storage.values()]).toContain(saved);
});

test('erasing leaves nothing of a store, and keeps the others', () => {
  device.storage.set('lunch', 'unreadable');
  const stores = afterRestart();
  stores.open(FIRST).setState({hut: 'Fluhalp'});
  stores.open({...FIRST, key: 'dinner'}).setState({hut: 'Zum See'});
  stores.erase(['lunch']);
  expect(stores.contents()).toEqual({
    lunch: {hut: ''},
    dinner: {hut: 'Zum See'},
  });
  expect([...device.storage.keys()]).toEqual(['dinner']);
});

test('erasing leaves nothing that a listener copies from one store to another meanwhile', () => {
  const stores = afterRestart();
  const [copy, trigger, source] = ['copy', 'trigger', 'source'].map(key =>
    stores.open({...FIRST, key}),
  );
  source.setState({hut: 'Chez Vrony'});
  trigger.subscribe(() => copy.setState(source.getState()));
  stores.erase(['copy', 'trigger', 'source']);
  expect(JSON.stringify(stores.contents())).not.toContain('Vrony');
});

test('storage is encrypted with one key, which a locked phone can read and no backup holds', () => {
  afterRestart();
  const key = device.secrets.get('storageKey');
  afterRestart();
  expect(key).toMatch(/^[\w-]{32}$/);
  expect(device.storageConfig).toMatchObject({
    encryptionKey: key,
    encryptionType: 'AES-256',
  });
  expect(device.secretOptions.get('storageKey')).toEqual({
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});
