import {memo, type ReactElement} from 'react';
import {defineMessages, useIntl, type IntlShape} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {arrivalOf} from '../../../shared/nearby/arrivalHours';
import type {NearbyRow} from '../../../shared/nearby/types';
import type {Poi} from '../../../shared/resort/model';
import {isMissed} from '../../../shared/routing/search/lastLifts';
import {useIsLargeText} from '../../hooks/useIsLargeText';
import {useResort} from '../../hooks/useResort';
import {common} from '../../wording/commonMessages';
import {
  formatDistance,
  formatMetres,
  formatMinutes,
} from '../../wording/format';
import {
  leaveByNote,
  wayBackNote,
  type WayBack,
} from '../../wording/lastLiftWords';
import {placeTitle} from '../../wording/placeWords';
import {colours, size, space} from '../../lib/theme';
import {Icon} from '../../sharedComponents/Icon';
import {PlaceMark} from '../../sharedComponents/marks/PlaceMark';
import {TimeRemark} from '../../sharedComponents/routes/TimeRemark';
import {Remark} from '../../sharedComponents/Remark';
import {Tappable} from '../../sharedComponents/Tappable';
import {
  OutOfReach,
  TripFigures,
} from '../../sharedComponents/routes/TripFigures';
import {Txt} from '../../sharedComponents/Txt';
import {isStartAtFault} from './ListNotes';
import {OpenState} from '../../sharedComponents/places/OpenState';

const m = defineMessages({
  where: {
    id: 'placeRow.where',
    defaultMessage:
      '{direction, select, n {{distance} north} ne {{distance} NE} e {{distance} east} se {{distance} SE} s {{distance} south} sw {{distance} SW} w {{distance} west} nw {{distance} NW} other {{distance} away}} · {side, select, above {{height} above} below {{height} below} other {same height}}',
  },
  routeTo: {id: 'placeRow.routeTo', defaultMessage: 'Route to {name}'},
  addStop: {id: 'placeRow.addStop', defaultMessage: 'Add {name} as a stop'},
  add: {id: 'placeRow.add', defaultMessage: 'Add stop'},
  adds: {
    id: 'placeRow.adds',
    defaultMessage:
      '{isAny, select, true {Adds {time}} other {Right on your way}}',
  },
  noDetour: {id: 'placeRow.noDetour', defaultMessage: 'No way on from there'},
  exposed: {
    id: 'placeRow.exposed',
    defaultMessage: 'A long walk off the pistes',
  },
  reported: {
    id: 'placeRow.reported',
    defaultMessage: 'Closure reported on the way',
  },
});

const COMPASS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'];
/** Within these, a direction or a difference in height is mostly error. */
const NO_DIRECTION_M = 15;
const SAME_HEIGHT_M = 5;

function whereText(intl: IntlShape, row: NearbyRow): string {
  const {distanceM, bearingDeg, riseM} = row;
  const side = riseM > 0 ? 'above' : 'below';
  return intl.formatMessage(m.where, {
    distance: formatDistance(intl, distanceM),
    direction:
      distanceM < NO_DIRECTION_M
        ? 'none'
        : COMPASS.at(Math.round(bearingDeg / 45) % COMPASS.length),
    side: Math.abs(riseM) < SAME_HEIGHT_M ? 'level' : side,
    height: formatMetres(intl, Math.abs(riseM)),
  });
}

interface Props {
  row: NearbyRow;
  /** Marks the row as the answer. */
  tag?: string;
  departAt: number;
  /** Null where the list says it once for all its rows. */
  wayBack: WayBack | null;
  /** It is offered as a stop on a route. */
  isStop: boolean;
  onOpen: (poi: Poi) => void;
  onRoute: (row: NearbyRow) => void;
}

export const PlaceRow = memo(function PlaceRow({
  row,
  tag,
  departAt,
  wayBack,
  isStop,
  onOpen,
  onRoute,
}: Props): ReactElement {
  const intl = useIntl();
  const {formatMessage} = intl;
  const isLarge = useIsLargeText();
  const {poi, trip, refusal} = row;
  const isQuickest = tag !== undefined;
  const pkg = useResort();
  const {timezone} = pkg.resort;
  const name = placeTitle(intl, pkg, poi);
  const symbol = <PlaceMark poi={poi} size={32} />;
  const warnings = [
    trip?.isReportedClosed && formatMessage(m.reported),
    trip?.hasExposedWalk && formatMessage(m.exposed),
    isStop && trip && !trip.detour && formatMessage(m.noDetour),
    !isStop &&
      trip?.leaveBy &&
      isMissed(trip.leaveBy, departAt) &&
      leaveByNote(intl, trip.leaveBy, timezone, departAt).text,
  ].filter(text => typeof text === 'string');
  const back =
    wayBack &&
    trip &&
    wayBackNote(intl, wayBack, timezone, trip.arriveAt, true);

  return (
    <View style={[styles.row, isQuickest && styles.quickest]}>
      <Tappable onPress={() => onOpen(poi)} style={styles.main}>
        {!isLarge && symbol}
        <View style={styles.words}>
          {isQuickest && (
            <Txt variant="tinyLabel" tone="actionText" style={styles.tag}>
              {tag}
            </Txt>
          )}
          <Txt variant="label" numberOfLines={isLarge ? 3 : 2}>
            {name}
          </Txt>
          {trip?.detour ? (
            <Txt variant="subheading" tone="brand">
              {formatMessage(m.adds, {
                isAny: String(trip.detour.addedMin > 0),
                time: formatMinutes(intl, trip.detour.addedMin),
              })}
            </Txt>
          ) : (
            trip && <TripFigures trip={trip} />
          )}
          {refusal && !isStartAtFault(row) && <OutOfReach refusal={refusal} />}
          <Txt variant="small" tone="muted">
            {whereText(intl, row)}
          </Txt>
          <OpenState
            poi={poi}
            now={departAt}
            arriveAt={arrivalOf(trip) ?? undefined}
          />
          {warnings.map(text => (
            <Remark key={text} tone="warning" icon="alert" text={text} />
          ))}
          <TimeRemark note={back} />
        </View>
      </Tappable>
      <View style={styles.side}>
        {isLarge && <View style={styles.symbol}>{symbol}</View>}
        <Tappable
          aria-label={formatMessage(isStop ? m.addStop : m.routeTo, {name})}
          onPress={() => onRoute(row)}
          style={styles.route}>
          <View
            style={[
              styles.disc,
              trip && styles.inReach,
              isQuickest && styles.first,
            ]}>
            <Icon
              name={isStop ? 'map-marker-plus' : 'directions'}
              size={28}
              colour={
                colours[isQuickest ? 'onFill' : trip ? 'actionText' : 'muted']
              }
            />
          </View>
          <Txt
            variant="tinyLabel"
            tone={trip ? 'actionText' : 'muted'}
            centred
            maxFontSizeMultiplier={1.25}>
            {formatMessage(isStop ? m.add : common.route)}
          </Txt>
        </Tappable>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderBottomColor: colours.divider,
  },
  quickest: {backgroundColor: colours.actionTint},
  main: {
    flex: 1,
    flexDirection: 'row',
    gap: space.m,
    paddingVertical: space.m,
    paddingLeft: space.l,
  },
  words: {flex: 1, gap: 2},
  tag: {textTransform: 'uppercase', letterSpacing: 0.5},
  side: {width: size.sosCorner},
  symbol: {alignItems: 'center', paddingTop: space.l},
  route: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: space.s,
  },
  disc: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: size.target / 2,
    backgroundColor: colours.panel,
  },
  inReach: {backgroundColor: colours.actionTint},
  first: {backgroundColor: colours.action},
});
