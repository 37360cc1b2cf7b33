import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import type {Lift} from '../../../../shared/resort/model';
import {rideMs} from '../../../../shared/routing/network/pace';
import {factsOf} from '../../../../shared/scene/profile';
import {statusOf} from '../../../../shared/resort/status';
import {MINUTE_MS} from '../../../../shared/time/durations';
import {useStatuses} from '../../../hooks/useStatuses';
import {featureKind} from '../../../wording/featureWords';
import {
  formatDistance,
  formatMetres,
  formatMinutes,
} from '../../../wording/format';
import {liftTitle} from '../../../wording/skiWords';
import {FeatureMark} from '../../../sharedComponents/marks/FeatureMark';
import {Remark} from '../../../sharedComponents/Remark';
import {Sheet} from '../../../sharedComponents/Sheet';
import {Figures} from './Figures';
import {LineActions} from './LineActions';
import {StatusLine} from './StatusLine';

const m = defineMessages({
  rise: {id: 'liftSheet.rise', defaultMessage: 'Rise'},
  ride: {id: 'liftSheet.ride', defaultMessage: 'Ride'},
  length: {id: 'liftSheet.length', defaultMessage: 'Length'},
  top: {id: 'liftSheet.top', defaultMessage: 'Top'},
  hours: {id: 'liftSheet.hours', defaultMessage: 'Runs {opensAt}–{closesAt}'},
  opens: {id: 'liftSheet.opens', defaultMessage: 'Runs from {opensAt}'},
  closes: {id: 'liftSheet.closes', defaultMessage: 'Runs until {closesAt}'},
  noHours: {id: 'liftSheet.noHours', defaultMessage: 'Hours not known'},
});

interface Props {
  feature: {kind: 'lift'; lift: Lift};
  onClose: () => void;
}

export function LiftSheet({feature, onClose}: Props): ReactElement {
  const intl = useIntl();
  const {statusById} = useStatuses();
  const {lift} = feature;
  const {opensAt, closesAt} = lift;
  const {lengthM, lowestM, highestM} = factsOf([lift.geometry]);
  const hours = closesAt
    ? opensAt
      ? m.hours
      : m.closes
    : opensAt
      ? m.opens
      : m.noHours;
  return (
    <Sheet
      title={liftTitle(intl, lift)}
      leading={<FeatureMark feature={feature} />}
      passThrough
      onClose={onClose}>
      <StatusLine
        kind={featureKind(intl, feature)}
        id={lift.id}
        status={statusOf(lift, statusById)}
      />
      <Figures
        figures={[
          [m.rise, formatMetres(intl, highestM - lowestM)],
          [m.ride, formatMinutes(intl, rideMs(lengthM) / MINUTE_MS)],
          [m.length, formatDistance(intl, lengthM)],
          [m.top, formatMetres(intl, highestM)],
        ]}
      />
      <Remark
        tone="muted"
        icon="clock-outline"
        text={intl.formatMessage(hours, {opensAt, closesAt})}
      />
      <LineActions feature={feature} />
    </Sheet>
  );
}
