import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {useIsLargeText} from '../../hooks/useIsLargeText';
import {common} from '../../wording/commonMessages';
import {colours, space} from '../../lib/theme';
import {Icon, type IconName} from '../../sharedComponents/Icon';
import {PillButton} from '../../sharedComponents/PillButton';
import {Tappable} from '../../sharedComponents/Tappable';
import {Txt} from '../../sharedComponents/Txt';

const m = defineMessages({
  saved: {id: 'builder.saved', defaultMessage: 'Saved'},
});

interface Props {
  main: {label: string; icon?: IconName; onPress: () => void};
  save?: {isSaved: boolean; onPress: () => void};
}

export function BuilderDock({main, save}: Props): ReactElement {
  const {formatMessage} = useIntl();
  const isLarge = useIsLargeText();
  return (
    <View style={styles.dock}>
      {save && (
        <Tappable onPress={() => save.onPress()} style={styles.save}>
          <Icon
            name={save.isSaved ? 'bookmark-check' : 'bookmark-outline'}
            size={28}
            colour={colours.actionText}
          />
          <Txt
            variant="smallLabel"
            tone="actionText"
            maxFontSizeMultiplier={1.2}>
            {formatMessage(save.isSaved ? m.saved : common.save)}
          </Txt>
        </Tappable>
      )}
      <PillButton
        {...main}
        icon={isLarge ? undefined : main.icon}
        style={styles.main}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    flexDirection: 'row',
    gap: space.s,
    paddingVertical: space.s,
    paddingHorizontal: space.m,
    // Covers the hairline of map that rounding leaves under the panel.
    marginTop: -1,
    backgroundColor: colours.ground,
    borderTopWidth: 1,
    borderTopColor: colours.divider,
  },
  save: {minWidth: 64, alignItems: 'center', justifyContent: 'center'},
  main: {flex: 1},
});
