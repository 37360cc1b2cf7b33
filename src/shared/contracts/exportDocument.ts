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

/** The file that a person takes away. `server` is null when it holds the phone's data only. */
export function exportDocument(
  server: MyData | null,
  phone: DeviceContents,
  now: number,
): object {
  return {
    formatVersion: 1,
    exportedAt: new Date(now).toISOString(),
    hostingCountry: server?.hostingCountry ?? null,
    server: server?.data ?? null,
    phone: deviceData(phone),
    legend: {
      server: explain(SERVER_INVENTORY),
      phone: explain(DEVICE_INVENTORY),
    },
  };
}
