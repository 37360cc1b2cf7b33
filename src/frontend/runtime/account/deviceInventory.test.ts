import {createIntl} from 'react-intl';
import {startRuntime} from '../../../../testing/phone/launchApp';
import {
  DEVICE_INVENTORY,
  IMPERSONAL_STORES,
} from '../../../shared/privacy/deviceInventory';
import {SERVER_INVENTORY} from '../../../shared/privacy/serverInventory';
import {PURPOSES, RETENTIONS} from '../../../shared/privacy/terms';
import {
  labelMessages,
  purposeTexts,
  retentionTexts,
} from '../../wording/dataLabels';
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

test('the app has a translatable message for each of the inventory’s words, and no other', () => {
  const {formatMessage} = createIntl({locale: 'en'});
  const english = messages =>
    Object.entries(messages).map(([key, message]) => [
      key,
      formatMessage(message),
    ]);
  const labels = [SERVER_INVENTORY, DEVICE_INVENTORY]
    .flatMap(Object.values)
    .flatMap(category => [category, ...Object.values(category.fields)])
    .map(({label}) => label);

  expect([...labelMessages.keys()].sort()).toEqual([...new Set(labels)].sort());
  expect(english(purposeTexts)).toEqual(Object.entries(PURPOSES));
  expect(english(retentionTexts)).toEqual(
    Object.entries(RETENTIONS).map(([key, {text}]) => [key, text]),
  );
});
