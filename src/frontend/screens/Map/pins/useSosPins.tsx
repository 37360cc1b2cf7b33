import {useMemo} from 'react';
import {useIntl} from 'react-intl';
import {alertTitle} from '../../../wording/sosWords';
import {AlertDetails} from '../../../sharedComponents/sos/AlertDetails';
import type {MapPin} from '../../../sharedComponents/ResortMap/types';
import {Sheet} from '../../../sharedComponents/Sheet';
import {useSosAlerts} from '../../../hooks/useSosAlerts';

/** Where friends have called for help. */
export function useSosPins(): MapPin[] {
  const intl = useIntl();
  const alerts = useSosAlerts();
  return useMemo(
    () =>
      alerts.flatMap((alert): MapPin[] => {
        const {userId, lat, lng, displayName: label} = alert;
        if (lat === null || lng === null || alert.safeAt) return [];
        const name = alertTitle(intl, alert);
        const renderSheet = (onClose: () => void) => (
          <Sheet passThrough title={name} onClose={onClose}>
            <AlertDetails alert={alert} onRoute={onClose} />
          </Sheet>
        );
        const id = `sos:${userId}`;
        return [{id, lat, lng, look: 'sos', name, label, renderSheet}];
      }),
    [alerts, intl],
  );
}
