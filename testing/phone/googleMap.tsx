import {fireEvent, screen} from '@testing-library/react-native';
import {Component, createElement} from 'react';
import {Platform} from 'react-native';
import {installedSource} from './installedSource';
import {settle} from './process';

/** The id of a line or marker, for each time that one has rendered. */
export const renders: string[] = [];

/** The maps that are mounted, the one in front last. */
const maps: MapView[] = [];

const isIos = Platform.OS === 'ios';
const IOS_MAP = installedSource(
  'react-native-maps/ios/AirGoogleMaps/AIRGoogleMap.mm',
);
const ANDROID_MAP = installedSource(
  'react-native-maps/android/src/main/java/com/rnmaps/maps/MapView.java',
);
const iosMethod = name =>
  IOS_MAP.split(new RegExp(`^- \\(\\w+\\)${name}`, 'm'))[1].split(/^}/m)[0];

const WAITS_FOR_TILES =
  isIos && !iosMethod('layoutSubviews').includes('didPrepareMap');
const ALWAYS_RECENTRES =
  isIos && iosMethod('didTapMarker').includes('return NO');
const OPENS_BUBBLES = isIos
  ? iosMethod('didTapMarker').includes('setSelectedMarker')
  : ANDROID_MAP.includes('marker.showInfoWindow()');

const DROPS_POLYGON_ORDER =
  !isIos &&
  !installedSource(
    'react-native-maps/android/src/main/java/com/rnmaps/fabric/PolygonManager.java',
  ).includes('setZIndex');

/** The titles that Google has shown in a bubble over their markers. */
export const bubbles: string[] = [];

const overlay = type => props => {
  renders.push(props.identifier ?? props.testID ?? 'trim');
  return createElement(type, props);
};

const NativeMarker = overlay('Marker');
const NativePolygon = overlay('Polygon');

function Marker(props) {
  const {title, coordinate, onPress} = props;
  return createElement(NativeMarker, {
    ...props,
    // Tests read a marker's picture as `image`, wherever the platform takes it from. iOS draws only a child.
    image: isIos ? props.children?.props.source : props.image,
    // Only the title reaches a screen reader.
    accessible: title !== undefined,
    accessibilityRole: 'button',
    accessibilityLabel: title,
    onPress(event) {
      const map = maps.at(-1);
      if (ALWAYS_RECENTRES || map.props.moveOnMarkerPress !== false)
        map.setCamera({center: coordinate});
      if (OPENS_BUBBLES && title) bubbles.push(title);
      onPress?.(event);
    },
  });
}

/** As in the library, children mount only once the map is ready, and each move ends in an event. */
class MapView extends Component {
  state = {isReady: false};
  camera = this.props.initialCamera;

  componentDidMount() {
    maps.push(this);
    // As on a mountain with no signal, no tile ever comes.
    if (WAITS_FOR_TILES) return;
    this.setState({isReady: true}, () => {
      this.props.onMapReady();
      this.props.onRegionChangeComplete({}, {isGesture: false});
    });
  }

  componentWillUnmount() {
    maps.splice(maps.indexOf(this), 1);
  }

  getCamera = async () => this.camera;

  setCamera = (camera, {isGesture = false} = {}) => {
    this.props.onRegionChangeStart({}, {isGesture});
    this.camera = {...this.camera, ...camera};
    this.props.onRegionChangeComplete({}, {isGesture});
  };

  animateCamera = this.setCamera;

  render() {
    const {children, ...props} = this.props;
    return createElement(
      'MapView',
      // Google styles only its normal map.
      props.mapType === 'standard'
        ? props
        : {...props, customMapStyle: undefined},
      this.state.isReady ? children : null,
    );
  }
}

export const mapsLibrary = {
  __esModule: true,
  default: MapView,
  PROVIDER_GOOGLE: 'google',
  Marker,
  Polyline: overlay('Polyline'),
  Polygon: props =>
    createElement(
      NativePolygon,
      DROPS_POLYGON_ORDER ? {...props, zIndex: 0} : props,
    ),
  Circle: overlay('Circle'),
};

const coordinateOf = ({lat, lng}) => ({latitude: lat, longitude: lng});
const frontMap = () => screen.findByLabelText(/^Map of /);

/** The camera of the map in front, in Google's terms. */
export const mapCamera = () => maps.at(-1).camera;

/** Moves the map by hand. The zoom is the scene's. */
export async function dragMap({lat, lng, zoom, heading = 0, pitch = 40}) {
  await frontMap();
  // Lets a move that the app has asked for happen first.
  await settle();
  const camera = {
    center: coordinateOf({lat, lng}),
    zoom: zoom + 1,
    heading,
    pitch,
  };
  maps.at(-1).setCamera(camera, {isGesture: true});
  await settle();
}

async function touch(event, place) {
  await fireEvent(await frontMap(), event, {
    nativeEvent: {coordinate: coordinateOf(place)},
  });
}

export const tapMap = place => touch('press', place);
export const longPressMap = place => touch('longPress', place);

/** The props of the native views of these types on the map in front. */
export function drawn(...types: string[]) {
  return screen
    .getByLabelText(/^Map of /)
    .queryAll(({type}) => types.includes(type))
    .map(({props}) => props);
}
