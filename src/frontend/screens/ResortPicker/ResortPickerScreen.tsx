// The ski areas by country, the nearest first. Choosing one downloads and opens
// it.
import {
  StackActions,
  useFocusEffect,
  useNavigation,
} from '@react-navigation/native';
import {useCallback, useMemo, useState, type ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {ActivityIndicator, SectionList, StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import type {Resort} from '../../../shared/contracts/resorts';
import {useRuntime} from '../../contexts/RuntimeContext';
import {useResortList} from '../../hooks/server/resorts';
import {usePosition} from '../../hooks/usePosition';
import {common} from '../../wording/commonMessages';
import {resortName} from '../../wording/resortWords';
import {colours, space} from '../../lib/theme';
import {Banner} from '../../sharedComponents/Banner';
import {ConfirmSheet} from '../../sharedComponents/ConfirmSheet';
import {EmptyState} from '../../sharedComponents/EmptyState';
import {Page} from '../../sharedComponents/Page';
import {PillButton} from '../../sharedComponents/PillButton';
import {SearchField} from '../../sharedComponents/SearchField';
import {SectionTitle} from '../../sharedComponents/SectionTitle';
import {arrangeResorts} from './arrangeResorts';
import {ResortRow} from './ResortRow';

const m = defineMessages({
  title: {id: 'resortPicker.title', defaultMessage: 'Choose a ski area'},
  search: {
    id: 'resortPicker.search',
    defaultMessage: 'Search areas and villages',
  },
  offline: {
    id: 'resortPicker.offline',
    defaultMessage:
      'Offline. Downloaded areas still open; the others need a connection.',
  },
  loading: {id: 'resortPicker.loading', defaultMessage: 'Looking for maps'},
  damaged: {
    id: 'resortPicker.damaged',
    defaultMessage: 'The map of {name} needs to be downloaded again.',
  },
  noMatch: {id: 'resortPicker.noMatch', defaultMessage: 'No ski area matches'},
  noMatchText: {
    id: 'resortPicker.noMatchText',
    defaultMessage: 'Try a village or a country.',
  },
  removeTitle: {
    id: 'resortPicker.removeTitle',
    defaultMessage: 'Remove {name}?',
  },
  removeText: {
    id: 'resortPicker.removeText',
    defaultMessage:
      'You will need a connection to get this map again. Your ski room and itineraries stay.',
  },
  remove: {id: 'resortPicker.remove', defaultMessage: 'Remove'},
});

export function ResortPickerScreen(): ReactElement {
  const intl = useIntl();
  const {formatMessage} = intl;
  const navigation = useNavigation();
  const {resorts: packages} = useRuntime();
  const {resorts, state, refresh} = useResortList();
  const from = usePosition(({realFix}) => realFix);
  const problems = useStore(packages.store, ({problems}) => problems);
  const [query, setQuery] = useState('');
  const [toRemove, setToRemove] = useState<Resort | null>(null);
  const sections = useMemo(
    () => arrangeResorts(intl, resorts, query, from),
    [intl, resorts, query, from],
  );
  // A map that failed at launch brought the skier here, and its row may be out of sight.
  const [problemsOnArrival] = useState(problems);
  const damaged = resorts.find(
    ({id}) => problems[id] === 'damaged' && problemsOnArrival[id] === 'damaged',
  );
  useFocusEffect(useCallback(() => packages.keepCurrent, [packages]));

  /** After a failure the server may have a newer package than the one that was tried. */
  const relistFor = ({id}: Resort) => (problems[id] ? refresh : undefined);

  async function open(resort: Resort): Promise<void> {
    const isOpen = await packages.open(resort, relistFor(resort));
    if (isOpen && navigation.isFocused()) {
      navigation.dispatch(StackActions.popTo('Home', {screen: 'Map'}));
    }
  }

  return (
    <>
      <Page title={formatMessage(m.title)} layout="fixed">
        <View style={styles.top}>
          <SearchField
            label={formatMessage(m.search)}
            value={query}
            onChange={setQuery}
          />
        </View>
        <SectionList
          tabIndex={0}
          sections={sections}
          initialNumToRender={50}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          renderSectionHeader={({section}) => (
            <SectionTitle>{section.title}</SectionTitle>
          )}
          renderItem={({item}) => (
            <ResortRow
              query={query}
              resort={item}
              from={from}
              isListKnown={state === 'known'}
              onOpen={() => void open(item)}
              onUpdate={() => void packages.update(item, relistFor(item))}
              onRemove={() => setToRemove(item)}
            />
          )}
          ListHeaderComponent={
            <>
              {damaged && (
                <Banner
                  tone="warning"
                  text={formatMessage(m.damaged, {
                    name: resortName(intl, damaged),
                  })}
                  style={styles.banner}
                />
              )}
              {state === 'loading' && (
                <ActivityIndicator
                  aria-label={formatMessage(m.loading)}
                  color={colours.action}
                  style={styles.banner}
                />
              )}
              {state === 'offline' && (
                <Banner
                  tone="warning"
                  icon="cloud-off-outline"
                  text={formatMessage(m.offline)}
                  style={styles.banner}>
                  <PillButton
                    compact
                    variant="outlined"
                    label={formatMessage(common.retry)}
                    onPress={() => void refresh()}
                  />
                </Banner>
              )}
            </>
          }
          ListEmptyComponent={
            <EmptyState
              icon="magnify"
              title={formatMessage(m.noMatch)}
              text={formatMessage(m.noMatchText)}
            />
          }
        />
      </Page>
      {toRemove && (
        <ConfirmSheet
          title={formatMessage(m.removeTitle, {
            name: resortName(intl, toRemove),
          })}
          text={formatMessage(m.removeText)}
          confirmLabel={formatMessage(m.remove)}
          onConfirm={() => {
            void packages.remove(toRemove.id);
            setToRemove(null);
          }}
          onClose={() => setToRemove(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  top: {paddingHorizontal: space.gutter, paddingVertical: space.m},
  banner: {marginHorizontal: space.gutter, marginBottom: space.m},
});
