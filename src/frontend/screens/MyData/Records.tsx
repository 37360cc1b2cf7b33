import {useState, type ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import type {MyData} from '../../../shared/contracts/privacy';
import type {DataRecord} from '../../../shared/privacy/deviceData';
import type {PersonalCategory} from '../../../shared/privacy/terms';
import {LABELS} from '../../../shared/privacy/words';
import {useRuntime} from '../../contexts/RuntimeContext';
import {space} from '../../lib/theme';
import {Card} from '../../sharedComponents/Card';
import {PillButton} from '../../sharedComponents/PillButton';
import {Txt} from '../../sharedComponents/Txt';
import {valueText} from '../../wording/valueText';

const m = defineMessages({
  more: {
    id: 'records.more',
    defaultMessage: 'Show more ({count, number} left)',
  },
});

const FIRST_SHOWN = 3;
const MORE_SHOWN = 20;

interface Props {
  category: PersonalCategory;
  records: DataRecord[];
  people: MyData['people'];
}

/** A card for each record, with every field and its value. */
export function Records({category, records, people}: Props): ReactElement {
  const intl = useIntl();
  const pkg = useStore(useRuntime().resorts.store, state => state.pkg);
  const [shown, setShown] = useState(FIRST_SHOWN);
  // Record numbers mean least to a reader.
  const fields = Object.entries(category.fields).sort(
    ([, a], [, b]) =>
      Number(a.purpose === 'linking') - Number(b.purpose === 'linking'),
  );

  return (
    <>
      {records.slice(0, shown).map((record, index) => (
        <Card key={index} style={styles.card}>
          {fields.map(([name, field]) => (
            <View key={name} accessible style={styles.field}>
              <Txt variant="small" tone="muted" style={styles.part}>
                {intl.formatMessage(LABELS[field.label])}
              </Txt>
              <Txt variant="small" selectable style={styles.part}>
                {valueText({intl, pkg, people}, [name, field], record[name])}
              </Txt>
            </View>
          ))}
        </Card>
      ))}
      {records.length > shown && (
        <PillButton
          compact
          variant="outlined"
          label={intl.formatMessage(m.more, {count: records.length - shown})}
          onPress={() => setShown(shown + MORE_SHOWN)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: {padding: space.m},
  field: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.l,
  },
  part: {maxWidth: '100%'},
});
