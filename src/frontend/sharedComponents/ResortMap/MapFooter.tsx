import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {metresPerPoint} from '../../../shared/scene/zooms';
import {formatDistance} from '../../wording/format';
import {mapColours} from '../../lib/mapTheme';
import {colours, space} from '../../lib/theme';
import {Txt} from '../Txt';
import type {CameraRig} from './cameraRig';

const m = defineMessages({
  scale: {id: 'map.scale', defaultMessage: 'Scale: {distance}'},
});

const LONGEST_BAR = 76;
const STEPS_M = [20_000, 10_000, 5000, 2000, 1000, 500, 200, 100, 50, 20, 10];

/** Google's logo takes the bottom left corner on phones. */
const LOGO = {width: 76, height: 30};

function ScaleBar({rig}: {rig: CameraRig}): ReactElement {
  const intl = useIntl();
  // In steps of 2%, so that a drag seldom renders it.
  const perPoint = useStore(rig.store, ({zoom, lat}) =>
    metresPerPoint(Math.round(zoom * 32) / 32, Math.round(lat * 10) / 10),
  );
  const metres = STEPS_M.find(step => step / perPoint <= LONGEST_BAR) ?? 5;
  const distance = formatDistance(intl, metres);
  return (
    <View
      accessible
      role="img"
      aria-label={intl.formatMessage(m.scale, {distance})}
      style={styles.scale}>
      <Txt
        variant="tinyLabel"
        maxFontSizeMultiplier={1}
        style={styles.distance}>
        {distance}
      </Txt>
      <View style={[styles.bar, {width: metres / perPoint}]} />
    </View>
  );
}

interface Props {
  rig: CameraRig;
  credits: readonly string[];
  bottom: number;
  hasScale: boolean;
}

/** The scale and the main credit, just above whatever covers the map's bottom. Layers has all the credits. */
export function MapFooter({
  rig,
  credits,
  bottom,
  hasScale,
}: Props): ReactElement {
  return (
    <View style={[styles.footer, {bottom}]}>
      {hasScale && <ScaleBar rig={rig} />}
      <Txt tone="muted" maxFontSizeMultiplier={1} style={styles.credits}>
        {credits[0]}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: LOGO.height,
    paddingLeft: LOGO.width,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    pointerEvents: 'none',
  },
  scale: {
    position: 'absolute',
    left: space.m,
    bottom: LOGO.height + space.xs,
    alignItems: 'flex-start',
  },
  distance: {
    paddingHorizontal: 3,
    borderRadius: 3,
    backgroundColor: mapColours.plate,
  },
  bar: {
    height: 6,
    borderWidth: 2,
    borderTopWidth: 0,
    borderColor: colours.text,
  },
  credits: {
    fontSize: 10,
    lineHeight: 14,
    textAlign: 'right',
    paddingHorizontal: 6,
    borderTopLeftRadius: 6,
    backgroundColor: mapColours.plate,
  },
});
