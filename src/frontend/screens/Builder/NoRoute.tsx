import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import type {Difficulty} from '../../../shared/resort/vocabulary';
import type {Refusal} from '../../../shared/routing/types';
import {useResort} from '../../hooks/useResort';
import {refusalWords} from '../../lib/refusalWords';
import {colours, space} from '../../lib/theme';
import {Icon} from '../../sharedComponents/Icon';
import {Tappable} from '../../sharedComponents/Tappable';
import {Txt} from '../../sharedComponents/Txt';
import {useNoPositionWords, type End} from './ends';
import {GreensNote} from './GreensNote';
import type {PanelState} from './RoutePanel';

interface Props {
  /** Without one, it is the position that is missing. */
  refusal: Refusal | undefined;
  ends: {from: End; to: End};
  maximum: Difficulty;
  panel: PanelState;
}

export function NoRoute({refusal, ends, maximum, panel}: Props): ReactElement {
  const intl = useIntl();
  const {name} = useResort().resort;
  const noPosition = useNoPositionWords();
  const otherwise = ends.to === 'here' ? 'destination' : null;
  const skierAt = ends.from === 'here' ? 'start' : otherwise;
  const {title, text} = refusal
    ? refusalWords(intl, refusal, name, skierAt)
    : noPosition;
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
