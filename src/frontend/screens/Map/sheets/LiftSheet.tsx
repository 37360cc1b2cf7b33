import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {
  hoursOn,
  runsAt,
  sessionsText,
} from '../../../../shared/resort/liftHours';
import type {Lift} from '../../../../shared/resort/model';
import {rideMs} from '../../../../shared/routing/network/pace';
import {factsOf} from '../../../../shared/scene/profile';
import {statusOf} from '../../../../shared/resort/status';
import {MINUTE_MS} from '../../../../shared/time/durations';
import {localDay, localMinutes} from '../../../../shared/time/localTime';
import {useResort} from '../../../hooks/useResort';
import {useServerNow} from '../../../hooks/useServerNow';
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
  foot: {id: 'liftSheet.foot', defaultMessage: 'Foot'},
  top: {id: 'liftSheet.top', defaultMessage: 'Top'},
  hours: {id: 'liftSheet.hours', defaultMessage: 'Runs {sessions}'},
  notToday: {id: 'liftSheet.notToday', defaultMessage: 'Does not run today'},
  noHours: {id: 'liftSheet.noHours', defaultMessage: 'Hours not known'},
});

interface Props {
  feature: {kind: 'lift'; lift: Lift};
  onClose: () => void;
}

export function LiftSheet({feature, onClose}: Props): ReactElement {
  const intl = useIntl();
  const statuses = useStatuses();
  const {timezone} = useResort().resort;
  const {lift} = feature;
  const {lengthM} = factsOf([lift.geometry]);
  // The line may cross a ridge, or run under one, that is higher than its stations.
  const [footM, topM] = [lift.geometry[0]![2], lift.geometry.at(-1)![2]];
  const ride = lift.rideSeconds ? lift.rideSeconds * 1000 : rideMs(lengthM);
  const now = useServerNow();
  const hours = hoursOn(lift, localDay(timezone, now), statuses);
  const isInHours = runsAt(hours, localMinutes(timezone, now) * MINUTE_MS);
  const hoursText = !hours
    ? m.noHours
    : hours.length > 0
      ? m.hours
      : m.notToday;
  return (
    <Sheet
      title={liftTitle(intl, lift)}
      leading={<FeatureMark feature={feature} />}
      passThrough
      onClose={onClose}>
      <StatusLine
        kind={featureKind(intl, feature)}
        id={lift.id}
        status={isInHours ? statusOf(lift, statuses.statusById) : 'closed'}
      />
      <Figures
        figures={[
          [m.rise, formatMetres(intl, topM - footM)],
          [m.ride, formatMinutes(intl, ride / MINUTE_MS)],
          [m.length, formatDistance(intl, lengthM)],
          [m.foot, formatMetres(intl, footM)],
          [m.top, formatMetres(intl, topM)],
        ]}
      />
      <Remark
        tone="muted"
        icon="clock-outline"
        text={intl.formatMessage(hoursText, {
          sessions: sessionsText(hours ?? []),
        })}
      />
      <LineActions feature={feature} />
    </Sheet>
  );
}
