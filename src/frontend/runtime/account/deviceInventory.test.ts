import {startRuntime} from '../../../../testing/phone/launchApp';
import {User} from '../../../shared/contracts/accounts';
import {
  DEVICE_INVENTORY,
  IMPERSONAL_STORES,
} from '../../../shared/privacy/deviceInventory';
import {SERVER_INVENTORY} from '../../../shared/privacy/serverInventory';
import {LABELS} from '../../../shared/privacy/words';
import * as deviceStores from '../core/deviceStores';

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
    ({store}) => store !== 'keychain',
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
    ('pipe' in schema || Object.values(schema).some(hasRule));
  const schemas = Object.entries(await openedSchemas());
  expect(hasRule(User)).toBe(true);
  expect(schemas.filter(([, schema]) => hasRule(schema))).toEqual([]);
});
