import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import type {ReportTarget} from '../../../shared/resort/reportTargets';
import {CONDITION_FACTS, type Condition} from '../../../shared/rules/reports';
import {useResort} from '../../hooks/useResort';
import {featureEnd} from '../../wording/featureWords';
import {colours, space} from '../../lib/theme';
import {Icon} from '../Icon';
import {Tappable} from '../Tappable';
import {Txt} from '../Txt';
import {conditionNames, titleOf} from '../../wording/reportWords';
import {TargetMark} from './TargetMark';

const m = defineMessages({
  show: {id: 'report.show', defaultMessage: 'Show {name} on the map'},
});

/** The slope's or lift's name, which leads to it on the map. */
function TargetLink({
  target,
  targetTitle,
}: Pick<Props, 'target' | 'targetTitle'>): ReactElement {
  const intl = useIntl();
  const navigation = useNavigation();
  const pkg = useResort();
  const name = titleOf(intl, target ?? targetTitle);
  if (!target) return <Txt variant="subheading">{name}</Txt>;
  return (
    <Tappable
      aria-label={intl.formatMessage(m.show, {name})}
      onPress={() => {
        const show = featureEnd(intl, pkg, target.feature);
        navigation.navigate('Home', {screen: 'Map', params: {show}});
      }}
      style={[styles.named, styles.link]}>
      <TargetMark target={target} size={20} />
      <Txt variant="subheading" style={styles.shrinking}>
        {name}
      </Txt>
    </Tappable>
  );
}

interface Props {
  target: ReportTarget | undefined;
  targetTitle?: string | null;
  condition: Condition;
  comment: string | null | undefined;
  /** For a sheet whose title names the slope or lift. */
  isInSheet?: boolean;
  children: ReactNode;
}

/** What a report says, whether posted or waiting. */
export function ReportBody({
  target,
  targetTitle,
  condition,
  comment,
  isInSheet,
  children,
}: Props): ReactElement {
  const intl = useIntl();
  const tone = condition === 'closed' ? 'danger' : 'brand';
  return (
    <View style={[styles.item, !isInSheet && styles.inList]}>
      {!isInSheet && <TargetLink target={target} targetTitle={targetTitle} />}
      <View style={styles.named}>
        <Icon
          name={CONDITION_FACTS[condition].icon}
          size={22}
          colour={colours[tone]}
        />
        <Txt variant="label" tone={tone} style={styles.shrinking}>
          {intl.formatMessage(conditionNames[condition])}
        </Txt>
      </View>
      {comment ? <Txt>{comment.replace(/\s+/g, ' ')}</Txt> : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  item: {gap: space.xs},
  inList: {
    paddingVertical: space.m,
    paddingHorizontal: space.gutter,
    borderBottomWidth: 1,
    borderBottomColor: colours.divider,
  },
  named: {flexDirection: 'row', alignItems: 'center', gap: 6},
  link: {marginVertical: -space.m, paddingVertical: space.m},
  shrinking: {flexShrink: 1},
});
