import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {DIFFICULTIES, type Difficulty} from '../../../shared/resort/vocabulary';
import {colours, radius, space} from '../../lib/theme';
import {DifficultyMark} from '../../sharedComponents/marks/DifficultyMark';
import {limitNames} from '../../sharedComponents/LevelChoice';
import {Tappable} from '../../sharedComponents/Tappable';
import {Txt} from '../../sharedComponents/Txt';

const m = defineMessages({
  maximum: {id: 'builder.maximum', defaultMessage: 'Maximum difficulty'},
});

interface Props {
  value: Difficulty;
  onChange: (maximum: Difficulty) => void;
}

/** The four piste signs on one line. The chosen one spells itself out. */
export function MaximumChoice({value, onChange}: Props): ReactElement {
  const {formatMessage} = useIntl();
  return (
    <View
      role="radiogroup"
      aria-label={formatMessage(m.maximum)}
      style={styles.track}>
      {DIFFICULTIES.map(difficulty => {
        const label = formatMessage(limitNames[difficulty]);
        const isChosen = difficulty === value;
        return (
          <Tappable
            key={difficulty}
            role="radio"
            aria-label={label}
            aria-checked={isChosen}
            onPress={() => onChange(difficulty)}
            style={[styles.sign, isChosen && styles.chosen]}>
            <DifficultyMark difficulty={difficulty} size={22} />
            {isChosen && (
              <Txt
                variant="smallLabel"
                maxFontSizeMultiplier={1.2}
                style={styles.label}>
                {label}
              </Txt>
            )}
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    marginHorizontal: space.m,
    borderRadius: radius.pill,
    backgroundColor: colours.panel,
  },
  sign: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  chosen: {
    flexShrink: 1,
    paddingHorizontal: space.s,
    borderWidth: 2,
    borderColor: colours.action,
    borderRadius: radius.pill,
    backgroundColor: colours.ground,
  },
  label: {flexShrink: 1},
});
