import {useMemo, type ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {allowanceFor} from '../../../shared/routing/alternatives';
import type {RouteRequest} from '../../../shared/routing/types';
import {useResort} from '../../hooks/useResort';
import {PillButton} from '../../sharedComponents/PillButton';
import {formatMinutes} from '../../wording/format';
import {pisteWithColour} from '../../wording/warningWords';
import {remedied} from './remedy';
import type {Planned} from './types';

const m = defineMessages({
  allow: {
    id: 'remedy.allowOnly',
    defaultMessage: 'Allow only {pistes}: {time}',
  },
});

interface Props {
  plan: Planned;
  request: RouteRequest;
}

/** Offers the few pistes that block, in place of their whole colour. */
export function AllowOnly({plan, request}: Props): ReactElement | null {
  const intl = useIntl();
  const pkg = useResort();
  const allowance = useMemo(() => allowanceFor(pkg, request), [pkg, request]);
  if (!allowance) return null;
  const {slopes, remedy, etaMin} = allowance;
  return (
    <PillButton
      compact
      variant="outlined"
      label={intl.formatMessage(m.allow, {
        pistes: slopes.map(slope => pisteWithColour(intl, slope)).join(', '),
        time: formatMinutes(intl, etaMin),
      })}
      onPress={() => plan.onChange(remedied(plan, remedy))}
    />
  );
}
