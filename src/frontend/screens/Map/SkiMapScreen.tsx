// The Map tab: the resort with the skier on it. sheets/ says what was tapped,
// and pins/ adds friends, reports, alerts and the ski room.
import {useIsFocused} from '@react-navigation/native';
import {useEffect, useMemo, useState, type ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStore} from 'zustand';
import type {LatLng} from '../../../shared/geo/types';
import {useRuntime} from '../../contexts/RuntimeContext';
import {useTextGrowth} from '../../hooks/useIsLargeText';
import {useResort} from '../../hooks/useResort';
import {useStableCallback} from '../../hooks/useStableCallback';
import {useTiedPlaces} from '../../hooks/useTiedPlaces';
import type {RouteEnd} from '../../lib/routeEnd';
import {size, space} from '../../lib/theme';
import type {TabProps} from '../../Navigation/params';
import {BehindSheets} from '../../sharedComponents/BehindSheets';
import {SteeredMap} from '../../sharedComponents/ResortMap/ResortMap';
import type {MapPin} from '../../sharedComponents/ResortMap/types';
import {SheetCover} from '../../sharedComponents/Sheet';
import {featureEnd} from '../../wording/featureWords';
import {MapActions} from './MapActions';
import {MapHeader} from './MapHeader';
import {MapTools} from './MapTools';
import {extentOf, featureOf, OpenSheet, topicOf, type Topic} from './OpenSheet';
import {ResortBar} from './ResortBar';
import {useHomeCamera} from './useHomeCamera';
import {useHuddledPins} from './pins/useHuddledPins';
import {useMapPins} from './pins/useMapPins';

const m = defineMessages({
  chosenPoint: {id: 'map.chosenPoint', defaultMessage: 'Chosen point'},
});

/** A map lower than this has no room for a card of advice, whose text grows by up to half. The position's pill opens the same advice. */
const ROOM_FOR_ADVICE = 660;

/** The skier steers this map, so a new route must not move it. */
const OWN_FRAMING: LatLng[] = [];

export function SkiMapScreen(props: TabProps<'Map'>): ReactElement {
  const {resort} = useResort();
  return <HomeMap key={resort.id} {...props} />;
}

function HomeMap({navigation, route}: TabProps<'Map'>): ReactElement {
  const intl = useIntl();
  const {formatMessage} = intl;
  const pkg = useResort();
  const insets = useSafeAreaInsets();
  const textGrowth = useTextGrowth();
  const isFocused = useIsFocused();
  const onlyCategory = useStore(
    useRuntime().map.focus,
    state => state.category,
  );
  const guidedRoute = useStore(
    useRuntime().guidance.store,
    ({isRunning, trip}) =>
      isRunning ? trip?.progress?.course.route : undefined,
  );
  const {rig, follow, setFollow, isSkierHere, remember} = useHomeCamera();
  const [topic, setTopic] = useState<Topic | null>(null);
  const [sheetHeight, setSheetHeight] = useState(0);
  const [height, setHeight] = useState(Infinity);
  const [cardsHeight, setCardsHeight] = useState(0);

  useTiedPlaces();

  const featurePins = useMapPins();
  const huddledPins = useHuddledPins(featurePins, rig);
  const spot = topic && 'spot' in topic ? topic.spot : null;
  const pins = useMemo((): MapPin[] => {
    if (!spot) return huddledPins;
    const {lat, lng} = spot;
    return [
      ...huddledPins,
      {
        id: 'chosen',
        lat,
        lng,
        look: 'point',
        name: formatMessage(m.chosenPoint),
      },
    ];
  }, [huddledPins, spot, formatMessage]);

  function open(next: Topic, {lat, lng}: LatLng): void {
    setFollow(null);
    setTopic(next);
    rig.moveTo({lat, lng});
  }

  const show = useStableCallback((end: RouteEnd) => {
    const next = topicOf(pkg, featurePins, end);
    setFollow(null);
    setTopic(next);
    rig.frame(extentOf(pkg, featureOf(next), end));
    navigation.setParams({show: undefined});
  });
  const wanted = route.params?.show;
  useEffect(() => {
    if (wanted && isFocused) show(wanted);
  }, [wanted, isFocused, show]);

  const frame = useStableCallback((points: LatLng[]) => {
    setFollow(null);
    setTopic(null);
    rig.frameClear(points);
    navigation.setParams({frame: undefined});
  });
  const toFrame = route.params?.frame;
  useEffect(() => {
    if (toFrame && isFocused) frame(toFrame);
  }, [toFrame, isFocused, frame]);

  function locate(): void {
    if (!isSkierHere) setTopic({kind: 'gps'});
    else setFollow(follow === 'position' ? 'heading' : 'position');
  }

  function followPretence(): void {
    setTopic(null);
    setFollow('position');
  }

  // The layers lie over a dimmed map, which may stay as it is.
  const isBesideSheet =
    topic !== null && topic.kind !== 'layers' && sheetHeight > 0;
  const hasRoomForAdvice =
    height - insets.top >= ROOM_FOR_ADVICE * Math.min(textGrowth, 1.5);
  const top = insets.top + size.header + (isBesideSheet ? 0 : cardsHeight);
  return (
    <View
      style={styles.screen}
      onLayout={({nativeEvent: {layout}}) =>
        layout.height > 0 && setHeight(layout.height)
      }>
      <BehindSheets>
        <SteeredMap
          rig={rig}
          pins={pins}
          route={guidedRoute}
          frame={OWN_FRAMING}
          selection={featureOf(topic)}
          onlyCategory={onlyCategory}
          follow={follow}
          padding={{top, bottom: isBesideSheet ? sheetHeight : 0}}
          onFollowEnd={() => setFollow(null)}
          onCameraRest={remember}
          onTap={(at, feature) =>
            feature ? open(feature, at) : setTopic(null)
          }
          onLongPress={at =>
            open({kind: 'spot', spot: {kind: 'point', ...at}}, at)
          }
          onLandmarkPress={landmark =>
            open(
              {
                kind: 'spot',
                spot: featureEnd(intl, pkg, {kind: 'landmark', landmark}),
              },
              landmark,
            )
          }
          onPinPress={pin => {
            if (pin.memberIds) open({kind: 'huddle', ids: pin.memberIds}, pin);
            else if (pin.renderSheet) open({kind: 'pin', id: pin.id}, pin);
          }}
        />
        <View style={[styles.top, {top: insets.top}]}>
          <ResortBar />
          <View style={[styles.passive, isBesideSheet && styles.hidden]}>
            <MapHeader
              hasRoomForAdvice={hasRoomForAdvice}
              tools={
                <MapTools
                  rig={rig}
                  onLayers={() => setTopic({kind: 'layers'})}
                  onTurn={() => follow === 'heading' && setFollow('position')}
                />
              }
              onDetails={() => setTopic({kind: 'gps'})}
              onPretend={followPretence}
              onCover={setCardsHeight}
            />
          </View>
        </View>
        {!isBesideSheet && <MapActions follow={follow} onLocate={locate} />}
      </BehindSheets>
      <SheetCover value={setSheetHeight}>
        {topic && (
          <OpenSheet
            topic={topic}
            pins={featurePins}
            onChange={setTopic}
            onPretend={followPretence}
            onWholeArea={() => {
              setTopic(null);
              setFollow(null);
              rig.frameArea();
            }}
          />
        )}
      </SheetCover>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, overflow: 'hidden'},
  top: {
    position: 'absolute',
    left: space.m,
    right: space.m,
    pointerEvents: 'box-none',
  },
  passive: {pointerEvents: 'box-none'},
  hidden: {display: 'none'},
});
