import {valibotResolver} from '@hookform/resolvers/valibot';
import {useState, type ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {defineMessages, useIntl} from 'react-intl';
import {
  reportTargetsOf,
  type ReportTarget,
} from '../../../shared/resort/reportTargets';
import {conditionsFor} from '../../../shared/rules/reports';
import {useRuntime} from '../../contexts/RuntimeContext';
import {useUser} from '../../hooks/useAccount';
import {useResort} from '../../hooks/useResort';
import {useSubmission} from '../../hooks/useSubmission';
import type {StackProps} from '../../Navigation/params';
import {LeaveGuard} from '../../sharedComponents/forms/LeaveGuard';
import {Page} from '../../sharedComponents/Page';
import {SubmitDock} from '../../sharedComponents/forms/SubmitDock';
import {GuestPage} from './GuestPage';
import {PostingRules} from './PostingRules';
import {ReportFields, ReportForm} from './ReportFields';
import {reportWords, titleOf} from '../../wording/reportWords';
import {TargetChooser} from './TargetChooser';

const m = defineMessages({
  post: {id: 'newReport.post', defaultMessage: 'Post report'},
  sent: {id: 'newReport.sent', defaultMessage: 'Posted. Thank you.'},
  waiting: {
    id: 'newReport.waiting',
    defaultMessage: 'Saved. It will be posted when there is a connection.',
  },
});

export function NewReportScreen({
  navigation,
  route,
}: StackProps<'NewReport'>): ReactElement {
  const intl = useIntl();
  const {formatMessage} = intl;
  const {social, notices} = useRuntime();
  const user = useUser();
  const pkg = useResort();
  const [chosenId, setChosenId] = useState(route.params?.targetId ?? '');
  const [isChoosing, setIsChoosing] = useState(false);
  const [triedId, setTriedId] = useState<string | null>(null);
  const target = reportTargetsOf(pkg).byPieceId.get(chosenId);
  const form = useForm({
    resolver: valibotResolver(ReportForm),
    defaultValues: {comment: ''},
  });
  const submission = useSubmission(form, {
    async send(values) {
      if (!target) return;
      setTriedId(target.id);
      const draft = {
        ...values,
        targetType: target.feature.kind,
        targetId: target.id,
      };
      const state = await social.reports.post(
        pkg.resort.id,
        draft,
        titleOf(intl, target),
      );
      notices.show(
        formatMessage(m[state]),
        state === 'sent' ? 'success' : 'info',
      );
    },
    onSent: navigation.goBack,
  });
  const title = formatMessage(reportWords.newReport);

  function choose({id, feature}: ReportTarget): void {
    setChosenId(id);
    setIsChoosing(false);
    if (!conditionsFor(feature.kind).includes(form.getValues('condition'))) {
      form.unregister('condition');
    }
  }

  function step(): ReactElement {
    if (!user) return <GuestPage title={title} />;
    if (!user.rulesAccepted) return <PostingRules />;
    if (!target || isChoosing)
      return (
        <TargetChooser
          onPick={choose}
          onBack={target ? () => setIsChoosing(false) : navigation.goBack}
        />
      );
    // A refusal is about the slope or lift that was tried.
    const problem = triedId === target.id ? submission.problem : null;
    return (
      <Page
        title={title}
        layout="rows"
        dock={
          <SubmitDock
            label={formatMessage(m.post)}
            submission={{...submission, problem}}
          />
        }>
        <ReportFields
          control={form.control}
          target={target}
          onChangeTarget={() => setIsChoosing(true)}
        />
      </Page>
    );
  }

  return (
    <>
      {step()}
      <LeaveGuard
        when={submission.isUnsaved && form.watch('comment').trim() !== ''}
      />
    </>
  );
}
