import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import type {SlopeOrLift} from '../../../../shared/resort/model';
import {useRuntime} from '../../../contexts/RuntimeContext';
import {useGuidedDraft} from '../../../hooks/useGuidedDraft';
import {useConditions, useStartingPoint} from '../../../hooks/usePlanning';
import {useResort} from '../../../hooks/useResort';
import {useHome} from '../../../hooks/useSaved';
import {useRouteBetween} from '../../../hooks/useTrip';
import {AvoidToggle} from '../../../sharedComponents/routes/AvoidToggle';
import {ClosingTime} from '../../../sharedComponents/routes/ClosingTime';
import {endTitle} from '../../../wording/placeWords';

/** What the skier can tell the app about a lift or piste. Avoiding it is priced on the route under way, else on the way home. */
export function OwnNotes({way}: {way: SlopeOrLift}): ReactElement | null {
  const intl = useIntl();
  const pkg = useResort();
  const {wayNotes} = useRuntime().planning;
  const {here, chosen} = useStartingPoint();
  const guided = useGuidedDraft();
  const home = useHome();
  const to = guided?.to ?? home;
  const conditions = useConditions(guided?.chosen);
  const trip = useRouteBetween(chosen ?? here, to, conditions, guided?.stops);
  const {avoidedIds} = useConditions();
  if (way.kind === 'slope' && way.slope.kind === 'off_piste') return null;
  return (
    <>
      <AvoidToggle
        way={way}
        avoidedIds={avoidedIds}
        against={
          trip && to && {request: trip.request, name: endTitle(intl, pkg, to)}
        }
        onChange={wayNotes.avoid}
      />
      {way.kind === 'lift' && <ClosingTime lift={way.lift} />}
    </>
  );
}
