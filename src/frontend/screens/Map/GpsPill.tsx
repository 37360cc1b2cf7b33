import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import type {GpsState} from '../../lib/gpsStates';
import {mapColours} from '../../lib/mapTheme';
import {colours, shadows, space} from '../../lib/theme';
import {Icon, type IconName} from '../../sharedComponents/Icon';
import {Tappable} from '../../sharedComponents/Tappable';
import {Txt} from '../../sharedComponents/Txt';
import {accuracyText} from '../../wording/gpsWords';
import type {Gps} from '../../hooks/useGps';

const m = defineMessages({
  pretend: {id: 'gps.pretend', defaultMessage: 'Pretend position'},
});

const DARK = {fill: colours.text, ink: 'onFill', tint: colours.onFill} as const;
const AMBER = {
  fill: mapColours.poorFix,
  ink: 'text',
  tint: colours.text,
} as const;

const LOOKS: Record<
  GpsState,
  {fill: string; ink: keyof typeof colours; tint: string; icon: IconName}
> = {
  good: {...DARK, tint: mapColours.goodFix, icon: 'circle'},
  pretend: {...DARK, fill: mapColours.pretend, icon: 'drama-masks'},
  searching: {...DARK, icon: 'satellite-variant'},
  old: {...DARK, icon: 'history'},
  far: {...DARK, icon: 'map-marker-distance'},
  not_allowed: {...DARK, icon: 'crosshairs-off'},
  services_off: {...DARK, icon: 'crosshairs-off'},
  approximate: {...AMBER, icon: 'alert'},
  weak: {...AMBER, icon: 'alert'},
};

/** One line that says where the skier is and how sure that is. */
export function GpsPill({
  gps,
  onPress,
}: {
  gps: Gps;
  onPress: () => void;
}): ReactElement {
  const intl = useIntl();
  const {state, headline, fix} = gps;
  const {fill, ink, tint, icon} = LOOKS[state];
  const accuracyM =
    state === 'good' || state === 'weak' ? fix?.accuracyM : null;
  return (
    <Tappable onPress={() => onPress()} style={styles.target}>
      <View style={[styles.pill, {backgroundColor: fill}]}>
        <Icon name={icon} size={state === 'good' ? 12 : 18} colour={tint} />
        <View style={styles.words}>
          {state === 'pretend' && (
            <Txt variant="caption" tone={ink} maxFontSizeMultiplier={1.3}>
              {intl.formatMessage(m.pretend)}
            </Txt>
          )}
          <Txt
            variant="smallLabel"
            tone={ink}
            maxFontSizeMultiplier={1.5}
            numberOfLines={3}>
            {headline}
          </Txt>
        </View>
        {accuracyM != null && (
          <Txt
            variant="caption"
            tone={ink}
            maxFontSizeMultiplier={1.3}
            numberOfLines={1}
            style={styles.accuracy}>
            {accuracyText(intl, accuracyM)}
          </Txt>
        )}
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: {maxWidth: '100%'},
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: 5,
    paddingHorizontal: space.m,
    borderRadius: 18,
    boxShadow: shadows.floating,
  },
  words: {flexShrink: 1},
  accuracy: {flexShrink: 0},
});
