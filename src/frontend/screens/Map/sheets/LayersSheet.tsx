import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {
  POI_CATEGORIES,
  type PoiCategory,
} from '../../../../shared/resort/vocabulary';
import {statusOf} from '../../../../shared/resort/status';
import {usualMaximum} from '../../../runtime/core/preferences';
import {useRuntime} from '../../../contexts/RuntimeContext';
import {usePreferences} from '../../../hooks/usePreferences';
import {useResort} from '../../../hooks/useResort';
import {useStatuses} from '../../../hooks/useStatuses';
import {categoryNames} from '../../../wording/skiWords';
import {space} from '../../../lib/theme';
import {Banner} from '../../../sharedComponents/Banner';
import {Chip} from '../../../sharedComponents/Chip';
import {MapSymbol} from '../../../sharedComponents/marks/MapSymbol';
import {PillButton} from '../../../sharedComponents/PillButton';
import {Sheet} from '../../../sharedComponents/Sheet';
import {Toggle} from '../../../sharedComponents/Toggle';
import {Txt} from '../../../sharedComponents/Txt';
import {Legend} from './Legend';
import {useStatusAge} from './StatusLine';

const m = defineMessages({
  title: {id: 'layers.title', defaultMessage: 'Layers and legend'},
  fade: {id: 'layers.fade', defaultMessage: 'Fade pistes above my level'},
  fadeDetail: {
    id: 'layers.fadeDetail',
    defaultMessage:
      '{maximum, select, green {Fades blue, red and black} blue {Fades red and black} red {Fades black} other {You ski every colour}}',
  },
  offPiste: {id: 'layers.offPiste', defaultMessage: 'Off-piste runs'},
  reports: {id: 'layers.reports', defaultMessage: 'Skiers’ reports'},
  places: {id: 'layers.places', defaultMessage: 'Places'},
  wholeArea: {id: 'layers.wholeArea', defaultMessage: 'Show the whole area'},
  lifts: {
    id: 'layers.lifts',
    defaultMessage:
      'Lifts: {open, number} open, {closed, number} closed, {unknown, number} unknown',
  },
  noStatus: {
    id: 'layers.noStatus',
    defaultMessage: 'No lift status has been given for this area.',
  },
  dataDate: {id: 'layers.dataDate', defaultMessage: 'Map data from {date}'},
});

function LiftSummary(): ReactElement {
  const {formatMessage} = useIntl();
  const {lifts} = useResort();
  const {statusById, updatedAt} = useStatuses();
  const age = useStatusAge(updatedAt);
  const counts = {open: 0, closed: 0, unknown: 0};
  for (const lift of lifts) counts[statusOf(lift, statusById)] += 1;
  const lines =
    counts.unknown === lifts.length && age === null
      ? [formatMessage(m.noStatus)]
      : [formatMessage(m.lifts, counts), age];
  return <Banner icon="gondola" text={lines.filter(Boolean).join('\n')} />;
}

interface Props {
  onWholeArea: () => void;
  onClose: () => void;
}

export function LayersSheet({onWholeArea, onClose}: Props): ReactElement {
  const {formatMessage, formatDate} = useIntl();
  const {map} = useRuntime();
  const {credits, notice, dataDate} = useResort();
  const layers = useStore(map.layers);
  const only = useStore(map.focus, state => state.category);
  const maximum = usualMaximum(usePreferences());
  const shown = only ? [only] : layers.categories;

  function toggle(category: PoiCategory): void {
    // "Toilets only" is a passing filter. Leaving it brings the usual places back.
    if (category !== only) {
      const others = layers.categories.filter(other => other !== category);
      map.layers.setState({
        categories: shown.includes(category) ? others : [...others, category],
      });
    }
    map.showOnly(null);
  }

  return (
    <Sheet title={formatMessage(m.title)} onClose={onClose}>
      <LiftSummary />
      <PillButton
        compact
        variant="outlined"
        icon="image-filter-hdr"
        label={formatMessage(m.wholeArea)}
        onPress={onWholeArea}
      />
      <View>
        <Toggle
          label={formatMessage(m.fade)}
          detail={formatMessage(m.fadeDetail, {maximum})}
          value={layers.fadesHarderSlopes}
          onChange={fadesHarderSlopes =>
            map.layers.setState({fadesHarderSlopes})
          }
        />
        <Toggle
          label={formatMessage(m.offPiste)}
          value={layers.showsOffPiste}
          onChange={showsOffPiste => map.layers.setState({showsOffPiste})}
        />
        <Toggle
          label={formatMessage(m.reports)}
          value={layers.showsReports}
          onChange={showsReports => map.layers.setState({showsReports})}
        />
      </View>
      <Txt role="heading" aria-level={3} variant="smallLabel" tone="muted">
        {formatMessage(m.places)}
      </Txt>
      <View style={styles.chips}>
        {POI_CATEGORIES.map(category => (
          <Chip
            key={category}
            role="checkbox"
            label={formatMessage(categoryNames[category])}
            leading={<MapSymbol name={`poi_${category}`} size={28} />}
            selected={shown.includes(category)}
            onPress={() => toggle(category)}
          />
        ))}
      </View>
      <Legend />
      <Txt variant="caption" tone="muted">
        {dataDate &&
          `${formatMessage(m.dataDate, {date: formatDate(dataDate, {dateStyle: 'long', timeZone: 'UTC'})})}\n`}
        {`${credits.join(' · ')}\n${notice}`}
      </Txt>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  chips: {flexDirection: 'row', flexWrap: 'wrap', gap: space.s},
});
