import {DEVICE_INVENTORY, type DeviceCategory} from './deviceInventory';
import {SECRET_PLACEHOLDER, type PersonalField} from './terms';

export type DataRecord = Record<string, unknown>;
export type DeviceContents = Record<string, object>;

const isEmpty = (value: unknown): boolean =>
  value == null || (Array.isArray(value) && value.length === 0);

function storedRecords(
  {store, part, fields}: DeviceCategory,
  contents: DeviceContents,
): DataRecord[] {
  const state = (contents[store] ?? {}) as DataRecord;
  if (part !== undefined) return [state[part] ?? []].flat() as DataRecord[];
  const own = Object.keys(fields).map(name => [name, state[name]] as const);
  return own.every(([, value]) => isEmpty(value))
    ? []
    : [Object.fromEntries(own)];
}

function disclose(value: unknown, {kind, shown}: PersonalField): unknown {
  if (value == null) return null;
  if (kind === 'secret') return SECRET_PLACEHOLDER;
  if (kind === 'others') return Object.keys(value).length;
  if (kind === 'time' && typeof value === 'number')
    return new Date(value).toISOString();
  return shown ? shown(value) : value;
}

/** What My data and the export show of the phone: no secret, and only the amount of other people's data. */
export function deviceData(
  contents: DeviceContents,
): Record<string, DataRecord[]> {
  return Object.fromEntries(
    Object.entries(DEVICE_INVENTORY).map(([name, category]) => [
      name,
      storedRecords(category, contents).map(record =>
        Object.fromEntries(
          Object.entries(category.fields).map(([field, meaning]) => [
            field,
            disclose(record[field], meaning),
          ]),
        ),
      ),
    ]),
  );
}
