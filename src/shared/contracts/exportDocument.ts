import type {MyData} from './privacy';
import {deviceData, type DeviceContents} from '../privacy/deviceData';
import {DEVICE_INVENTORY} from '../privacy/deviceInventory';
import {SERVER_INVENTORY} from '../privacy/serverInventory';
import type {PersonalCategory} from '../privacy/terms';
import {LABELS, PURPOSES, RETENTIONS} from '../privacy/words';

function explain(inventory: Record<string, PersonalCategory>): object {
  return Object.fromEntries(
    Object.entries(inventory).map(([name, {label, retention, fields}]) => [
      name,
      {
        label: LABELS[label].defaultMessage,
        kept: RETENTIONS[retention].defaultMessage,
        fields: Object.fromEntries(
          Object.entries(fields).map(([field, {label, purpose}]) => [
            field,
            {
              label: LABELS[label].defaultMessage,
              purpose: PURPOSES[purpose].defaultMessage,
            },
          ]),
        ),
      },
    ]),
  );
}

/** The file that a person takes away. `server` or `phone` is null when it holds only the other's data. */
export function exportDocument(
  server: MyData | null,
  phone: DeviceContents | null,
  now: number,
): object {
  return {
    formatVersion: 1,
    exportedAt: new Date(now).toISOString(),
    hostingCountry: server?.hostingCountry ?? null,
    people: server?.people ?? [],
    server: server?.data ?? null,
    phone: phone && deviceData(phone),
    legend: {
      server: explain(SERVER_INVENTORY),
      phone: explain(DEVICE_INVENTORY),
    },
  };
}
