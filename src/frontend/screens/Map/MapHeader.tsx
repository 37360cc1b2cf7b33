import {useState, type ReactElement, type ReactNode} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import type {GpsState} from '../../lib/gpsStates';
import {useRuntime} from '../../contexts/RuntimeContext';
import {categoryNames} from '../../wording/skiWords';
import {colours, radius, shadows, space} from '../../lib/theme';
import {Icon} from '../../sharedComponents/Icon';
import {GlyphButton} from '../../sharedComponents/GlyphButton';
import {MapSymbol} from '../../sharedComponents/marks/MapSymbol';
import {Tappable} from '../../sharedComponents/Tappable';
import {Txt} from '../../sharedComponents/Txt';
import {ResumeBar} from '../../sharedComponents/guidance/ResumeBar';
import {GpsAdvice} from '../../sharedComponents/gps/GpsAdvice';
import {GpsPill} from './GpsPill';
import {LastLiftChip} from './LastLiftChip';
import {StaleStatus} from './StaleStatus';
import {UpdateOffer} from './UpdateOffer';
import {useGps} from '../../hooks/useGps';

const m = defineMessages({
  dismiss: {id: 'map.dismissAdvice', defaultMessage: 'Dismiss'},
  showAll: {
    id: 'map.showAllPlaces',
    defaultMessage: '{category} only: show all places again',
  },
});

/** These call for a decision, so they open as a card until it is dismissed. */
const CARD_STATES: GpsState[] = [
  'not_allowed',
  'services_off',
  'approximate',
  'far',
];

function FocusChip(): ReactElement | null {
  const {formatMessage} = useIntl();
  const {map} = useRuntime();
  const category = useStore(map.focus, state => state.category);
  if (!category) return null;
  const name = formatMessage(categoryNames[category]);
  return (
    <Tappable
      aria-label={formatMessage(m.showAll, {category: name})}
      onPress={() => map.showOnly(null)}
      style={[styles.floating, styles.chip]}>
      <MapSymbol name={`poi_${category}`} size={30} />
      <Txt variant="smallLabel" maxFontSizeMultiplier={1.5}>
        {name}
      </Txt>
      <Icon name="close" size={20} />
    </Tappable>
  );
}

interface Props {
  tools: ReactNode;
  hasRoomForAdvice: boolean;
  onDetails: () => void;
  onPretend: () => void;
  /** Hears the height of the cards that cover the map's whole width. */
  onCover: (height: number) => void;
}

/** What lies under the resort's name: the position, guidance under way, a filter, and the tools beside them. */
export function MapHeader({
  tools,
  hasRoomForAdvice,
  onDetails,
  onPretend,
  onCover,
}: Props): ReactElement {
  const {formatMessage} = useIntl();
  const gps = useGps();
  const [dismissed, setDismissed] = useState<GpsState | null>(null);
  const hasCard =
    hasRoomForAdvice &&
    gps.isKnown &&
    CARD_STATES.includes(gps.state) &&
    gps.state !== dismissed;
  return (
    <>
      <View
        style={styles.cards}
        onLayout={({nativeEvent}) => onCover(nativeEvent.layout.height)}>
        <ResumeBar />
        {hasCard && (
          <View style={[styles.floating, styles.card]}>
            <Txt
              variant="label"
              aria-live="polite"
              maxFontSizeMultiplier={1.5}
              style={styles.headline}>
              {gps.headline}
            </Txt>
            <GpsAdvice gps={gps} onPretend={onPretend} />
            <GlyphButton
              icon="close"
              colour={colours.muted}
              label={formatMessage(m.dismiss)}
              onPress={() => setDismissed(gps.state)}
              style={styles.dismiss}
            />
          </View>
        )}
      </View>
      <View style={styles.row}>
        <View style={styles.pills}>
          {gps.isKnown && !hasCard && <GpsPill gps={gps} onPress={onDetails} />}
          <LastLiftChip />
          <StaleStatus />
          <FocusChip />
          <UpdateOffer />
        </View>
        {tools}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  floating: {backgroundColor: colours.ground, boxShadow: shadows.floating},
  cards: {gap: space.s, marginTop: space.xs, pointerEvents: 'box-none'},
  card: {
    gap: 6,
    padding: space.m,
    marginTop: space.xs,
    borderRadius: radius.sheet,
  },
  headline: {marginRight: space.xl},
  dismiss: {position: 'absolute', top: 0, right: 0},
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.s,
    marginTop: space.s,
    pointerEvents: 'box-none',
  },
  pills: {flex: 1, alignItems: 'flex-start', gap: 2, pointerEvents: 'box-none'},
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: space.s,
    paddingRight: space.m,
    borderRadius: radius.pill,
  },
});
