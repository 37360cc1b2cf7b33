import {useState, type ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import type {LatLng} from '../../../shared/geo/types';
import {terrainHeightAt} from '../../../shared/package/terrain';
import type {MapFeature} from '../../../shared/scene/types';
import {ZOOM} from '../../../shared/scene/zooms';
import {useResort} from '../../hooks/useResort';
import {featureEnd} from '../../wording/featureWords';
import type {RouteEnd} from '../../lib/routeEnd';
import {MapSymbol} from '../marks/MapSymbol';
import {Page} from '../Page';
import {PillButton} from '../PillButton';
import {Txt} from '../Txt';
import {SteeredMap} from './ResortMap';
import {useCameraRig} from './useCameraRig';

const m = defineMessages({
  hint: {
    id: 'map.picker.hint',
    defaultMessage: 'Tap a place, or move the map under the pin.',
  },
});

const PIN_SIZE = 46;

interface Props {
  title: string;
  confirmLabel: string;
  initial?: LatLng;
  onPick: (end: RouteEnd) => void;
  onCancel: () => void;
}

/** A whole page for choosing one point. */
export function MapPointPicker({
  title,
  confirmLabel,
  initial,
  onPick,
  onCancel,
}: Props): ReactElement {
  const intl = useIntl();
  const pkg = useResort();
  const rig = useCameraRig(
    initial && {lat: initial.lat, lng: initial.lng, zoom: ZOOM.piste},
  );
  const [tapped, setTapped] = useState<{
    end: RouteEnd;
    feature: MapFeature | null;
  } | null>(null);

  function confirm(): void {
    const {lat, lng} = rig.store.getState();
    const altitudeM = terrainHeightAt(pkg.terrain, {lat, lng});
    onPick(tapped?.end ?? {kind: 'point', lat, lng, altitudeM});
  }

  return (
    <Page
      title={title}
      layout="fixed"
      onBack={onCancel}
      dock={
        <>
          <Txt
            aria-live="polite"
            tone={tapped?.end.name ? 'text' : 'muted'}
            centred
            numberOfLines={2}>
            {tapped?.end.name ?? intl.formatMessage(m.hint)}
          </Txt>
          <PillButton label={confirmLabel} onPress={confirm} />
        </>
      }>
      <SteeredMap
        rig={rig}
        selection={tapped?.feature}
        onFollowEnd={() => setTapped(null)}
        onTap={(at, feature) => {
          const end: RouteEnd = feature
            ? featureEnd(intl, pkg, feature, at)
            : {kind: 'point', ...at};
          setTapped({end, feature});
          rig.moveTo({lat: end.lat, lng: end.lng});
        }}
      />
      <View style={styles.pin}>
        <MapSymbol name="pin_point" size={PIN_SIZE} />
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  pin: {
    position: 'absolute',
    bottom: '50%',
    alignSelf: 'center',
    marginBottom: -2,
    pointerEvents: 'none',
  },
});
