import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {
  LEVELS,
  type Difficulty,
  type Level,
} from '../../shared/resort/vocabulary';
import {usualMaximum} from '../runtime/core/preferences';
import {useRuntime} from '../contexts/RuntimeContext';
import {usePreferences} from '../hooks/usePreferences';
import {levelNames} from '../wording/skiWords';
import {colours, radius, space} from '../lib/theme';
import {DifficultyMark} from './marks/DifficultyMark';
import {Icon} from './Icon';
import {Tappable} from './Tappable';
import {Toggle} from './Toggle';
import {Txt} from './Txt';

const m = defineMessages({
  level: {id: 'levelChoice.level', defaultMessage: 'Level'},
  greensOnly: {id: 'levelChoice.greensOnly', defaultMessage: 'Greens only'},
  greensOnlyDetail: {
    id: 'levelChoice.greensOnlyDetail',
    defaultMessage: 'For your first days. Many areas have few green pistes.',
  },
});

export const limitNames = defineMessages<Difficulty>({
  green: {id: 'levelChoice.upToGreen', defaultMessage: 'Green pistes'},
  blue: {id: 'levelChoice.upToBlue', defaultMessage: 'Up to blue pistes'},
  red: {id: 'levelChoice.upToRed', defaultMessage: 'Up to red pistes'},
  black: {id: 'levelChoice.upToBlack', defaultMessage: 'Up to black pistes'},
});

interface RadiosProps {
  chosen: Level;
  greensOnly?: boolean;
  onChoose: (level: Level) => void;
}

/** The levels, each shown with the hardest colour that it skis. */
export function LevelRadios({
  chosen,
  greensOnly = false,
  onChoose,
}: RadiosProps): ReactElement {
  const {formatMessage} = useIntl();
  return (
    <View
      role="radiogroup"
      aria-label={formatMessage(m.level)}
      style={styles.list}>
      {LEVELS.map(level => {
        const maximum = usualMaximum({level, greensOnly});
        const isChosen = level === chosen;
        return (
          <Tappable
            key={level}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChoose(level)}
            style={[styles.option, isChosen && styles.chosen]}>
            <DifficultyMark difficulty={maximum} size={28} />
            <View style={styles.words}>
              <Txt variant="subheading">{formatMessage(levelNames[level])}</Txt>
              <Txt variant="small" tone="muted">
                {formatMessage(limitNames[maximum])}
              </Txt>
            </View>
            {isChosen && (
              <Icon name="check-circle" size={28} colour={colours.action} />
            )}
          </Tappable>
        );
      })}
    </View>
  );
}

/** Sets the skier's level. */
export function LevelChoice(): ReactElement {
  const {formatMessage} = useIntl();
  const {preferences} = useRuntime();
  const {level: chosen, greensOnly} = usePreferences();

  return (
    <View style={styles.list}>
      <LevelRadios
        chosen={chosen}
        greensOnly={greensOnly}
        onChoose={level => preferences.change({level})}
      />
      {chosen === 'beginner' && (
        <Toggle
          label={formatMessage(m.greensOnly)}
          detail={formatMessage(m.greensOnlyDetail)}
          value={greensOnly}
          onChange={value => preferences.change({greensOnly: value})}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {gap: space.s},
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.l,
    paddingVertical: space.s,
    paddingHorizontal: space.l,
    borderWidth: 2,
    borderColor: colours.divider,
    borderRadius: radius.card,
  },
  chosen: {borderColor: colours.action, backgroundColor: colours.actionTint},
  words: {flex: 1},
});
