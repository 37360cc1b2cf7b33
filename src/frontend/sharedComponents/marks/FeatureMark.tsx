import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {statusOf} from '../../../shared/resort/status';
import type {Found} from '../../../shared/search/ResortSearch';
import {useStatuses} from '../../hooks/useStatuses';
import {LANDMARK_ICONS} from '../../lib/mapIcons';
import {inks} from '../../lib/mapTheme';
import {liftKind} from '../../wording/skiWords';
import {DifficultyMark} from './DifficultyMark';
import {Icon} from '../Icon';
import {MapSymbol} from './MapSymbol';

const SIZE = 40;

/** A piste's shape, or the symbol that a lift or place has on the map. */
export function FeatureMark({feature}: {feature: Found}): ReactElement {
  const {statusById} = useStatuses();
  if (feature.kind === 'landmark') {
    return (
      <View style={styles.box}>
        <Icon name={LANDMARK_ICONS[feature.landmark.kind]} size={30} />
      </View>
    );
  }
  if (feature.kind === 'poi')
    return <MapSymbol name={`poi_${feature.poi.category}`} size={SIZE} />;
  if (feature.kind === 'lift') {
    const {lift} = feature;
    return (
      <MapSymbol
        name={`lift_${liftKind(lift)}_${statusOf(lift, statusById)}`}
        size={SIZE}
      />
    );
  }
  return (
    <View style={styles.box}>
      {feature.slope.kind === 'off_piste' ? (
        <Icon name="alert-rhombus" size={28} colour={inks.off_piste} />
      ) : (
        <DifficultyMark difficulty={feature.slope.difficulty} size={28} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({box: {width: SIZE, alignItems: 'center'}});
