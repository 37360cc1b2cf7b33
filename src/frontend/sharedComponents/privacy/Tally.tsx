import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import type {PersonalCategory} from '../../../shared/privacy/terms';
import {LABELS} from '../../../shared/privacy/words';
import {colours, radius, space} from '../../lib/theme';
import {Txt} from '../Txt';

interface Props {
  title: string;
  inventory: Record<string, PersonalCategory>;
  counts: Record<string, number>;
}

/** The number of records in each category that has any. */
export function Tally({title, inventory, counts}: Props): ReactElement | null {
  const intl = useIntl();
  const held = Object.entries(inventory).filter(([name]) => counts[name]);
  if (held.length === 0) return null;
  return (
    <View role="list" aria-label={title} style={styles.panel}>
      <Txt variant="smallLabel" aria-hidden>
        {title}
      </Txt>
      {held.map(([name, category]) => (
        <View key={name} role="listitem" accessible style={styles.line}>
          <Txt variant="small" style={styles.label}>
            {intl.formatMessage(LABELS[category.label])}
          </Txt>
          <Txt variant="smallLabel">{intl.formatNumber(counts[name] ?? 0)}</Txt>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: space.xs,
    padding: space.m,
    borderRadius: radius.card,
    backgroundColor: colours.panel,
  },
  line: {flexDirection: 'row', gap: space.m},
  label: {flex: 1},
});
