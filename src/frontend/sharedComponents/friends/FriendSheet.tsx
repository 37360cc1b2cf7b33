import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import type {Friend} from '../../../shared/contracts/friends';
import {friendPresence} from '../../../shared/rules/friends';
import {useRuntime} from '../../contexts/RuntimeContext';
import {useFriendEnd} from '../../hooks/useFriends';
import {useResort} from '../../hooks/useResort';
import {useServerNow} from '../../hooks/useServerNow';
import {whereText} from '../../wording/whereWords';
import {ConfirmSheet} from '../ConfirmSheet';
import {PillButton} from '../PillButton';
import {Remark} from '../Remark';
import {Sheet} from '../Sheet';
import {TripLine} from '../routes/TripLine';
import {Txt} from '../Txt';
import {Avatar} from './Avatar';
import {BlockSheet, blockWords} from './BlockSheet';
import {friendWords, presenceText} from '../../wording/friendWords';

const m = defineMessages({
  show: {id: 'friendSheet.show', defaultMessage: 'Show on the map'},
  remove: {id: 'friendSheet.remove', defaultMessage: 'Remove friend'},
  removeTitle: {
    id: 'friendSheet.removeTitle',
    defaultMessage: 'Remove {name}?',
  },
  removeText: {
    id: 'friendSheet.removeText',
    defaultMessage:
      'You will no longer see each other’s positions or get each other’s SOS alerts.',
  },
});

interface Props {
  friend: Friend;
  isOnMap?: boolean;
  onClose: () => void;
}

export function FriendSheet({friend, isOnMap, onClose}: Props): ReactElement {
  const intl = useIntl();
  const {formatMessage} = intl;
  const navigation = useNavigation();
  const {friends} = useRuntime().social;
  const pkg = useResort();
  const [task, setTask] = useState<'remove' | 'block' | null>(null);
  const presence = friendPresence(friend, useServerNow());
  const end = useFriendEnd(friend);
  const place = end && whereText(intl, pkg, end, 'skier');

  if (task === 'block') return <BlockSheet person={friend} onClose={onClose} />;
  if (task === 'remove')
    return (
      <ConfirmSheet
        title={formatMessage(m.removeTitle, {name: friend.displayName})}
        text={formatMessage(m.removeText)}
        confirmLabel={formatMessage(m.remove)}
        onConfirm={() => {
          onClose();
          friends.remove(friend.userId);
        }}
        onClose={onClose}
      />
    );

  return (
    <Sheet
      title={friend.displayName}
      leading={<Avatar presence={presence} />}
      passThrough={isOnMap}
      onClose={onClose}>
      <Txt>{presenceText(intl, presence)}</Txt>
      {place ? <Remark icon="map-marker" text={place} /> : null}
      {end && <TripLine to={end} />}
      {end && (
        <PillButton
          icon="directions"
          label={formatMessage(friendWords.join)}
          onPress={() => {
            onClose();
            navigation.navigate('Builder', {to: end});
          }}
        />
      )}
      {end && !isOnMap && (
        <PillButton
          variant="outlined"
          icon="map-outline"
          label={formatMessage(m.show)}
          onPress={() => {
            onClose();
            navigation.navigate('Home', {screen: 'Map', params: {show: end}});
          }}
        />
      )}
      {!isOnMap && (
        <View style={styles.partings}>
          <PillButton
            compact
            variant="text"
            label={formatMessage(m.remove)}
            onPress={() => setTask('remove')}
          />
          <PillButton
            compact
            variant="text"
            label={formatMessage(blockWords.block)}
            accessibleName={formatMessage(blockWords.blockName, {
              name: friend.displayName,
            })}
            onPress={() => setTask('block')}
          />
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  partings: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
  },
});
