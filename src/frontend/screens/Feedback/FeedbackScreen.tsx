import {valibotResolver} from '@hookform/resolvers/valibot';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {defineMessages, useIntl} from 'react-intl';
import * as v from 'valibot';
import {NewFeedback} from '../../../shared/contracts/feedback';
import {LENGTHS} from '../../../shared/contracts/inputs';
import {useRuntime} from '../../contexts/RuntimeContext';
import {useUser} from '../../hooks/useAccount';
import {useSubmission} from '../../hooks/useSubmission';
import {inputRules} from '../../lib/inputRules';
import type {StackProps} from '../../Navigation/params';
import {FormField} from '../../sharedComponents/FormField';
import {LeaveGuard} from '../../sharedComponents/LeaveGuard';
import {Page} from '../../sharedComponents/Page';
import {SubmitDock} from '../../sharedComponents/SubmitDock';
import {Txt} from '../../sharedComponents/Txt';

export const feedbackWords = defineMessages({
  title: {id: 'feedback.title', defaultMessage: 'Send feedback'},
  label: {id: 'feedback.label', defaultMessage: 'Your message'},
  placeholder: {
    id: 'feedback.placeholder',
    defaultMessage: 'A missing piste, a wrong turn, an idea…',
  },
  asUser: {
    id: 'feedback.asUser',
    defaultMessage:
      'It goes to our team with your account and the app’s version.',
  },
  asGuest: {
    id: 'feedback.asGuest',
    defaultMessage:
      'It goes to our team with the app’s version, and nothing that says who you are.',
  },
  send: {id: 'feedback.send', defaultMessage: 'Send'},
  sent: {id: 'feedback.sent', defaultMessage: 'Thank you. We have it.'},
  waiting: {
    id: 'feedback.waiting',
    defaultMessage: 'Saved. It will be sent when there is a connection.',
  },
});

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
