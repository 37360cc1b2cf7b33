import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Bar} from 'react-native-progress';
import {useStore} from 'zustand';
import type {Resort} from '../../../shared/contracts/resorts';
import {distanceToBboxM} from '../../../shared/geo/bbox';
import type {LatLng} from '../../../shared/geo/types';
import {isOutdated, type PackageProblem} from '../../runtime/resorts/resorts';
import {useRuntime} from '../../contexts/RuntimeContext';
import {common} from '../../wording/commonMessages';
import {formatDistance} from '../../wording/format';
import {resortName} from '../../wording/resortWords';
import {colours, space} from '../../lib/theme';
import {Banner} from '../../sharedComponents/Banner';
import {Icon} from '../../sharedComponents/Icon';
import {GlyphButton} from '../../sharedComponents/GlyphButton';
import {PillButton} from '../../sharedComponents/PillButton';
import {Row} from '../../sharedComponents/Row';
import {Txt} from '../../sharedComponents/Txt';
import {villagesOf} from './arrangeResorts';

const m = defineMessages({
  here: {id: 'resortRow.here', defaultMessage: 'You are here'},
  size: {id: 'resortRow.size', defaultMessage: '{kilobytes, number} kB'},
  practice: {
    id: 'resortRow.practice',
    defaultMessage: 'An invented area, for trying the app',
  },
  noPackage: {id: 'resortRow.noPackage', defaultMessage: 'No map yet'},
  downloaded: {id: 'resortRow.downloaded', defaultMessage: 'Downloaded'},
  downloading: {
    id: 'resortRow.downloading',
    defaultMessage: 'Downloading {name}',
  },
  cancel: {
    id: 'resortRow.cancel',
    defaultMessage: 'Cancel the download of {name}',
  },
  update: {id: 'resortRow.update', defaultMessage: 'Update'},
  updateNamed: {id: 'resortRow.updateNamed', defaultMessage: 'Update {name}'},
  remove: {id: 'resortRow.remove', defaultMessage: 'Remove {name}'},
});

const problemTexts = defineMessages<PackageProblem>({
  offline: {
    id: 'resortRow.problem.offline',
    defaultMessage:
      'The download did not finish. Check your connection. A Wi-Fi network may want you to sign in first.',
  },
  damaged: {
    id: 'resortRow.problem.damaged',
    defaultMessage:
      'This map file is damaged or was altered, so it was not used. Download it again.',
  },
  needsNewerApp: {
    id: 'resortRow.problem.needsNewerApp',
    defaultMessage: 'This map needs a newer version of the app.',
  },
  storage: {
    id: 'resortRow.problem.storage',
    defaultMessage:
      'The phone could not store or read this map. Free some space.',
  },
});

interface Props {
  resort: Resort;
  from: LatLng | null;
  /** What is being searched for. */
  query: string;
  /** The server has said which areas it has packages for. */
  isListKnown: boolean;
  onOpen: () => void;
  onUpdate: () => void;
  onRemove: () => void;
}

export function ResortRow({
  resort,
  from,
  query,
  isListKnown,
  onOpen,
  onUpdate,
  onRemove,
}: Props): ReactElement {
  const intl = useIntl();
  const {formatMessage} = intl;
  const {resorts} = useRuntime();
  const {id, package: offered} = resort;
  const name = resortName(intl, resort);
  const stored = useStore(resorts.library, state => state.downloaded[id]);
  const progress = useStore(resorts.store, state => state.progress[id]);
  const problem = useStore(resorts.store, state => state.problems[id]);
  const isBusy = progress !== undefined;
  const hasUpdate = isOutdated(stored, resort);
  const awayM = from && distanceToBboxM(resort.bbox, from);

  const facts = [
    awayM === 0 && formatMessage(m.here),
    awayM &&
      !resort.isPractice &&
      formatMessage(common.away, {distance: formatDistance(intl, awayM)}),
    !stored &&
      offered &&
      formatMessage(m.size, {kilobytes: Math.ceil(offered.sizeBytes / 1000)}),
    !stored && !offered && isListKnown && formatMessage(m.noPackage),
  ].filter(Boolean);

  return (
    <>
      <Row
        title={name}
        detail={
          resort.isPractice
            ? formatMessage(m.practice)
            : villagesOf(resort, query)
        }
        onPress={stored || offered ? onOpen : undefined}
        trailing={
          (stored || isBusy) && (
            <>
              {isBusy ? (
                <GlyphButton
                  icon="close"
                  label={formatMessage(m.cancel, {name})}
                  onPress={() => resorts.cancel(id)}
                  style={!stored && styles.remove}
                />
              ) : (
                hasUpdate && (
                  <PillButton
                    compact
                    variant="outlined"
                    label={formatMessage(m.update)}
                    accessibleName={formatMessage(m.updateNamed, {name})}
                    onPress={onUpdate}
                  />
                )
              )}
              {stored && (
                <GlyphButton
                  icon="delete-outline"
                  colour={colours.muted}
                  label={formatMessage(m.remove, {name})}
                  onPress={onRemove}
                  style={styles.remove}
                />
              )}
            </>
          )
        }>
        {facts.length > 0 && (
          <Txt variant="small" tone={awayM === 0 ? 'actionText' : 'muted'}>
            {facts.join(' · ')}
          </Txt>
        )}
        {stored && (
          <View style={styles.badge}>
            <Icon name="check-circle" size={18} colour={colours.success} />
            <Txt variant="smallLabel" tone="success">
              {formatMessage(m.downloaded)}
            </Txt>
          </View>
        )}
        {isBusy && (
          <View
            accessible
            role="progressbar"
            aria-label={formatMessage(m.downloading, {name})}
            aria-valuenow={Math.round(progress * 100)}>
            <Bar
              progress={progress}
              width={null}
              color={colours.action}
              animated={false}
            />
          </View>
        )}
      </Row>
      {problem && (
        <Banner
          tone="danger"
          text={formatMessage(problemTexts[problem])}
          style={styles.problem}>
          <PillButton
            compact
            variant="outlined"
            label={formatMessage(common.retry)}
            onPress={hasUpdate ? onUpdate : onOpen}
          />
        </Banner>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  badge: {flexDirection: 'row', alignItems: 'center', gap: space.xs},
  remove: {marginRight: -space.m},
  problem: {marginHorizontal: space.gutter, marginVertical: space.s},
});
