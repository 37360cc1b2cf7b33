import {useFocusEffect} from '@react-navigation/native';
import {useCallback, type ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';
import {useStore} from 'zustand';
import {PACKAGE_FORMAT_VERSION} from '../../../shared/package/container';
import {MINUTE_MS} from '../../../shared/time/durations';
import {useRuntime} from '../../contexts/RuntimeContext';
import {useResortList} from '../../hooks/server/resorts';
import {useResort} from '../../hooks/useResort';
import {colours, shadows, space} from '../../lib/theme';
import {isOutdated} from '../../runtime/resorts/resorts';
import {PillButton} from '../../sharedComponents/PillButton';

const m = defineMessages({
  update: {id: 'map.update', defaultMessage: 'Update the map'},
  done: {id: 'map.updated', defaultMessage: 'The map is up to date.'},
  failed: {
    id: 'map.updateFailed',
    defaultMessage: 'The map could not be updated. This one still works.',
  },
});

const LOOK_EVERY_MS = 10 * MINUTE_MS;

/** Offers the server's newer package of the open resort, but not in the middle of a trip. */
export function UpdateOffer(): ReactElement | null {
  const {formatMessage} = useIntl();
  const {resorts, guidance, notices} = useRuntime();
  const {id} = useResort().resort;
  const {resorts: list, refresh} = useResortList(LOOK_EVERY_MS);
  useFocusEffect(useCallback(() => void refresh(), [refresh]));
  const offered = list.find(resort => resort.id === id);
  const stored = useStore(resorts.library, ({downloaded}) => downloaded[id]);
  const isBusy = useStore(
    resorts.store,
    ({progress}) => progress[id] !== undefined,
  );
  const isGuiding = useStore(guidance.store, ({isRunning}) => isRunning);
  const isReadable =
    (offered?.package?.formatVersion ?? 0) <= PACKAGE_FORMAT_VERSION;
  if (!offered || !isOutdated(stored, offered) || !isReadable || isGuiding)
    return null;

  return (
    <PillButton
      compact
      variant="outlined"
      icon="download"
      busy={isBusy}
      label={formatMessage(m.update)}
      style={styles.offer}
      onPress={() =>
        void resorts.update(offered).then(isDone => {
          if (isDone) notices.show(formatMessage(m.done));
          else notices.show(formatMessage(m.failed), 'warning');
        })
      }
    />
  );
}

const styles = StyleSheet.create({
  offer: {
    maxWidth: '100%',
    marginVertical: space.xs,
    backgroundColor: colours.ground,
    boxShadow: shadows.floating,
  },
});
