import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {
  hoursOn,
  runsAt,
  sessionsText,
} from '../../../../shared/resort/liftHours';
import type {Lift} from '../../../../shared/resort/model';
import {statusOf} from '../../../../shared/resort/status';
import {liftFacts} from '../../../../shared/scene/liftFacts';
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
  rise: {id: 'liftSheet.riseBetween', defaultMessage: 'Rise, {foot}–{top}'},
  ride: {id: 'liftSheet.ride', defaultMessage: 'Ride'},
  length: {id: 'liftSheet.length', defaultMessage: 'Length'},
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
  const {lengthM, footM, topM, rideMs} = liftFacts(lift);
  const stations = {
    foot: intl.formatNumber(footM),
    top: formatMetres(intl, topM),
  };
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
          [m.rise, formatMetres(intl, topM - footM), stations],
          [m.ride, formatMinutes(intl, rideMs / MINUTE_MS)],
          [m.length, formatDistance(intl, lengthM)],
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
