import {useMemo, type ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {MAX_POINTS_PER_RESORT} from '../../../shared/rules/skiRoom';
import {planRoute} from '../../../shared/routing/planRoute';
import type {SkierSpot} from '../../../shared/routing/types';
import {useRuntime} from '../../contexts/RuntimeContext';
import {useResort} from '../../hooks/useResort';
import {useDeparturePoints} from '../../hooks/useSaved';
import {whereText} from '../../wording/whereWords';
import {Banner} from '../Banner';
import {NameSheet} from '../forms/NameSheet';
import {PositionNote} from '../gps/PositionNote';
import {Sheet} from '../Sheet';
import {Txt} from '../Txt';

const m = defineMessages({
  title: {id: 'newPoint.title', defaultMessage: 'Save to ski room'},
  home: {id: 'newPoint.home', defaultMessage: 'Home'},
  fullTitle: {id: 'newPoint.fullTitle', defaultMessage: 'The ski room is full'},
  full: {
    id: 'newPoint.full',
    defaultMessage:
      'It holds {max} points for each ski area. Delete one to add another.',
  },
  outOfReach: {
    id: 'newPoint.outOfReach',
    defaultMessage:
      'No piste or lift of this area is within a walk, so no route can lead here. Save your nearest lift instead.',
  },
});

interface Props {
  spot: SkierSpot & {name?: string};
  onClose: () => void;
}

export function NewPointSheet({spot, onClose}: Props): ReactElement {
  const intl = useIntl();
  const {formatMessage} = intl;
  const {planning, services} = useRuntime();
  const pkg = useResort();
  const points = useDeparturePoints();
  const isOutOfReach = useMemo(() => {
    const request = {...planning.conditions(), from: spot, to: spot};
    const reason = planRoute(pkg, request).refusal?.reason;
    return reason === 'too_far' || reason === 'outside_area';
  }, [pkg, planning, spot]);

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
          : (whereText(intl, pkg, spot, 'title') ?? ''))
      }
      onSave={name => {
        if (!planning.skiRoom.add(pkg.resort.id, name, spot)) return;
        // For the last lift home.
        void services.notifier.registerDevice();
        onClose();
      }}
      onClose={onClose}>
      {spot.accuracyM !== undefined && <PositionNote />}
      {isOutOfReach && (
        <Banner tone="warning" text={formatMessage(m.outOfReach)} />
      )}
    </NameSheet>
  );
}
