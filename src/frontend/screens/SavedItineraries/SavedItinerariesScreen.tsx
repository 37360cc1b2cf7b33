// The routes that the skier saved in the open resort. Each opens in the
// builder.
import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useMemo, useState, type ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {FlatList} from 'react-native';
import type {Itinerary} from '../../../shared/contracts/saved';
import {useRuntime} from '../../contexts/RuntimeContext';
import {useConditions} from '../../hooks/usePlanning';
import {useResort} from '../../hooks/useResort';
import {useItineraries} from '../../hooks/useSaved';
import {endTitle} from '../../wording/placeWords';
import type {StackProps} from '../../Navigation/params';
import {EmptyState} from '../../sharedComponents/EmptyState';
import {GlyphButton} from '../../sharedComponents/GlyphButton';
import {Page} from '../../sharedComponents/Page';
import {PillButton} from '../../sharedComponents/PillButton';
import {Row} from '../../sharedComponents/Row';
import {SavedItemSheet} from '../../sharedComponents/saved/SavedItemSheet';
import {
  OutOfReach,
  TripFigures,
} from '../../sharedComponents/routes/TripFigures';
import {useSavedDraft} from '../../hooks/useSavedDraft';
import {useRouteBetween} from '../../hooks/useTrip';
import {optionsOf} from '../../runtime/planning/draft';
import {OnlyOnPhone} from '../../sharedComponents/saved/OnlyOnPhone';

const m = defineMessages({
  title: {id: 'itineraries.title', defaultMessage: 'Saved itineraries'},
  none: {id: 'itineraries.none', defaultMessage: 'Nothing saved here yet'},
  noneText: {
    id: 'itineraries.noneText',
    defaultMessage:
      'Plan a route and tap Save. It stays on this phone, and works offline.',
  },
  plan: {id: 'itineraries.plan', defaultMessage: 'Plan a route'},
  unnamed: {id: 'itineraries.unnamed', defaultMessage: 'Itinerary'},
  edit: {id: 'itineraries.edit', defaultMessage: 'Rename or delete {name}'},
});

export function SavedItinerariesScreen({
  navigation,
}: StackProps<'SavedItineraries'>): ReactElement {
  const {formatMessage} = useIntl();
  const {itineraries} = useRuntime().planning;
  const saved = useItineraries();
  const [editedId, setEditedId] = useState<string | null>(null);
  const edited = saved.find(({id}) => id === editedId);
  useFocusEffect(useCallback(() => void itineraries.sync(), [itineraries]));
  const nameOf = ({savedName}: Itinerary): string =>
    savedName ?? formatMessage(m.unnamed);

  return (
    <>
      <Page
        title={formatMessage(m.title)}
        layout="fixed"
        dock={
          <PillButton
            variant={saved.length > 0 ? 'outlined' : 'filled'}
            icon="directions"
            label={formatMessage(m.plan)}
            onPress={() => navigation.navigate('Builder')}
          />
        }>
        <FlatList
          tabIndex={0}
          data={[...saved].reverse()}
          initialNumToRender={6}
          windowSize={3}
          renderItem={({item}) => (
            <ItineraryRow
              itinerary={item}
              name={nameOf(item)}
              onOpen={() =>
                navigation.navigate('Builder', {itineraryId: item.id})
              }
              onEdit={() => setEditedId(item.id)}
            />
          )}
          ListEmptyComponent={
            <EmptyState
              icon="bookmark-outline"
              title={formatMessage(m.none)}
              text={formatMessage(m.noneText)}
            />
          }
        />
      </Page>
      {edited && (
        <SavedItemSheet
          name={nameOf(edited)}
          kind="itineraryName"
          onRename={name => itineraries.rename(edited.id, name)}
          onDelete={() => itineraries.remove(edited.id)}
          onClose={() => setEditedId(null)}
        />
      )}
    </>
  );
}

interface RowProps {
  itinerary: Itinerary;
  name: string;
  onOpen: () => void;
  onEdit: () => void;
}

/** Shows today's figures, not the saved ones: the map or a status may have changed since. */
function ItineraryRow({
  itinerary,
  name,
  onOpen,
  onEdit,
}: RowProps): ReactElement {
  const intl = useIntl();
  const pkg = useResort();
  const {id} = itinerary;
  const savedDraft = useSavedDraft();
  const draft = useMemo(() => savedDraft(itinerary), [savedDraft, itinerary]);
  const {from, to, stops} = draft;
  const trip = useRouteBetween(
    from,
    to,
    useConditions(optionsOf(draft)),
    stops,
  )!;
  return (
    <Row
      title={name}
      detail={[from, ...stops, to]
        .map(end => endTitle(intl, pkg, end))
        .join(' → ')}
      trailing={
        <GlyphButton
          icon="dots-vertical"
          label={intl.formatMessage(m.edit, {name})}
          onPress={onEdit}
        />
      }
      onPress={onOpen}>
      {trip.route ? (
        <TripFigures trip={trip.route} />
      ) : (
        <OutOfReach refusal={trip.refusal} />
      )}
      <OnlyOnPhone write="saveItinerary" id={id} />
    </Row>
  );
}
