import {useMemo, useState, type ReactElement} from 'react';
import {defineMessages, useIntl, type IntlShape} from 'react-intl';
import {FlatList, StyleSheet, View} from 'react-native';
import type {LatLng} from '../../../shared/geo/types';
import {knownOfLift, knownOfPiste} from '../../../shared/resort/knownNames';
import type {ResortPackage} from '../../../shared/resort/model';
import {
  distanceToTargetM,
  reportTargetsOf,
  type ReportTarget,
} from '../../../shared/resort/reportTargets';
import {signText} from '../../../shared/resort/titles';
import {NameIndex} from '../../../shared/text/NameIndex';
import {usePosition} from '../../hooks/usePosition';
import {useReports} from '../../hooks/useReports';
import {useResort} from '../../hooks/useResort';
import {common} from '../../wording/commonMessages';
import {formatDistance} from '../../wording/format';
import {liftKind, liftTypeNames} from '../../wording/skiWords';
import {space} from '../../lib/theme';
import {EmptyState} from '../../sharedComponents/EmptyState';
import {Page} from '../../sharedComponents/Page';
import {Row} from '../../sharedComponents/Row';
import {SearchField} from '../../sharedComponents/SearchField';
import {titleOf} from '../../wording/reportWords';
import {TargetMark} from '../../sharedComponents/reports/TargetMark';

const m = defineMessages({
  title: {id: 'targetChooser.title', defaultMessage: 'Which piste or lift?'},
  search: {id: 'targetChooser.search', defaultMessage: 'Name or number'},
  piste: {
    id: 'targetChooser.piste',
    defaultMessage:
      '{colour, select, green {Green piste} blue {Blue piste} red {Red piste} off_piste {Off-piste} other {Black piste}}',
  },
  reports: {
    id: 'targetChooser.reports',
    defaultMessage: '{count, plural, one {# report} other {# reports}}',
  },
  none: {id: 'targetChooser.none', defaultMessage: 'No piste or lift matches'},
  hint: {
    id: 'targetChooser.hint',
    defaultMessage: 'Try part of its name, or the number on its sign.',
  },
});

export function kindOf(intl: IntlShape, {feature}: ReportTarget): string {
  if (feature.kind === 'lift')
    return intl.formatMessage(liftTypeNames[liftKind(feature.lift)]);
  const {kind, difficulty} = feature.slope;
  return intl.formatMessage(m.piste, {
    colour: kind === 'off_piste' ? kind : difficulty,
  });
}

interface Choice {
  target: ReportTarget;
  title: string;
  kind: string;
  awayM: number | null;
}

/** The nearest first, or without a position by name. Nameless pistes are mostly scraps of others, and come last. */
function choicesIn(
  intl: IntlShape,
  pkg: ResortPackage,
  here: LatLng | null,
): Choice[] {
  const byName = new Intl.Collator(intl.locale, {numeric: true}).compare;
  const isScrap = ({target: {feature}}: Choice): number =>
    Number(feature.kind === 'slope' && !signText(feature.slope));
  return reportTargetsOf(pkg)
    .all.map(target => ({
      target,
      title: titleOf(intl, target),
      kind: kindOf(intl, target),
      awayM: here && distanceToTargetM(target, here),
    }))
    .sort(
      (a, b) =>
        isScrap(a) - isScrap(b) ||
        (a.awayM ?? 0) - (b.awayM ?? 0) ||
        byName(a.title, b.title),
    );
}

interface Props {
  /** For the feed's filter, which has little use for the others. */
  putsReportedFirst?: boolean;
  onPick: (target: ReportTarget) => void;
  onBack: () => void;
}

/** A whole page: render it in place of yours. */
export function TargetChooser({
  putsReportedFirst,
  onPick,
  onBack,
}: Props): ReactElement {
  const intl = useIntl();
  const pkg = useResort();
  const reports = useReports();
  const [query, setQuery] = useState('');
  // The first position stands, so that rows do not move under a thumb.
  const [here, setHere] = useState<LatLng | null>(null);
  const first = usePosition(({fix}) => here ?? fix);
  if (first !== here) setHere(first);
  const choices = useMemo(() => choicesIn(intl, pkg, here), [intl, pkg, here]);
  const index = useMemo(
    () =>
      new NameIndex(choices, ({target: {feature}, title, kind}) => ({
        ...(feature.kind === 'lift'
          ? knownOfLift(feature.lift)
          : knownOfPiste(feature.slope)),
        description: `${title} ${kind}`,
      })),
    [choices],
  );

  const counts = new Map<ReportTarget | undefined, number>();
  for (const {target} of reports)
    counts.set(target, (counts.get(target) ?? 0) + 1);
  const isReported = ({target}: Choice): number =>
    Number(putsReportedFirst === true && counts.has(target));
  const found = query.trim()
    ? index.bestFirst(query)
    : [...choices].sort((a, b) => isReported(b) - isReported(a));

  function detailOf({target, kind, awayM}: Choice): string {
    const count = counts.get(target);
    return [
      kind,
      awayM !== null &&
        intl.formatMessage(common.away, {
          distance: formatDistance(intl, awayM),
        }),
      count && intl.formatMessage(m.reports, {count}),
    ]
      .filter(Boolean)
      .join(' · ');
  }

  return (
    <Page title={intl.formatMessage(m.title)} layout="fixed" onBack={onBack}>
      <View style={styles.search}>
        <SearchField
          label={intl.formatMessage(m.search)}
          value={query}
          onChange={setQuery}
        />
      </View>
      <FlatList
        tabIndex={0}
        data={found}
        keyExtractor={({target}) => target.id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        renderItem={({item}) => (
          <Row
            title={item.title}
            detail={detailOf(item)}
            leading={<TargetMark target={item.target} />}
            onPress={() => onPick(item.target)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="magnify"
            title={intl.formatMessage(m.none)}
            text={intl.formatMessage(m.hint)}
          />
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  search: {paddingVertical: space.m, paddingHorizontal: space.gutter},
});
