import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {ARRIVAL_M} from '../../../shared/guidance/arrival';
import {useResort} from '../../hooks/useResort';
import {formatDistance} from '../../wording/format';
import {refusalWords} from '../../wording/refusalWords';
import {colours, space} from '../../lib/theme';
import {Icon} from '../../sharedComponents/Icon';
import {Tappable} from '../../sharedComponents/Tappable';
import {Txt} from '../../sharedComponents/Txt';
import {useNoPositionWords} from '../../sharedComponents/routes/ends';
import {GreensNote} from '../../sharedComponents/routes/GreensNote';
import {AllowOnly} from './AllowOnly';
import {sideEffects} from './remedy';
import type {PanelState} from './RoutePanel';
import type {Planned} from './types';
import {resortName} from '../../wording/resortWords';

const m = defineMessages({
  needless: {
    id: 'builder.needless',
    defaultMessage:
      '{isSkier, select, true {You are already there} other {No route is needed}}',
  },
  toStop: {
    id: 'builder.toStop',
    defaultMessage: 'This is about your stop at {name}.',
  },
  needlessText: {
    id: 'builder.needlessText',
    defaultMessage: 'The start is within {distance} of the destination.',
  },
});

interface Props {
  plan: Planned;
  /** Unless it is needless or refused, the position is missing. */
  isNeedless: boolean;
  panel: PanelState;
}

export function NoRoute({plan, isNeedless, panel}: Props): ReactElement {
  const intl = useIntl();
  const name = resortName(intl, useResort().resort);
  const {ends, trip, draft, conditions} = plan;
  const refusal = trip?.refusal;
  const stop = draft.stops[refusal?.stopIndex ?? -1];
  const noPosition = useNoPositionWords();
  const otherwise = ends.to === 'here' ? 'destination' : null;
  const skierAt = ends.from === 'here' ? 'start' : otherwise;
  const needless = {
    title: intl.formatMessage(m.needless, {isSkier: String(skierAt !== null)}),
    text: intl.formatMessage(m.needlessText, {
      distance: formatDistance(intl, ARRIVAL_M),
    }),
  };
  const unrefused = isNeedless ? needless : noPosition;
  const {title, text} = refusal
    ? refusalWords(
        intl,
        refusal,
        name,
        stop && skierAt === 'destination' ? null : skierAt,
      )
    : unrefused;
  const sentences = [
    ...(stop ? [intl.formatMessage(m.toStop, {name: plan.titleOf(stop)})] : []),
    text,
    ...(refusal ? sideEffects(intl, refusal) : []),
  ];
  return (
    <>
      <Tappable
        aria-expanded={panel.isOpen}
        onPress={panel.toggle}
        style={styles.words}>
        <View style={styles.heading}>
          <Txt
            role="alert"
            variant="heading"
            maxFontSizeMultiplier={1.5}
            style={styles.title}>
            {title}
          </Txt>
          <Icon
            name={panel.isOpen ? 'chevron-down' : 'chevron-up'}
            colour={colours.actionText}
          />
        </View>
        <Txt maxFontSizeMultiplier={1.75}>{sentences.join(' ')}</Txt>
      </Tappable>
      {trip?.refusal?.reason === 'too_hard' && (
        <>
          <GreensNote maximum={conditions.maxDifficulty} />
          <AllowOnly plan={plan} request={trip.request} />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  words: {gap: space.xs},
  heading: {flexDirection: 'row', alignItems: 'center'},
  title: {flex: 1},
});
