import {useMutation} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import type {FriendRequest} from '../../../shared/contracts/friends';
import {useRuntime} from '../../contexts/RuntimeContext';
import {useRequests} from '../../hooks/useFriends';
import {failureText, refusalText} from '../../wording/failureText';
import {space} from '../../lib/theme';
import {failureCode} from '../../services/api/ApiFailure';
import {Banner} from '../../sharedComponents/Banner';
import {PillButton} from '../../sharedComponents/PillButton';
import {Row} from '../../sharedComponents/Row';
import {SectionTitle} from '../../sharedComponents/SectionTitle';
import {blockWords} from '../../sharedComponents/friends/BlockSheet';

const m = defineMessages({
  incoming: {id: 'requests.incoming', defaultMessage: 'Requests'},
  asks: {
    id: 'requests.asks',
    defaultMessage: 'If you accept, you will see each other on the map.',
  },
  accept: {id: 'requests.accept', defaultMessage: 'Accept'},
  acceptName: {id: 'requests.acceptName', defaultMessage: 'Accept {name}'},
  decline: {id: 'requests.decline', defaultMessage: 'Decline'},
  declineName: {id: 'requests.declineName', defaultMessage: 'Decline {name}'},
  gone: {
    id: 'requests.gone',
    defaultMessage: 'That request was withdrawn, or already answered.',
  },
  outgoing: {id: 'requests.outgoing', defaultMessage: 'Waiting for an answer'},
  expires: {id: 'requests.expires', defaultMessage: 'Expires on {date}'},
  withdraw: {id: 'requests.withdraw', defaultMessage: 'Withdraw'},
  withdrawName: {
    id: 'requests.withdrawName',
    defaultMessage: 'Withdraw the request to {name}',
  },
});

type Reply = 'accept' | 'decline';

interface Props {
  onBlock: (userId: string) => void;
}

export function IncomingRequests({onBlock}: Props): ReactElement {
  const intl = useIntl();
  const {formatMessage} = intl;
  const {social, notices} = useRuntime();
  const requests = useRequests('incoming');
  const {mutate, variables, isPending, error} = useMutation({
    mutationFn: ({reply, id}: {reply: Reply; id: string}) =>
      social.friends[reply](id),
    onError(failure) {
      // Such a request leaves the list, and takes the words in its row with it.
      const code = failureCode(failure);
      if (code === 'request_expired')
        notices.show(refusalText(intl, code), 'warning');
      if (code === 'not_found') notices.show(formatMessage(m.gone), 'warning');
    },
    gcTime: 0,
  });

  const button = (reply: Reply, request: FriendRequest): ReactElement => (
    <PillButton
      compact
      variant={reply === 'accept' ? 'filled' : 'outlined'}
      label={formatMessage(m[reply])}
      accessibleName={formatMessage(m[`${reply}Name`], {
        name: request.displayName,
      })}
      busy={
        isPending && variables.reply === reply && variables.id === request.id
      }
      onPress={() => mutate({reply, id: request.id})}
    />
  );

  return (
    <>
      {requests.length > 0 && (
        <SectionTitle>{formatMessage(m.incoming)}</SectionTitle>
      )}
      {requests.map(request => (
        <Row
          key={request.id}
          title={request.displayName}
          detail={formatMessage(m.asks)}>
          <View style={styles.buttons}>
            {button('accept', request)}
            {button('decline', request)}
            <PillButton
              compact
              variant="text"
              label={formatMessage(blockWords.block)}
              accessibleName={formatMessage(blockWords.blockName, {
                name: request.displayName,
              })}
              onPress={() => onBlock(request.userId)}
            />
          </View>
          {error && variables.id === request.id && (
            <Banner tone="danger" text={failureText(intl, error)} />
          )}
        </Row>
      ))}
    </>
  );
}

export function OutgoingRequests(): ReactElement {
  const {formatMessage, formatDate} = useIntl();
  const {friends} = useRuntime().social;
  const requests = useRequests('outgoing');
  return (
    <>
      {requests.length > 0 && (
        <SectionTitle>{formatMessage(m.outgoing)}</SectionTitle>
      )}
      {requests.map(({id, userId, displayName: name, expiresAt}) => (
        <Row
          key={id}
          title={name}
          detail={formatMessage(m.expires, {
            date: formatDate(expiresAt, {day: 'numeric', month: 'long'}),
          })}
          trailing={
            <PillButton
              compact
              variant="outlined"
              label={formatMessage(m.withdraw)}
              accessibleName={formatMessage(m.withdrawName, {name})}
              onPress={() => friends.remove(userId)}
            />
          }
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.s,
    marginVertical: space.xs,
  },
});
