import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import type {SlopeOrLift} from '../../../shared/resort/model';
import {FeatureMark} from '../../sharedComponents/marks/FeatureMark';
import {AvoidToggle} from '../../sharedComponents/routes/AvoidToggle';
import {ClosingTime} from '../../sharedComponents/routes/ClosingTime';
import {Sheet} from '../../sharedComponents/Sheet';
import {targetTitle} from '../../wording/routeWords';
import type {Planned} from './types';
import {useAvoiding} from './useAvoiding';

interface Props {
  plan: Planned;
  way: SlopeOrLift;
  onClose: () => void;
}

export function StepSheet({plan, way, onClose}: Props): ReactElement {
  const intl = useIntl();
  const {trip, conditions, ends, titleOf} = plan;
  return (
    <Sheet
      title={targetTitle(intl, way)}
      leading={<FeatureMark feature={way} />}
      onClose={onClose}>
      <AvoidToggle
        way={way}
        avoidedIds={conditions.avoidedIds}
        against={trip && {request: trip.request, name: titleOf(ends.to)}}
        onChange={useAvoiding(plan)}
      />
      {way.kind === 'lift' && <ClosingTime lift={way.lift} />}
    </Sheet>
  );
}
