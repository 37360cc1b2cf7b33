// The Ski room tab: saved departure points, and one tap home to the default.
import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState, type ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import type {SkierSpot} from '../../../shared/routing/types';
import {MAX_POINTS_PER_RESORT} from '../../../shared/rules/skiRoom';
import {useRuntime} from '../../contexts/RuntimeContext';
import {usePosition} from '../../hooks/usePosition';
import {useResort} from '../../hooks/useResort';
import {useHome, useItineraries, useSkiRoom} from '../../hooks/useSaved';
import {whereText} from '../../wording/whereWords';
import {colours} from '../../lib/theme';
import type {TabProps} from '../../Navigation/params';
import {EmptyState} from '../../sharedComponents/EmptyState';
import {Icon} from '../../sharedComponents/Icon';
import {Page} from '../../sharedComponents/Page';
import {PillButton} from '../../sharedComponents/PillButton';
import {Remark} from '../../sharedComponents/Remark';
import {MapPointPicker} from '../../sharedComponents/ResortMap/MapPointPicker';
import {HomeDeadline} from '../../sharedComponents/routes/HomeDeadline';
import {Row} from '../../sharedComponents/Row';
import {SectionTitle} from '../../sharedComponents/SectionTitle';
import {NewPointSheet} from '../../sharedComponents/saved/NewPointSheet';
import {PointSheet} from '../../sharedComponents/saved/PointSheet';
import {resortName} from '../../wording/resortWords';

const m = defineMessages({
  title: {id: 'skiRoom.title', defaultMessage: 'Ski room'},
  none: {id: 'skiRoom.none', defaultMessage: 'Where does your day end?'},
  noneText: {
    id: 'skiRoom.noneText',
    defaultMessage:
      'Save your hotel, locker or car. One tap then leads back, even offline.',
  },
  goHome: {id: 'skiRoom.goHome', defaultMessage: 'Go home'},
  isDefault: {
    id: 'skiRoom.isDefault',
    defaultMessage: 'Default: Go home leads here',
  },
  waiting: {id: 'skiRoom.waiting', defaultMessage: 'Waiting for a place'},
  waitingText: {
    id: 'skiRoom.waitingText',
    defaultMessage:
      'Only on this phone. Delete one of the {max} points above to make room.',
  },
  addHere: {id: 'skiRoom.addHere', defaultMessage: 'Add my position'},
  noPosition: {
    id: 'skiRoom.noPosition',
    defaultMessage: 'Your position is not known',
  },
  addPoint: {id: 'skiRoom.addPoint', defaultMessage: 'Add a map point'},
  confirm: {id: 'skiRoom.confirm', defaultMessage: 'Save this point'},
  itineraries: {id: 'skiRoom.itineraries', defaultMessage: 'Saved itineraries'},
  count: {
    id: 'skiRoom.count',
    defaultMessage: '{count, plural, =0 {None yet} other {# in this ski area}}',
  },
});

export function SkiRoomScreen({navigation}: TabProps<'SkiRoom'>): ReactElement {
  const intl = useIntl();
  const {formatMessage} = intl;
  const {planning, position} = useRuntime();
  const pkg = useResort();
  const {points, waiting} = useSkiRoom();
  const home = useHome();
  // The time to leave for home rests on the position.
  useFocusEffect(position.hold);
  const count = useItineraries().length;
  const hasFix = usePosition(({fix}) => fix !== null);
  const [isPicking, setIsPicking] = useState(false);
  const [added, setAdded] = useState<SkierSpot | null>(null);
  const [openedId, setOpenedId] = useState<string | null>(null);
  const opened = [...points, ...waiting].find(({id}) => id === openedId);
  useFocusEffect(useCallback(() => void planning.skiRoom.sync(), [planning]));

  if (isPicking) {
    return (
      <MapPointPicker
        title={formatMessage(m.addPoint)}
        confirmLabel={formatMessage(m.confirm)}
        onPick={end => {
          setIsPicking(false);
          setAdded(end);
        }}
        onCancel={() => setIsPicking(false)}
      />
    );
  }

  return (
    <>
      <Page
        title={formatMessage(m.title)}
        layout="rows"
        dock={
          home && (
            <>
              <HomeDeadline />
              <PillButton
                icon="home"
                label={formatMessage(m.goHome)}
                onPress={() => navigation.navigate('Builder', {to: home})}
              />
            </>
          )
        }>
        {points.length === 0 ? (
          <EmptyState
            icon="home-outline"
            title={formatMessage(m.none)}
            text={formatMessage(m.noneText)}
          />
        ) : (
          <SectionTitle>{resortName(intl, pkg.resort)}</SectionTitle>
        )}
        {points.map(point => (
          <Row
            key={point.id}
            leading={
              <Icon
                name={point.isDefault ? 'home' : 'map-marker'}
                colour={colours.brand}
              />
            }
            title={point.name}
            detail={whereText(intl, pkg, point, 'place') ?? undefined}
            onPress={() => setOpenedId(point.id)}>
            {point.isDefault && (
              <Remark tone="success" text={formatMessage(m.isDefault)} />
            )}
          </Row>
        ))}
        {waiting.length > 0 && (
          <SectionTitle>{formatMessage(m.waiting)}</SectionTitle>
        )}
        {waiting.map(point => (
          <Row
            key={point.id}
            icon="cloud-off-outline"
            title={point.name}
            detail={formatMessage(m.waitingText, {max: MAX_POINTS_PER_RESORT})}
            onPress={() => setOpenedId(point.id)}
          />
        ))}
        <Row
          icon="crosshairs-gps"
          title={formatMessage(m.addHere)}
          detail={hasFix ? undefined : formatMessage(m.noPosition)}
          onPress={
            hasFix ? () => setAdded(position.store.getState().fix) : undefined
          }
        />
        <Row
          icon="map-marker-plus-outline"
          title={formatMessage(m.addPoint)}
          onPress={() => setIsPicking(true)}
        />
        <Row
          icon="bookmark-outline"
          title={formatMessage(m.itineraries)}
          detail={formatMessage(m.count, {count})}
          onPress={() => navigation.navigate('SavedItineraries')}
        />
      </Page>
      {added && <NewPointSheet spot={added} onClose={() => setAdded(null)} />}
      {opened && (
        <PointSheet point={opened} onClose={() => setOpenedId(null)} />
      )}
    </>
  );
}
