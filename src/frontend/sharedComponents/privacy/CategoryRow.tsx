import {useState, type ReactElement, type ReactNode} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import type {PersonalCategory} from '../../../shared/privacy/terms';
import {LABELS, PURPOSES, RETENTIONS} from '../../../shared/privacy/words';
import {useIsLargeText} from '../../hooks/useIsLargeText';
import {colours, space} from '../../lib/theme';
import {Icon} from '../Icon';
import {Tappable} from '../Tappable';
import {Txt} from '../Txt';

const m = defineMessages({
  kept: {id: 'categoryRow.kept', defaultMessage: 'Kept: {retention}'},
  none: {id: 'categoryRow.none', defaultMessage: 'None'},
});

interface Props {
  category: PersonalCategory;
  /** The number of records, where it is known. */
  count?: number;
  /** The records, shown above the reasons once the row is open. */
  children?: ReactNode;
}

/** One category of the inventory, which opens to say why each of its fields is held. */
export function CategoryRow({category, count, children}: Props): ReactElement {
  const intl = useIntl();
  const [isOpen, setIsOpen] = useState(false);
  const retention = intl.formatMessage(RETENTIONS[category.retention]);
  // In large text, a word beside the title would break the title's own.
  const isLarge = useIsLargeText();
  const none = (
    <Txt variant="small" tone="muted">
      {intl.formatMessage(m.none)}
    </Txt>
  );
  return (
    <View style={styles.row}>
      <Tappable
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        style={styles.summary}>
        <View style={styles.words}>
          <Txt variant="label">
            {intl.formatMessage(LABELS[category.label])}
          </Txt>
          <Txt variant="small" tone="muted">
            {intl.formatMessage(m.kept, {retention})}
          </Txt>
          {isLarge && count === 0 && none}
        </View>
        {count === 0
          ? !isLarge && none
          : count && (
              <Txt variant="smallLabel" tone="brand" style={styles.count}>
                {intl.formatNumber(count)}
              </Txt>
            )}
        <Icon
          name={isOpen ? 'chevron-up' : 'chevron-down'}
          colour={colours.muted}
        />
      </Tappable>
      {isOpen && (
        <View style={styles.details}>
          {children}
          <Reasons category={category} />
        </View>
      )}
    </View>
  );
}

function Reasons({category}: Pick<Props, 'category'>): ReactElement[] {
  const intl = useIntl();
  const fields = Object.values(category.fields);
  const purposes = [...new Set(fields.map(({purpose}) => purpose))];
  return purposes.map(purpose => (
    <View key={purpose} style={styles.reason}>
      <Txt variant="smallLabel">{intl.formatMessage(PURPOSES[purpose])}</Txt>
      <Txt variant="small" tone="muted">
        {fields
          .filter(field => field.purpose === purpose)
          .map(field => intl.formatMessage(LABELS[field.label]))
          .join(' · ')}
      </Txt>
    </View>
  ));
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: space.gutter,
    borderBottomWidth: 1,
    borderBottomColor: colours.divider,
  },
  summary: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingVertical: space.m,
  },
  words: {flex: 1, gap: 2},
  count: {
    minWidth: 28,
    paddingVertical: space.xs,
    paddingHorizontal: space.s,
    borderRadius: 14,
    overflow: 'hidden',
    textAlign: 'center',
    backgroundColor: colours.actionTint,
  },
  details: {gap: space.m, paddingBottom: space.l},
  reason: {
    paddingLeft: space.m,
    borderLeftWidth: 3,
    borderLeftColor: colours.divider,
  },
});
