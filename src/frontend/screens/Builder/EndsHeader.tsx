import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {colours, radius, size, space} from '../../lib/theme';
import {Icon, type IconName} from '../../sharedComponents/Icon';
import {GlyphButton} from '../../sharedComponents/GlyphButton';
import {Tappable} from '../../sharedComponents/Tappable';
import {Txt} from '../../sharedComponents/Txt';

const m = defineMessages({
  back: {id: 'builder.back', defaultMessage: 'Back'},
  start: {id: 'builder.start', defaultMessage: 'Start: {name}'},
  destination: {
    id: 'builder.destination',
    defaultMessage: 'Destination: {name}',
  },
  swap: {id: 'builder.swap', defaultMessage: 'Swap start and destination'},
});

interface Props {
  start: string;
  destination: string;
  onChoose: (end: 'start' | 'destination') => void;
  onSwap: () => void;
  onBack: () => void;
}

/** Stands in place of a page's title, so that the map keeps its room. The SOS disc lies over Swap's column. */
export function EndsHeader({
  start,
  destination,
  onChoose,
  onSwap,
  onBack,
}: Props): ReactElement {
  const {formatMessage} = useIntl();
  const field = (
    end: 'start' | 'destination',
    name: string,
    icon: IconName,
  ): ReactElement => (
    <Tappable
      aria-label={formatMessage(m[end], {name})}
      onPress={() => onChoose(end)}
      style={styles.field}>
      <Icon name={icon} size={20} colour={colours.brand} />
      <Txt
        variant={end === 'start' ? 'body' : 'label'}
        numberOfLines={2}
        maxFontSizeMultiplier={1.2}
        style={styles.name}>
        {name}
      </Txt>
    </Tappable>
  );

  return (
    <View style={styles.header}>
      <GlyphButton
        icon="arrow-left"
        label={formatMessage(m.back)}
        onPress={onBack}
        style={styles.back}
      />
      <View style={styles.fields}>
        {field('start', start, 'circle-slice-8')}
        {field('destination', destination, 'flag-checkered')}
      </View>
      <GlyphButton
        icon="swap-vertical"
        label={formatMessage(m.swap)}
        onPress={onSwap}
        style={styles.swap}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', paddingTop: 10, paddingBottom: space.s},
  back: {alignSelf: 'flex-start', width: 52},
  fields: {flex: 1, gap: 6},
  field: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: 10,
    borderWidth: 1,
    borderColor: colours.fieldBorder,
    borderRadius: radius.card,
  },
  name: {flex: 1},
  swap: {alignSelf: 'flex-end', width: size.sosCorner},
});
