import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';
import {
  reportTargetsOf,
  type ReportTarget,
} from '../../../shared/resort/reportTargets';
import {REPORT_INTERVAL_MS} from '../../../shared/rules/reports';
import type {OutboxEntry} from '../../runtime/account/outboxEntry';
import {useRuntime} from '../../contexts/RuntimeContext';
import {useOutbox, useUser} from '../../hooks/useAccount';
import {useReports} from '../../hooks/useReports';
import {useResort} from '../../hooks/useResort';
import {space} from '../../lib/theme';
import {RefusedWrites} from '../../sharedComponents/account/RefusedWrites';
import {Remark} from '../../sharedComponents/Remark';
import {blockWords} from '../../sharedComponents/friends/BlockSheet';
import {ReportBody} from '../../sharedComponents/reports/ReportBody';
import {headline} from '../../wording/reportWords';

const m = defineMessages({
  waiting: {
    id: 'unsentReports.waiting',
    defaultMessage: 'Waiting for a connection',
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

export type WaitingReport = Post['input']['body'] & {
  id: string;
  target: ReportTarget | undefined;
};

/** The open resort's posts that wait in the outbox, newest first. */
export function useWaitingReports(): WaitingReport[] {
  const pkg = useResort();
  const {clock} = useRuntime();
  const myId = useUser()?.id;
  const mine = useReports().filter(({authorId}) => authorId === myId);
  /** The server took it, but its answer was lost. */
  const isInFeed = ({input: {body}, writtenAt}: Post): boolean =>
    mine.some(
      ({targetId, condition, comment, createdAt}) =>
        targetId === body.targetId &&
        condition === body.condition &&
        comment === body.comment &&
        Math.abs(
          Date.parse(createdAt) - clock.store.getState().offsetMs - writtenAt,
        ) < REPORT_INTERVAL_MS,
    );
  return useOutbox('postReport')
    .filter(
      post =>
        !post.refusal &&
        post.input.params.id === pkg.resort.id &&
        !isInFeed(post),
    )
    .map(({id, input: {body}}) => ({
      ...body,
      id,
      target: reportTargetsOf(pkg).byPieceId.get(body.targetId),
    }))
    .reverse();
}

export function WaitingItem({
  report: {target, condition, comment},
}: {
  report: WaitingReport;
}): ReactElement {
  const {formatMessage} = useIntl();
  return (
    <ReportBody target={target} condition={condition} comment={comment}>
      <Remark
        tone="warning"
        icon="clock-outline"
        text={formatMessage(m.waiting)}
      />
    </ReportBody>
  );
}

/** What the server refused after its screen had closed. */
export function LateRefusals(): ReactElement {
  const intl = useIntl();
  const pkg = useResort();

  function describePost({input: {body}}: Post, reason: string): string {
    const {targetId, condition, comment} = body;
    const report = headline(
      intl,
      reportTargetsOf(pkg).byPieceId.get(targetId),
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
      <RefusedWrites
        name="postReport"
        describe={describePost}
        style={styles.banner}
      />
      {(
        [
          ['confirmReport', m.confirmRefused],
          ['flagReport', m.flagRefused],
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
