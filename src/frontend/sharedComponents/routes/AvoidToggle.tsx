import {useMemo, type ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import type {SlopeOrLift} from '../../../shared/resort/model';
import {costOfAvoiding} from '../../../shared/routing/alternatives';
import type {RouteRequest} from '../../../shared/routing/types';
import {useResort} from '../../hooks/useResort';
import {wayIdOf} from '../../runtime/planning/wayNotes';
import {formatMinutes} from '../../wording/format';
import {Toggle} from '../Toggle';

const m = defineMessages({
  avoid: {id: 'avoid.today', defaultMessage: 'Avoid today'},
  cost: {
    id: 'avoid.cost',
    defaultMessage:
      '{cost, select, none {Adds no time to the way to {name}} all {There is no other way to {name}} other {Adds {time} to the way to {name}}}',
  },
});

interface Props {
  way: SlopeOrLift;
  avoidedIds: readonly string[];
  /** The route on which the cost is reckoned, and where it leads. */
  against: {request: RouteRequest; name: string} | null;
  onChange: (id: string, isAvoided: boolean) => void;
}

/** Avoids a lift or a whole piste, and says what that costs. */
export function AvoidToggle({
  way,
  avoidedIds,
  against,
  onChange,
}: Props): ReactElement {
  const intl = useIntl();
  const pkg = useResort();
  const id = wayIdOf(way);
  const request = against?.request;
  const cost = useMemo(
    () => request && costOfAvoiding(pkg, request, id),
    [pkg, request, id],
  );
  const addedMin = cost && !cost.refusal ? cost.addedMin : null;
  // A route that fails for another reason says nothing of this way.
  const isTold = cost && (!cost.refusal || cost.refusal.reason === 'avoided');
  const some = addedMin === 0 ? 'none' : 'some';
  return (
    <Toggle
      label={intl.formatMessage(m.avoid)}
      detail={
        isTold
          ? intl.formatMessage(m.cost, {
              cost: addedMin === null ? 'all' : some,
              time: formatMinutes(intl, addedMin ?? 0),
              name: against?.name,
            })
          : undefined
      }
      value={avoidedIds.includes(id)}
      onChange={isAvoided => onChange(id, isAvoided)}
    />
  );
}
