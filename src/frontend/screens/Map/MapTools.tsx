import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useStore} from 'zustand';
import {useRuntime} from '../../contexts/RuntimeContext';
import {colours, radius, shadows} from '../../lib/theme';
import {GlyphButton} from '../../sharedComponents/GlyphButton';
import type {CameraRig} from '../../sharedComponents/ResortMap/cameraRig';
import {Tappable} from '../../sharedComponents/Tappable';
import {Txt} from '../../sharedComponents/Txt';

const m = defineMessages({
  layers: {id: 'map.layers', defaultMessage: 'Layers and legend'},
  flat: {id: 'map.flat', defaultMessage: '2D'},
  flatName: {id: 'map.flatName', defaultMessage: 'Switch to 2D'},
  tilted: {id: 'map.tilted', defaultMessage: '3D'},
  tiltedName: {id: 'map.tiltedName', defaultMessage: 'Switch to 3D'},
  north: {id: 'map.north', defaultMessage: 'Compass: turn north up'},
  mountain: {id: 'map.mountain', defaultMessage: 'Compass: face the mountain'},
});

/** Less than this is as good as flat. */
const TILTED_FROM_DEG = 10;

interface Props {
  rig: CameraRig;
  onLayers: () => void;
  /** The skier has chosen a direction, which ends heading-up. */
  onTurn: () => void;
}

function Compass({rig, onTurn}: Omit<Props, 'onLayers'>): ReactElement {
  const {formatMessage} = useIntl();
  const bearingDeg = useStore(
    rig.store,
    camera => Math.round(camera.bearingDeg) % 360,
  );
  const isNorthUp = bearingDeg === 0;
  return (
    <Tappable
      aria-label={formatMessage(isNorthUp ? m.mountain : m.north)}
      onPress={() => {
        onTurn();
        rig.moveTo({
          bearingDeg: isNorthUp ? rig.facingDeg(rig.store.getState()) : 0,
        });
      }}
      style={styles.tool}>
      <View style={{transform: [{rotate: `${-bearingDeg}deg`}]}}>
        <Svg width={30} height={30} viewBox="0 0 30 30">
          <Path d="M15 1l6 14H9z" fill={colours.danger} />
          <Path
            d="M15 28l5.2-13H9.8z"
            fill="none"
            stroke={colours.muted}
            strokeWidth={1.5}
            strokeLinejoin="round"
          />
        </Svg>
      </View>
    </Tappable>
  );
}

/** Layers, the 2D/3D switch and the compass, in one capsule. */
export function MapTools({rig, onLayers, onTurn}: Props): ReactElement {
  const {formatMessage} = useIntl();
  const {map} = useRuntime();
  const isTilted = useStore(
    rig.store,
    ({pitchDeg}) => pitchDeg >= TILTED_FROM_DEG,
  );
  return (
    <View style={styles.capsule}>
      <GlyphButton
        icon="layers-outline"
        label={formatMessage(m.layers)}
        onPress={onLayers}
      />
      <Tappable
        aria-label={formatMessage(isTilted ? m.flatName : m.tiltedName)}
        onPress={() => {
          map.layers.setState({isTilted: !isTilted});
          rig.tilt(!isTilted);
        }}
        style={[styles.tool, styles.ruled]}>
        <Txt variant="label" maxFontSizeMultiplier={1.25}>
          {formatMessage(isTilted ? m.flat : m.tilted)}
        </Txt>
      </Tappable>
      <Compass rig={rig} onTurn={onTurn} />
    </View>
  );
}

const styles = StyleSheet.create({
  capsule: {
    marginRight: 2,
    borderRadius: radius.pill,
    backgroundColor: colours.ground,
    boxShadow: shadows.floating,
  },
  tool: {alignItems: 'center', justifyContent: 'center'},
  ruled: {
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colours.divider,
  },
});
