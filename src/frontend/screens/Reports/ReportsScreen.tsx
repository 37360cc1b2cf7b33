// The Reports tab: the open resort's live reports, newest first, and the way to
// post one.
import {useState, type ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {FlatList} from 'react-native';
import {reportTargetsOf} from '../../../shared/resort/reportTargets';
import {useRuntime} from '../../contexts/RuntimeContext';
import {useUser} from '../../hooks/useAccount';
import {useMirror} from '../../hooks/useMirror';
import {
  isPosted,
  useReports,
  useWaitingReports,
  type ShownReport,
  type WaitingReport,
} from '../../hooks/useReports';
import {useResort} from '../../hooks/useResort';
import {useServerNow} from '../../hooks/useServerNow';
import type {TabProps} from '../../Navigation/params';
import {EmptyState} from '../../sharedComponents/EmptyState';
import {NotLoaded} from '../../sharedComponents/account/NotLoaded';
import {OfflineNote} from '../../sharedComponents/account/OfflineNote';
import {Page} from '../../sharedComponents/Page';
import {PillButton} from '../../sharedComponents/PillButton';
import {FeedFilter, type Kind} from './FeedFilter';
import {ObjectionSheet} from '../../sharedComponents/reports/ObjectionSheet';
import {GuestPage} from './GuestPage';
import {ReportItem} from '../../sharedComponents/reports/ReportItem';
import {reportWords} from '../../wording/reportWords';
import {TargetChooser} from './TargetChooser';
import {WaitingItem} from '../../sharedComponents/reports/WaitingItem';
import {Setbacks} from './Setbacks';

const m = defineMessages({
  title: {id: 'reports.title', defaultMessage: 'Reports'},
  none: {id: 'reports.none', defaultMessage: 'No reports right now'},
  noneHere: {id: 'reports.noneHere', defaultMessage: 'No reports match'},
  invite: {
    id: 'reports.invite',
    defaultMessage: 'Seen ice, powder, a queue or a closure? Tell the others.',
  },
});

export function ReportsScreen({
  navigation,
  route,
}: TabProps<'Reports'>): ReactElement {
  const {formatMessage} = useIntl();
  const {social} = useRuntime();
  const user = useUser();
  const pkg = useResort();
  const now = useServerNow();
  const copy = useMirror(social.reports);
  const posted = useReports();
  const waiting = useWaitingReports();
  const [kind, setKind] = useState<Kind>('all');
  const [isChoosing, setIsChoosing] = useState(false);
  const [objectedId, setObjectedId] = useState<string | null>(null);
  const objected = [...waiting, ...posted].find(({id}) => id === objectedId);
  if (objectedId !== null && !objected) setObjectedId(null);
  const title = formatMessage(m.title);

  if (!user) return <GuestPage title={title} />;
  if (isChoosing)
    return (
      <TargetChooser
        putsReportedFirst
        onPick={({id}) => {
          navigation.setParams({targetId: id});
          setIsChoosing(false);
        }}
        onBack={() => setIsChoosing(false)}
      />
    );

  const targetId = route.params?.targetId;
  const target = targetId
    ? reportTargetsOf(pkg).byPieceId.get(targetId)
    : undefined;
  const shown = [...waiting, ...posted].filter(report =>
    target
      ? report.target === target
      : kind === 'all' || report.targetType === kind,
  );

  return (
    <>
      <Page
        title={title}
        layout="fixed"
        dock={
          <PillButton
            icon="plus"
            label={formatMessage(reportWords.newReport)}
            onPress={() =>
              navigation.navigate(
                'NewReport',
                target && {
                  targetType: target.feature.kind,
                  targetId: target.id,
                },
              )
            }
          />
        }>
        <OfflineNote of={social.reports} />
        <FlatList<WaitingReport | ShownReport>
          tabIndex={0}
          data={shown}
          keyExtractor={({id}) => id}
          renderItem={({item}) =>
            isPosted(item) ? (
              <ReportItem report={item} now={now} onObject={setObjectedId} />
            ) : (
              <WaitingItem report={item} onObject={setObjectedId} />
            )
          }
          ListHeaderComponent={
            <>
              <Setbacks />
              <FeedFilter
                kind={kind}
                target={target}
                onKind={chosen => {
                  setKind(chosen);
                  navigation.setParams({targetId: undefined});
                }}
                onSearch={() => setIsChoosing(true)}
              />
            </>
          }
          ListEmptyComponent={
            copy === 'loaded' ? (
              <EmptyState
                icon="bullhorn"
                title={formatMessage(posted.length > 0 ? m.noneHere : m.none)}
                text={formatMessage(m.invite)}
              />
            ) : (
              <NotLoaded
                hasFailed={copy === 'unreachable'}
                onRetry={() => void social.reports.refresh()}
              />
            )
          }
        />
      </Page>
      {objected && (
        <ObjectionSheet report={objected} onClose={() => setObjectedId(null)} />
      )}
    </>
  );
}
