import {useMemo, type ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {isWeakFix} from '../../../shared/geo/fixQuality';
import {MAX_POINTS_PER_RESORT} from '../../../shared/rules/skiRoom';
import {planRoute} from '../../../shared/routing/planRoute';
import type {Position} from '../../../shared/routing/types';
import {useRuntime} from '../../contexts/RuntimeContext';
import {useResort} from '../../hooks/useResort';
import {useDeparturePoints} from '../../hooks/useSaved';
import {whereaboutsOf} from '../../lib/placeWords';
import {Banner} from '../../sharedComponents/Banner';
import {NameSheet} from '../../sharedComponents/NameSheet';
import {Sheet} from '../../sharedComponents/Sheet';
import {Txt} from '../../sharedComponents/Txt';

const m = defineMessages({
  title: {id: 'newPoint.title', defaultMessage: 'Save to ski room'},
  home: {id: 'newPoint.home', defaultMessage: 'Home'},
  saved: {id: 'newPoint.saved', defaultMessage: '{name} is in your ski room.'},
  fullTitle: {id: 'newPoint.fullTitle', defaultMessage: 'The ski room is full'},
  full: {
    id: 'newPoint.full',
    defaultMessage:
      'It holds {max} points for each ski area. Delete one to add another.',
  },
  weak: {
    id: 'newPoint.weak',
    defaultMessage:
      'Weak GPS: this point may be well off. A point on the map would be surer.',
  },
  outOfReach: {
    id: 'newPoint.outOfReach',
    defaultMessage:
      'No piste or lift of this area is within a walk, so no route can lead here. Save your nearest lift instead.',
  },
});

interface Props {
  spot: Position & {name?: string};
  onClose: () => void;
}

export function NewPointSheet({spot, onClose}: Props): ReactElement {
  const intl = useIntl();
  const {formatMessage} = intl;
  const {planning, notices} = useRuntime();
  const pkg = useResort();
  const points = useDeparturePoints();
  const isOutOfReach = useMemo(() => {
    const request = {...planning.conditions(), from: spot, to: spot};
    const reason = planRoute(pkg, request).refusal?.reason;
    return reason === 'too_far' || reason === 'outside_area';
  }, [pkg, planning, spot]);
  const {accuracyM} = spot;

  if (points.length >= MAX_POINTS_PER_RESORT) {
    return (
      <Sheet title={formatMessage(m.fullTitle)} onClose={onClose}>
        <Txt>{formatMessage(m.full, {max: MAX_POINTS_PER_RESORT})}</Txt>
      </Sheet>
    );
  }
  return (
    <NameSheet
      title={formatMessage(m.title)}
      kind="pointName"
      suggestion={
        spot.name ??
        (points.length === 0
          ? formatMessage(m.home)
          : (whereaboutsOf(intl, pkg, spot) ?? ''))
      }
      onSave={name => {
        if (!planning.skiRoom.add(pkg.resort.id, name, spot)) return;
        notices.show(formatMessage(m.saved, {name}));
        onClose();
      }}
      onClose={onClose}>
      {accuracyM !== undefined && isWeakFix({accuracyM}) && (
        <Banner tone="warning" text={formatMessage(m.weak)} />
      )}
      {isOutOfReach && (
        <Banner tone="warning" text={formatMessage(m.outOfReach)} />
      )}
    </NameSheet>
  );
}
