// The people whom the user has blocked, and the way to unblock them.
import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';
import {useRuntime} from '../../contexts/RuntimeContext';
import {useBlockedPeople} from '../../hooks/server/blocks';
import {useOutbox} from '../../hooks/useAccount';
import {space} from '../../lib/theme';
import {EmptyState} from '../../sharedComponents/EmptyState';
import {NotLoaded} from '../../sharedComponents/account/NotLoaded';
import {Page} from '../../sharedComponents/Page';
import {PillButton} from '../../sharedComponents/PillButton';
import {RefusedWrites} from '../../sharedComponents/account/RefusedWrites';
import {Row} from '../../sharedComponents/Row';
import {blockWords} from '../../sharedComponents/friends/BlockSheet';

const m = defineMessages({
  none: {id: 'blocked.none', defaultMessage: 'Nobody is blocked'},
  how: {
    id: 'blocked.how',
    defaultMessage:
      'To block someone, choose Flag on their report, or Block on their friend request.',
  },
  unblock: {id: 'blocked.unblock', defaultMessage: 'Unblock'},
  unblockName: {id: 'blocked.unblockName', defaultMessage: 'Unblock {name}'},
  refused: {
    id: 'blocked.refused',
    defaultMessage: 'Someone could not be unblocked. {reason}',
  },
});

export function BlockedPeopleScreen(): ReactElement {
  const {formatMessage} = useIntl();
  const {social} = useRuntime();
  const {data, isError, isFetching, refetch} = useBlockedPeople();
  const lifting = useOutbox('unblock')
    .filter(({refusal}) => refusal === null)
    .map(({input}) => input.params.userId);
  const people = data?.filter(({userId}) => !lifting.includes(userId));

  return (
    <Page title={formatMessage(blockWords.people)} layout="rows">
      <RefusedWrites
        name="unblock"
        describe={(_, reason) => formatMessage(m.refused, {reason})}
        style={styles.banner}
      />
      {!people && (
        <NotLoaded
          hasFailed={isError && !isFetching}
          onRetry={() => void refetch()}
        />
      )}
      {people?.length === 0 && (
        <EmptyState
          icon="account-cancel-outline"
          title={formatMessage(m.none)}
          text={formatMessage(m.how)}
        />
      )}
      {people?.map(({userId, displayName: name}) => (
        <Row
          key={userId}
          title={name}
          trailing={
            <PillButton
              compact
              variant="outlined"
              label={formatMessage(m.unblock)}
              accessibleName={formatMessage(m.unblockName, {name})}
              onPress={() => social.unblock(userId)}
            />
          }
        />
      ))}
    </Page>
  );
}

const styles = StyleSheet.create({banner: {margin: space.m}});
