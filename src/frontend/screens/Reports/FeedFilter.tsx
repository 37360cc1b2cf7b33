import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import type {ReportTarget} from '../../../shared/resort/reportTargets';
import type {TargetType} from '../../../shared/rules/reports';
import {colours, space} from '../../lib/theme';
import {ChipChoice} from '../../sharedComponents/Chip';
import {GlyphButton} from '../../sharedComponents/GlyphButton';
import {titleOf} from '../../wording/reportWords';
import {TargetMark} from '../../sharedComponents/reports/TargetMark';

const m = defineMessages({
  label: {id: 'feedFilter.label', defaultMessage: 'Reports to show'},
  all: {id: 'feedFilter.all', defaultMessage: 'All'},
  slope: {id: 'feedFilter.slopes', defaultMessage: 'Pistes'},
  lift: {id: 'feedFilter.lifts', defaultMessage: 'Lifts'},
  search: {
    id: 'feedFilter.search',
    defaultMessage: 'Filter by one piste or lift',
  },
});

export type Kind = 'all' | TargetType;

interface Props {
  kind: Kind;
  /** Takes the place of the kind. */
  target: ReportTarget | undefined;
  onKind: (kind: Kind) => void;
  onSearch: () => void;
}

export function FeedFilter({
  kind,
  target,
  onKind,
  onSearch,
}: Props): ReactElement {
  const intl = useIntl();
  const chip = (value: Kind) => ({value, label: intl.formatMessage(m[value])});
  return (
    <View style={styles.bar}>
      <View style={styles.chips}>
        <ChipChoice<Kind | 'one'>
          label={intl.formatMessage(m.label)}
          options={
            target
              ? [
                  chip('all'),
                  {
                    value: 'one',
                    label: titleOf(intl, target),
                    leading: <TargetMark target={target} size={20} />,
                  },
                ]
              : [chip('all'), chip('slope'), chip('lift')]
          }
          value={target ? 'one' : kind}
          onChange={value => (value === 'one' ? onSearch() : onKind(value))}
        />
      </View>
      <GlyphButton
        icon="magnify"
        label={intl.formatMessage(m.search)}
        onPress={onSearch}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space.s,
    paddingLeft: space.gutter,
    paddingRight: space.m,
    borderBottomWidth: 1,
    borderBottomColor: colours.divider,
  },
  chips: {flex: 1},
});
