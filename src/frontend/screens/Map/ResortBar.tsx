import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {useResort} from '../../hooks/useResort';
import {colours, radius, shadows, size, space} from '../../lib/theme';
import {resortName} from '../../wording/resortWords';
import {Icon} from '../../sharedComponents/Icon';
import {GlyphButton} from '../../sharedComponents/GlyphButton';
import {Tappable} from '../../sharedComponents/Tappable';
import {Txt} from '../../sharedComponents/Txt';

const m = defineMessages({
  change: {id: 'map.changeResort', defaultMessage: '{resort}, change ski area'},
  search: {id: 'map.search', defaultMessage: 'Search'},
});

const LONG_NAME = 17;

/** The resort's name, which opens the picker, and the way into search. */
export function ResortBar(): ReactElement {
  const intl = useIntl();
  const {formatMessage} = intl;
  const navigation = useNavigation();
  const name = resortName(intl, useResort().resort);
  return (
    <View style={styles.bar}>
      <Tappable
        aria-label={formatMessage(m.change, {resort: name})}
        onPress={() => navigation.navigate('ResortPicker')}
        style={styles.resort}>
        <Txt
          variant={name.length > LONG_NAME ? 'smallLabel' : 'subheading'}
          tone="brand"
          maxFontSizeMultiplier={1.25}
          numberOfLines={2}
          style={styles.name}>
          {name}
        </Txt>
        <Icon name="chevron-down" size={22} colour={colours.brand} />
      </Tappable>
      <View style={styles.rule} />
      <GlyphButton
        icon="magnify"
        label={formatMessage(m.search)}
        onPress={() => navigation.navigate('MapSearch')}
        style={styles.search}
      />
    </View>
  );
}

const HEIGHT = 52;

const styles = StyleSheet.create({
  bar: {
    height: HEIGHT,
    marginTop: (size.header - HEIGHT) / 2,
    marginRight: size.sosCorner - space.m,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.pill,
    backgroundColor: colours.ground,
    boxShadow: shadows.floating,
  },
  resort: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.l + 2,
    paddingRight: space.xs,
    gap: 2,
  },
  name: {flexShrink: 1},
  rule: {width: 1, height: 26, backgroundColor: colours.divider},
  search: {width: size.gloveTarget},
});
