import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import type {Resort} from '../../../shared/contracts/resorts';
import {resortAt} from '../../../shared/rules/positionSharing';
import {showcaseSpot} from '../../../shared/scene/outlook';
import type {GpsState} from '../../lib/gpsStates';
import {useRuntime} from '../../contexts/RuntimeContext';
import {useResortList} from '../../hooks/server/resorts';
import {useResort} from '../../hooks/useResort';
import {common} from '../../wording/commonMessages';
import {space} from '../../lib/theme';
import {PillButton} from '../PillButton';
import {Txt} from '../Txt';
import type {Gps} from '../../hooks/useGps';

const advice = defineMessages<GpsState>({
  good: {
    id: 'gps.advice.good',
    defaultMessage: 'Your phone has a good GPS fix.',
  },
  pretend: {
    id: 'gps.advice.pretend',
    defaultMessage:
      'This position is made up, for trying the app. Press and hold the map to move it.',
  },
  not_allowed: {
    id: 'gps.advice.notAllowed',
    defaultMessage: 'The map works, but cannot show where you are.',
  },
  services_off: {
    id: 'gps.advice.servicesOff',
    defaultMessage: 'Switch on location in your phone’s settings.',
  },
  approximate: {
    id: 'gps.advice.approximate',
    defaultMessage: 'Allow precise location to see which piste you are on.',
  },
  searching: {
    id: 'gps.advice.searching',
    defaultMessage: 'A clear view of the sky helps.',
  },
  old: {
    id: 'gps.advice.old',
    defaultMessage:
      'The grey dot is where you last were. It turns blue with the next fix.',
  },
  far: {
    id: 'gps.advice.far',
    defaultMessage: 'You can still explore the map and plan routes.',
  },
  weak: {
    id: 'gps.advice.weak',
    defaultMessage:
      'You could be anywhere inside the ring. Friends are not sent this position.',
  },
});

const m = defineMessages({
  allow: {id: 'gps.allow', defaultMessage: 'Allow location'},
  siteSettings: {
    id: 'gps.siteSettings',
    defaultMessage: 'Allow location in your browser’s settings for this site.',
  },
  elsewhere: {id: 'gps.elsewhere', defaultMessage: 'You are in {resort}.'},
  switchTo: {id: 'gps.switchTo', defaultMessage: 'Switch to {resort}'},
  pretend: {
    id: 'gps.startPretending',
    defaultMessage: 'Try a pretend position',
  },
  stopPretending: {id: 'gps.stopPretending', defaultMessage: 'Stop pretending'},
});

/** Pretending is offered only where the real position is of no use. */
export function mayPretend(state: GpsState): boolean {
  return state !== 'good' && state !== 'weak';
}

interface Props {
  gps: Gps;
  onPretend: () => void;
}

/** What the state of the position means, and the buttons that mend it. */
export function GpsAdvice({
  gps: {state, permission, fix},
  onPretend,
}: Props): ReactElement {
  const {formatMessage} = useIntl();
  const navigation = useNavigation();
  const {position, resorts, services} = useRuntime();
  const pkg = useResort();
  const list = useResortList().resorts;
  const other = state === 'far' && fix ? resortAt(list, fix) : undefined;
  const {openSettings} = services.links;
  const canAsk = state === 'not_allowed' && permission !== 'blocked';
  const needsSettings =
    !canAsk && ['not_allowed', 'services_off', 'approximate'].includes(state);

  async function switchTo(resort: Resort): Promise<void> {
    const isStored = resort.id in resorts.library.getState().downloaded;
    // The picker shows a download's progress, and whatever stands in its way.
    if (!isStored) navigation.navigate('ResortPicker');
    if (!resort.package) return;
    if (!(await resorts.open(resort)) && isStored)
      navigation.navigate('ResortPicker');
  }

  const buttons = [
    canAsk && {
      label: formatMessage(m.allow),
      onPress: () => void position.requestPermission(),
    },
    needsSettings &&
      openSettings && {
        label: formatMessage(common.openSettings),
        onPress: openSettings,
      },
    other && {
      label: formatMessage(m.switchTo, {resort: other.name}),
      onPress: () => void switchTo(other),
    },
    state === 'pretend'
      ? {
          label: formatMessage(m.stopPretending),
          onPress: () => position.pretend(null),
        }
      : services.config.allowsPretendPosition &&
        mayPretend(state) && {
          label: formatMessage(m.pretend),
          onPress() {
            position.pretend(showcaseSpot(pkg));
            onPretend();
          },
        },
  ].filter(button => !!button);

  const words = other
    ? m.elsewhere
    : needsSettings && !openSettings
      ? m.siteSettings
      : advice[state];
  return (
    <>
      <Txt variant="small" tone="muted" maxFontSizeMultiplier={1.5}>
        {formatMessage(words, {resort: other?.name})}
      </Txt>
      {buttons.length > 0 && (
        <View style={styles.buttons}>
          {buttons.map(button => (
            <PillButton
              key={button.label}
              compact
              variant="outlined"
              {...button}
              style={styles.button}
            />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: space.s},
  button: {flexGrow: 1, maxWidth: '100%'},
});
