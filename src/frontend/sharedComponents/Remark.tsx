import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Difficulty} from '../../shared/resort/vocabulary';
import {useTextGrowth} from '../hooks/useIsLargeText';
import {colours, space} from '../lib/theme';
import {DifficultyMark} from './marks/DifficultyMark';
import {Icon, type IconName} from './Icon';
import {Txt} from './Txt';

/** The height of one line of the text. */
const MARK_SIZE = 18;

interface Props {
  text: string;
  tone?: 'text' | 'muted' | 'warning' | 'danger' | 'success';
  icon?: IconName;
  /** A piste's sign, in place of the icon. */
  difficulty?: Difficulty;
  maxGrowth?: number;
}

/** A short, marked line inside a row or sheet. */
export function Remark({
  text,
  tone = 'text',
  icon,
  difficulty,
  maxGrowth = 2,
}: Props): ReactElement {
  const size = MARK_SIZE * Math.min(useTextGrowth(), maxGrowth);
  return (
    <View style={styles.line}>
      {difficulty ? (
        <DifficultyMark difficulty={difficulty} size={size} />
      ) : (
        icon && <Icon name={icon} size={size} colour={colours[tone]} />
      )}
      <Txt
        variant="smallLabel"
        tone={tone}
        maxFontSizeMultiplier={maxGrowth}
        style={styles.text}>
        {text}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {maxWidth: '100%', flexDirection: 'row', gap: space.xs},
  text: {flexShrink: 1},
});
