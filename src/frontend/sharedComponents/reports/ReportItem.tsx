import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {useRuntime} from '../../contexts/RuntimeContext';
import {useUser} from '../../hooks/useAccount';
import type {ShownReport} from '../../hooks/useReports';
import {formatAge} from '../../wording/format';
import {space} from '../../lib/theme';
import {PillButton} from '../PillButton';
import {Remark} from '../Remark';
import {Txt} from '../Txt';
import {ReportBody} from './ReportBody';
import {WithdrawButton} from './WithdrawButton';
import {headline} from '../../wording/reportWords';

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

interface Props {
  report: ShownReport;
  /** By the server's clock. */
  now: number;
  isInSheet?: boolean;
  /** To flag it, or take it back. */
  onObject: (reportId: string) => void;
}

export function ReportItem({
  report,
  now,
  isInSheet,
  onObject,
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
      {isMine ? (
        <WithdrawButton {...named} onPress={() => onObject(id)} />
      ) : (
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
            onPress={() => onObject(id)}
            style={styles.flag}
          />
        </View>
      )}
    </ReportBody>
  );
}

const styles = StyleSheet.create({
  votes: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: space.xs,
  },
  flag: {marginRight: -space.l},
});
