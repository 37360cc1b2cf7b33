import {valibotResolver} from '@hookform/resolvers/valibot';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {defineMessages, useIntl} from 'react-intl';
import {Invitation} from '../../../shared/contracts/friends';
import {INVITE_CODE_LENGTH} from '../../../shared/contracts/inputs';
import {useRuntime} from '../../contexts/RuntimeContext';
import {useUser} from '../../hooks/useAccount';
import {useSubmission} from '../../hooks/useSubmission';
import type {StackProps} from '../../Navigation/params';
import {FormField} from '../../sharedComponents/forms/FormField';
import {LeaveGuard} from '../../sharedComponents/forms/LeaveGuard';
import {Page} from '../../sharedComponents/Page';
import {SubmitDock} from '../../sharedComponents/forms/SubmitDock';
import {friendWords} from '../../wording/friendWords';
import {InviteCard} from './InviteCard';

const m = defineMessages({
  label: {id: 'addFriend.label', defaultMessage: 'Your friend’s invite code'},
  hint: {
    id: 'addFriend.hint',
    defaultMessage: 'They find it in their app, under Friends.',
  },
  rule: {
    id: 'addFriend.rule',
    defaultMessage: 'An invite code has {length} letters and digits.',
  },
  send: {id: 'addFriend.send', defaultMessage: 'Send request'},
  pending: {id: 'addFriend.pending', defaultMessage: 'Request sent.'},
  accepted: {
    id: 'addFriend.accepted',
    defaultMessage: 'They had asked you too, so you are now friends.',
  },
});

export function AddFriendScreen({
  navigation,
}: StackProps<'AddFriend'>): ReactElement {
  const {formatMessage} = useIntl();
  const {social, notices} = useRuntime();
  const user = useUser();
  const form = useForm({
    resolver: valibotResolver(Invitation),
    defaultValues: {inviteCode: ''},
  });
  const submission = useSubmission(form, {
    async send({inviteCode}) {
      notices.show(formatMessage(m[await social.friends.invite(inviteCode)]));
    },
    onSent: navigation.goBack,
    fieldOf: {
      unknown_invite_code: 'inviteCode',
      own_invite_code: 'inviteCode',
      already_friends: 'inviteCode',
      person_blocked: 'inviteCode',
    },
  });

  return (
    <>
      <Page
        title={formatMessage(friendWords.add)}
        dock={
          <SubmitDock label={formatMessage(m.send)} submission={submission} />
        }>
        <FormField
          control={form.control}
          name="inviteCode"
          label={formatMessage(m.label)}
          hint={formatMessage(m.hint)}
          rule={formatMessage(m.rule, {length: INVITE_CODE_LENGTH})}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="send"
          onSubmitEditing={submission.submit}
        />
        {user && <InviteCard code={user.inviteCode} />}
      </Page>
      <LeaveGuard when={submission.isUnsaved} />
    </>
  );
}
