// A message to the team, with or without an account. Offline, it waits in the
// outbox.
import {valibotResolver} from '@hookform/resolvers/valibot';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useIntl} from 'react-intl';
import * as v from 'valibot';
import {NewFeedback} from '../../../shared/contracts/feedback';
import {LENGTHS} from '../../../shared/contracts/inputs';
import {useRuntime} from '../../contexts/RuntimeContext';
import {useUser} from '../../hooks/useAccount';
import {useSubmission} from '../../hooks/useSubmission';
import {inputRules} from '../../lib/inputRules';
import type {StackProps} from '../../Navigation/params';
import {FormField} from '../../sharedComponents/forms/FormField';
import {LeaveGuard} from '../../sharedComponents/forms/LeaveGuard';
import {Page} from '../../sharedComponents/Page';
import {SubmitDock} from '../../sharedComponents/forms/SubmitDock';
import {Txt} from '../../sharedComponents/Txt';
import {feedbackWords} from '../../wording/feedbackWords';

const Form = v.pick(NewFeedback, ['text']);

export function FeedbackScreen({
  navigation,
}: StackProps<'Feedback'>): ReactElement {
  const {formatMessage} = useIntl();
  const {account, notices, services} = useRuntime();
  const user = useUser();
  const form = useForm({
    resolver: valibotResolver(Form),
    defaultValues: {text: ''},
  });
  const submission = useSubmission(form, {
    async send({text}) {
      const {appVersion} = services.config;
      const body = {text, appVersion, clientId: services.cryptography.uuid()};
      const state = await account.outbox.submit('postFeedback', {body});
      notices.show(
        formatMessage(feedbackWords[state]),
        state === 'sent' ? 'success' : 'info',
      );
    },
    onSent: navigation.goBack,
  });

  return (
    <>
      <Page
        title={formatMessage(feedbackWords.title)}
        dock={
          <SubmitDock
            label={formatMessage(feedbackWords.send)}
            submission={submission}
          />
        }>
        <FormField
          control={form.control}
          name="text"
          label={formatMessage(feedbackWords.label)}
          placeholder={formatMessage(feedbackWords.placeholder)}
          rule={formatMessage(inputRules.text, LENGTHS.feedback)}
          countTo={LENGTHS.feedback.max}
          multiline
        />
        <Txt tone="muted">
          {formatMessage(user ? feedbackWords.asUser : feedbackWords.asGuest)}
        </Txt>
      </Page>
      <LeaveGuard when={submission.isUnsaved} />
    </>
  );
}
