import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import type {Poi} from '../../../shared/resort/model';
import {useRuntime} from '../../contexts/RuntimeContext';
import {useNow} from '../../hooks/useNow';
import {useResort} from '../../hooks/useResort';
import {useTripTo} from '../../hooks/useTrip';
import {common} from '../../wording/commonMessages';
import {formatMetres} from '../../wording/format';
import {placeTitle, poiEnd} from '../../wording/placeWords';
import {whereText} from '../../wording/whereWords';
import {categoryNames} from '../../wording/skiWords';
import {space} from '../../lib/theme';
import {PlaceMark} from '../marks/PlaceMark';
import {PillButton} from '../PillButton';
import {Sheet} from '../Sheet';
import {TripFacts} from '../routes/TripLine';
import {Txt} from '../Txt';
import {OpenState} from './OpenState';

const m = defineMessages({
  call: {id: 'placeSheet.call', defaultMessage: 'Call'},
  callNumber: {id: 'placeSheet.callNumber', defaultMessage: 'Call {number}'},
  website: {id: 'placeSheet.website', defaultMessage: 'Website'},
  showOnMap: {id: 'placeSheet.showOnMap', defaultMessage: 'Show on map'},
  notOpened: {
    id: 'placeSheet.notOpened',
    defaultMessage: 'Nothing was opened for {address}.',
  },
  likely: {
    id: 'placeSheet.likely',
    defaultMessage:
      '{category, select, first_aid {This is no first aid post. Lift staff can call the ski patrol.} other {No toilets are mapped here, but such places usually have them.}}',
  },
  forGuests: {
    id: 'placeSheet.forGuests',
    defaultMessage: 'These toilets may be for customers only.',
  },
});

/** In "+41 (0)27", the zero is for callers inside the country and must not be dialled. */
function dialUrl(phone: string): string {
  const noise = phone.startsWith('+') ? /\(0\)|[^+\d]/g : /\D/g;
  return `tel:${phone.replace(noise, '')}`;
}

interface Props {
  poi: Poi;
  onClose: () => void;
  /** Given where the sheet does not lie over the map already. */
  onShowOnMap?: () => void;
}

export function PlaceSheet({poi, onClose, onShowOnMap}: Props): ReactElement {
  const intl = useIntl();
  const {formatMessage} = intl;
  const navigation = useNavigation();
  const {services, notices} = useRuntime();
  const pkg = useResort();
  const now = useNow();
  const trip = useTripTo(poi);
  const {phone, website} = poi;
  const facts = [
    !poi.likely && formatMessage(categoryNames[poi.category]),
    formatMetres(intl, poi.altitudeM),
    poi.name && whereText(intl, pkg, poi, 'place'),
  ];

  async function open(url: string, address: string): Promise<void> {
    if (await services.links.open(url)) return;
    notices.show(formatMessage(m.notOpened, {address}), 'info');
  }

  return (
    <Sheet
      title={placeTitle(intl, pkg, poi)}
      leading={<PlaceMark poi={poi} size={40} />}
      passThrough={!onShowOnMap}
      onClose={onClose}>
      <View style={styles.facts}>
        <Txt tone="muted">{facts.filter(Boolean).join(' · ')}</Txt>
        {poi.likely && (
          <Txt tone="warning">
            {formatMessage(m.likely, {category: poi.category})}
          </Txt>
        )}
        {poi.isInsideVenue && (
          <Txt tone="muted">{formatMessage(m.forGuests)}</Txt>
        )}
        <OpenState poi={poi} now={now} arriveAt={trip?.route?.arriveAt} />
        <TripFacts trip={trip} />
      </View>
      <PillButton
        icon="directions"
        label={formatMessage(common.route)}
        onPress={() =>
          navigation.navigate('Builder', {to: poiEnd(intl, pkg, poi)})
        }
      />
      <View style={styles.actions}>
        {phone && (
          <PillButton
            compact
            variant="outlined"
            icon="phone"
            label={formatMessage(m.call)}
            accessibleName={formatMessage(m.callNumber, {number: phone})}
            onPress={() => void open(dialUrl(phone), phone)}
            style={styles.action}
          />
        )}
        {website && /^https?:\/\//i.test(website) && (
          <PillButton
            compact
            variant="outlined"
            icon="web"
            label={formatMessage(m.website)}
            onPress={() => void open(website, website)}
            style={styles.action}
          />
        )}
        {onShowOnMap && (
          <PillButton
            compact
            variant="outlined"
            icon="map-outline"
            label={formatMessage(m.showOnMap)}
            onPress={onShowOnMap}
            style={styles.action}
          />
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  facts: {gap: space.xs},
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: space.s},
  action: {flexGrow: 1, maxWidth: '100%'},
});
