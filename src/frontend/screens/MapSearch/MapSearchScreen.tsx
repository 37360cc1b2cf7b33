// Finds something in the open resort by name, and shows it on the Map tab.
import {useState, type ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {FlatList, StyleSheet, View} from 'react-native';
import {bboxContains} from '../../../shared/geo/bbox';
import {distanceM} from '../../../shared/geo/measure';
import type {Lift, Slope} from '../../../shared/resort/model';
import {pisteOf} from '../../../shared/resort/pistes';
import {statusOf} from '../../../shared/resort/status';
import {
  lengthOf,
  spotOf,
  type Found,
} from '../../../shared/search/ResortSearch';
import {useRuntime} from '../../contexts/RuntimeContext';
import {useFeatureSearch} from '../../hooks/useFeatureSearch';
import {useResort} from '../../hooks/useResort';
import {useStatuses} from '../../hooks/useStatuses';
import {common} from '../../wording/commonMessages';
import {featureEnd, featureKind} from '../../wording/featureWords';
import {formatDistance, formatMetres} from '../../wording/format';
import {resortName} from '../../wording/resortWords';
import {statusNames} from '../../wording/skiWords';
import {space} from '../../lib/theme';
import type {StackProps} from '../../Navigation/params';
import {EmptyState} from '../../sharedComponents/EmptyState';
import {FeatureMark} from '../../sharedComponents/marks/FeatureMark';
import {Page} from '../../sharedComponents/Page';
import {Row} from '../../sharedComponents/Row';
import {SearchField} from '../../sharedComponents/SearchField';

const m = defineMessages({
  title: {id: 'mapSearch.title', defaultMessage: 'Search the map'},
  field: {
    id: 'mapSearch.field',
    defaultMessage: 'Village, piste, lift or place',
  },
  start: {id: 'mapSearch.start', defaultMessage: 'Find anything in {resort}'},
  startText: {
    id: 'mapSearch.startText',
    defaultMessage:
      'Type a name or a piste’s number. This works without a signal.',
  },
  length: {id: 'mapSearch.length', defaultMessage: '{length} long'},
  height: {id: 'mapSearch.height', defaultMessage: 'at {height}'},
  partlyClosed: {id: 'mapSearch.partlyClosed', defaultMessage: 'Partly closed'},
  nothing: {id: 'mapSearch.nothing', defaultMessage: 'Nothing matches'},
  nothingText: {
    id: 'mapSearch.nothingText',
    defaultMessage: 'Try a part of the name, or the number on the sign.',
  },
});

export function MapSearchScreen({
  navigation,
}: StackProps<'MapSearch'>): ReactElement {
  const intl = useIntl();
  const {formatMessage} = intl;
  const pkg = useResort();
  const {position} = useRuntime();
  const [query, setQuery] = useState('');
  const results = useFeatureSearch(query);

  const {statusById} = useStatuses();

  function closureOf(found: Found): string | false {
    const pieces: (Lift | Slope)[] =
      found.kind === 'lift'
        ? [found.lift]
        : found.kind === 'slope'
          ? pisteOf(pkg, found.slope.id)!.slopes
          : [];
    const closed = pieces.filter(
      piece => statusOf(piece, statusById) === 'closed',
    );
    return (
      closed.length > 0 &&
      formatMessage(
        closed.length < pieces.length ? m.partlyClosed : statusNames.closed,
      )
    );
  }

  function renderResult({item: feature}: {item: Found}): ReactElement {
    const show = featureEnd(intl, pkg, feature);
    const {fix} = position.store.getState();
    const spot = spotOf(pkg, feature);
    const lengthM = lengthOf(pkg, feature);
    const isHeightKnown = !(
      'landmark' in feature && feature.landmark.isHeightEstimated
    );
    // These tell namesakes apart.
    const facts = [
      closureOf(feature),
      featureKind(intl, feature),
      lengthM
        ? formatMessage(m.length, {length: formatDistance(intl, lengthM)})
        : isHeightKnown &&
          formatMessage(m.height, {
            height: formatMetres(intl, spot.altitudeM ?? 0),
          }),
      fix &&
        bboxContains(pkg.resort.bbox, fix) &&
        formatMessage(common.away, {
          distance: formatDistance(intl, distanceM(fix, spot)),
        }),
    ];
    return (
      <Row
        title={show.name ?? ''}
        detail={facts.filter(Boolean).join(' · ')}
        leading={<FeatureMark feature={feature} />}
        onPress={() =>
          navigation.popTo('Home', {screen: 'Map', params: {show}})
        }
      />
    );
  }

  const [title, text] = query.trim()
    ? [m.nothing, m.nothingText]
    : [m.start, m.startText];
  return (
    <Page title={formatMessage(m.title)} layout="fixed">
      <View style={styles.field}>
        <SearchField
          autoFocus
          label={formatMessage(m.field)}
          value={query}
          onChange={setQuery}
        />
      </View>
      <FlatList
        tabIndex={0}
        data={results}
        extraData={statusById}
        renderItem={renderResult}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListEmptyComponent={
          <EmptyState
            icon="map-search-outline"
            title={formatMessage(title, {resort: resortName(intl, pkg.resort)})}
            text={formatMessage(text)}
          />
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  field: {paddingHorizontal: space.gutter, paddingVertical: space.m},
});
