import type {ReactElement} from 'react';
import {useIntl, type MessageDescriptor} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {space} from '../../../lib/theme';
import {Txt} from '../../../sharedComponents/Txt';

interface Props {
  /** One with no value is left out. */
  figures: [
    name: MessageDescriptor,
    value: string | null,
    inName?: Record<string, string>,
  ][];
}

/** A row of large values, each over its name. */
export function Figures({figures}: Props): ReactElement {
  const {formatMessage} = useIntl();
  return (
    <View style={styles.row}>
      {figures.map(
        ([name, value, inName]) =>
          value !== null && (
            <View key={name.id} accessible style={styles.figure}>
              <Txt variant="subheading">{value}</Txt>
              <Txt variant="caption" tone="muted">
                {formatMessage(name, inName)}
              </Txt>
            </View>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.m,
    rowGap: space.s,
  },
  figure: {flexGrow: 1},
});
