import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import type {Difficulty} from '../../../shared/resort/vocabulary';
import type {Refusal} from '../../../shared/routing/types';
import {useResort} from '../../hooks/useResort';
import {refusalWords} from '../../lib/refusalWords';
import {space} from '../../lib/theme';
import {Txt} from '../../sharedComponents/Txt';
import {useNoPositionWords, type End} from './ends';
import {GreensNote} from './GreensNote';

interface Props {
  /** Without one, it is the position that is missing. */
  refusal: Refusal | undefined;
  ends: {from: End; to: End};
  maximum: Difficulty;
}

export function NoRoute({refusal, ends, maximum}: Props): ReactElement {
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
      <View role="alert" style={styles.words}>
        <Txt variant="heading" maxFontSizeMultiplier={1.3}>
          {title}
        </Txt>
        <Txt>{text}</Txt>
      </View>
      {refusal?.reason === 'too_hard' && <GreensNote maximum={maximum} />}
    </>
  );
}

const styles = StyleSheet.create({words: {gap: space.xs}});
