import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {formatMetres} from '../../../wording/format';
import {Sheet} from '../../../sharedComponents/Sheet';
import {Txt} from '../../../sharedComponents/Txt';
import {GpsAdvice} from '../../../sharedComponents/gps/GpsAdvice';
import {accuracyText} from '../../../wording/gpsWords';
import {useGps} from '../../../hooks/useGps';
import {Figures} from './Figures';

const m = defineMessages({
  accuracy: {id: 'gpsSheet.accuracy', defaultMessage: 'Accuracy'},
  altitude: {id: 'gpsSheet.altitude', defaultMessage: 'Altitude'},
});

interface Props {
  onPretend: () => void;
  onClose: () => void;
}

export function GpsSheet({onPretend, onClose}: Props): ReactElement {
  const intl = useIntl();
  const gps = useGps();
  const {fix} = gps;
  return (
    <Sheet title={gps.headline} passThrough onClose={onClose}>
      {fix && (
        <>
          <Txt selectable>{`${fix.lat.toFixed(5)}, ${fix.lng.toFixed(5)}`}</Txt>
          <Figures
            figures={[
              [
                m.accuracy,
                fix.accuracyM === null
                  ? null
                  : accuracyText(intl, fix.accuracyM),
              ],
              [
                m.altitude,
                fix.altitudeM === null
                  ? null
                  : formatMetres(intl, fix.altitudeM),
              ],
            ]}
          />
        </>
      )}
      <GpsAdvice gps={gps} onPretend={onPretend} />
    </Sheet>
  );
}
