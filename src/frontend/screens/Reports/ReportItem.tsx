import type {ReactElement, ReactNode} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import type {ReportTarget} from '../../../shared/resort/reportTargets';
import type {Condition} from '../../../shared/rules/reports';
import {useRuntime} from '../../contexts/RuntimeContext';
import {useUser} from '../../hooks/useAccount';
import type {ShownReport} from '../../hooks/useReports';
import {formatAge} from '../../lib/format';
import {CONDITION_ICONS} from '../../lib/mapIcons';
import {colours, space} from '../../lib/theme';
import {Icon} from '../../sharedComponents/Icon';
import {PillButton} from '../../sharedComponents/PillButton';
import {Remark} from '../../sharedComponents/Remark';
import {Txt} from '../../sharedComponents/Txt';
import {conditionNames, headline, titleOf} from './reportWords';
import {TargetMark} from './TargetMark';

const m = defineMessages({
  byline: {
    id: 'report.byline',
    defaultMessage:
      '{isMine, select, true {You} other {{name}}} · {age}{count, plural, =0 {} one { · # confirmation} other { · # confirmations}}',
  },
  stillTrue: {id: 'report.stillTrue', defaultMessage: 'Still true'},
  stillTrueOf: {
    id: 'report.stillTrueOf',
    defaultMessage: 'Still true: {report}',
  },
  confirmed: {id: 'report.confirmed', defaultMessage: 'Confirmed'},
  flag: {id: 'report.flag', defaultMessage: 'Flag'},
  flagOf: {id: 'report.flagOf', defaultMessage: 'Flag: {report}'},
  flagged: {id: 'report.flagged', defaultMessage: 'Flagged'},
  flaggedOf: {id: 'report.flaggedOf', defaultMessage: 'Flagged: {report}'},
});

interface BodyProps {
  target: ReportTarget | undefined;
  condition: Condition;
  comment: string | null | undefined;
  /** For a sheet whose title names the slope or lift. */
  isInSheet?: boolean;
  children: ReactNode;
}

/** What a report says, whether posted or waiting. */
export function ReportBody({
  target,
  condition,
  comment,
  isInSheet,
  children,
}: BodyProps): ReactElement {
  const intl = useIntl();
  const tone = condition === 'closed' ? 'danger' : 'brand';
  return (
    <View style={[styles.item, isInSheet ? styles.inSheet : styles.inList]}>
      <View style={styles.head}>
        {!isInSheet && (
          <View style={styles.named}>
            {target && <TargetMark target={target} size={20} />}
            <Txt variant="subheading" style={styles.shrinking}>
              {titleOf(intl, target)}
            </Txt>
          </View>
        )}
        <View style={styles.named}>
          <Icon
            name={CONDITION_ICONS[condition]}
            size={22}
            colour={colours[tone]}
          />
          <Txt variant="label" tone={tone} style={styles.shrinking}>
            {intl.formatMessage(conditionNames[condition])}
          </Txt>
        </View>
      </View>
      {comment ? <Txt>{comment.replace(/\s+/g, ' ')}</Txt> : null}
      {children}
    </View>
  );
}

interface Props {
  report: ShownReport;
  /** By the server's clock. */
  now: number;
  isInSheet?: boolean;
  onFlag: (reportId: string) => void;
}

export function ReportItem({
  report,
  now,
  isInSheet,
  onFlag,
}: Props): ReactElement {
  const intl = useIntl();
  const {formatMessage} = intl;
  const {reports} = useRuntime().social;
  const {id, target, condition, comment, confirmedByMe, flaggedByMe} = report;
  const isMine = report.authorId === useUser()?.id;
  const named = {report: headline(intl, target, condition)};

  return (
    <ReportBody
      target={target}
      condition={condition}
      comment={comment}
      isInSheet={isInSheet}>
      <Txt variant="small" tone="muted">
        {formatMessage(m.byline, {
          isMine: String(isMine),
          name: report.authorName,
          age: formatAge(intl, now - Date.parse(report.createdAt)),
          count: report.confirmations,
        })}
      </Txt>
      {!isMine && (
        <View style={styles.votes}>
          {confirmedByMe ? (
            <Remark
              tone="success"
              icon="check-circle"
              text={formatMessage(m.confirmed)}
            />
          ) : (
            <PillButton
              compact
              variant="outlined"
              icon="check"
              label={formatMessage(m.stillTrue)}
              accessibleName={formatMessage(m.stillTrueOf, named)}
              onPress={() => reports.confirm(id)}
            />
          )}
          <PillButton
            compact
            variant="text"
            icon={flaggedByMe ? 'flag' : 'flag-outline'}
            label={formatMessage(flaggedByMe ? m.flagged : m.flag)}
            accessibleName={formatMessage(
              flaggedByMe ? m.flaggedOf : m.flagOf,
              named,
            )}
            onPress={() => onFlag(id)}
            style={styles.flag}
          />
        </View>
      )}
    </ReportBody>
  );
}

const styles = StyleSheet.create({
  item: {gap: space.xs, borderColor: colours.divider},
  inList: {
    paddingVertical: space.m,
    paddingHorizontal: space.gutter,
    borderBottomWidth: 1,
  },
  inSheet: {paddingTop: space.m, borderTopWidth: 1},
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.l,
    rowGap: space.xs,
  },
  named: {maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6},
  shrinking: {flexShrink: 1},
  votes: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: space.xs,
  },
  flag: {marginRight: -space.l},
});
