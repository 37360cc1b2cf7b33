import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {ARRIVAL_M} from '../../../shared/guidance/arrival';
import type {Difficulty} from '../../../shared/resort/vocabulary';
import type {RouteRefusal} from '../../../shared/routing/types';
import {useResort} from '../../hooks/useResort';
import {formatDistance} from '../../wording/format';
import {refusalWords} from '../../wording/refusalWords';
import {colours, space} from '../../lib/theme';
import {Icon} from '../../sharedComponents/Icon';
import {Tappable} from '../../sharedComponents/Tappable';
import {Txt} from '../../sharedComponents/Txt';
import {useNoPositionWords, type End} from '../../sharedComponents/routes/ends';
import {GreensNote} from '../../sharedComponents/routes/GreensNote';
import type {PanelState} from './RoutePanel';

const m = defineMessages({
  needless: {
    id: 'builder.needless',
    defaultMessage:
      '{isSkier, select, true {You are already there} other {No route is needed}}',
  },
  needlessText: {
    id: 'builder.needlessText',
    defaultMessage: 'The start is within {distance} of the destination.',
  },
});

interface Props {
  /** Without one, the route is needless or the position is missing. */
  refusal: RouteRefusal | undefined;
  isNeedless: boolean;
  ends: {from: End; to: End};
  maximum: Difficulty;
  panel: PanelState;
}

export function NoRoute({
  refusal,
  isNeedless,
  ends,
  maximum,
  panel,
}: Props): ReactElement {
  const intl = useIntl();
  const {name} = useResort().resort;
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
    ? refusalWords(intl, refusal, name, skierAt)
    : unrefused;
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
        <Txt maxFontSizeMultiplier={1.75}>{text}</Txt>
      </Tappable>
      {refusal?.reason === 'too_hard' && <GreensNote maximum={maximum} />}
    </>
  );
}

const styles = StyleSheet.create({
  words: {gap: space.xs},
  heading: {flexDirection: 'row', alignItems: 'center'},
  title: {flex: 1},
});
