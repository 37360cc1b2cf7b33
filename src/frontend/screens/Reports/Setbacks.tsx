import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';
import {reportTargetsOf} from '../../../shared/resort/reportTargets';
import {useRuntime} from '../../contexts/RuntimeContext';
import {useReports} from '../../hooks/useReports';
import {useResort} from '../../hooks/useResort';
import {space} from '../../lib/theme';
import type {OutboxEntry} from '../../runtime/account/outboxEntry';
import {RefusedWrites} from '../../sharedComponents/account/RefusedWrites';
import {Banner} from '../../sharedComponents/Banner';
import {blockWords} from '../../sharedComponents/friends/BlockSheet';
import {WithdrawButton} from '../../sharedComponents/reports/WithdrawButton';
import {headline} from '../../wording/reportWords';

const m = defineMessages({
  hidden: {
    id: 'reports.hidden',
    defaultMessage:
      'Your report “{report}” was hidden by other skiers’ flags or by a moderator. Nobody else sees it.',
  },
  withdrawRefused: {
    id: 'unsentReports.withdrawRefused',
    defaultMessage: 'Your report could not be taken back. {reason}',
  },
  refused: {
    id: 'unsentReports.refused',
    defaultMessage: 'Your report “{report}” was not posted. {reason}',
  },
  refusedWithComment: {
    id: 'unsentReports.refusedWithComment',
    defaultMessage:
      'Your report “{report}” was not posted. {reason} You wrote: {comment}',
  },
  confirmRefused: {
    id: 'unsentReports.confirmRefused',
    defaultMessage: 'Your “Still true” was not counted. {reason}',
  },
  flagRefused: {
    id: 'unsentReports.flagRefused',
    defaultMessage: 'Your flag was not counted. {reason}',
  },
});

type Post = OutboxEntry<'postReport'>;

/** The user's reports that were hidden, and what the server refused after its screen had closed. */
export function Setbacks(): ReactElement {
  const intl = useIntl();
  const pkg = useResort();
  const {reports} = useRuntime().social;
  const hidden = useReports('hidden');

  function describePost({input: {body}, label}: Post, reason: string): string {
    const {targetId, condition, comment} = body;
    const report = headline(
      intl,
      label ?? reportTargetsOf(pkg).byPieceId.get(targetId),
      condition,
    );
    return intl.formatMessage(comment ? m.refusedWithComment : m.refused, {
      report,
      reason,
      comment,
    });
  }

  return (
    <>
      {hidden.map(({id, target, condition}) => {
        const report = headline(intl, target, condition);
        return (
          <Banner
            key={id}
            tone="warning"
            icon="eye-off-outline"
            text={intl.formatMessage(m.hidden, {report})}
            style={styles.banner}>
            <WithdrawButton
              report={report}
              onPress={() => reports.withdraw(id)}
            />
          </Banner>
        );
      })}
      <RefusedWrites
        name="postReport"
        describe={describePost}
        style={styles.banner}
      />
      {(
        [
          ['confirmReport', m.confirmRefused],
          ['flagReport', m.flagRefused],
          ['withdrawReport', m.withdrawRefused],
          ['block', blockWords.refused],
        ] as const
      ).map(([name, message]) => (
        <RefusedWrites
          key={name}
          name={name}
          describe={(_, reason) => intl.formatMessage(message, {reason})}
          style={styles.banner}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({banner: {margin: space.m}});
