import {useMemo, type ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import type {Slope} from '../../../../shared/resort/model';
import {featureLine} from '../../../../shared/scene/overlayScene';
import {factsOf} from '../../../../shared/scene/profile';
import {runOf, statusOf} from '../../../../shared/scene/runs';
import {useResort} from '../../../hooks/useResort';
import {useStatuses} from '../../../hooks/useStatuses';
import {featureKind} from '../../../wording/featureWords';
import {formatDistance, formatMetres} from '../../../wording/format';
import {inks} from '../../../lib/mapTheme';
import {slopeTitle} from '../../../wording/skiWords';
import {FeatureMark} from '../../../sharedComponents/marks/FeatureMark';
import {HeightProfile} from '../../../sharedComponents/routes/HeightProfile';
import {Remark} from '../../../sharedComponents/Remark';
import {Sheet} from '../../../sharedComponents/Sheet';
import {Figures} from './Figures';
import {LineActions} from './LineActions';
import {StatusLine} from './StatusLine';

const m = defineMessages({
  length: {id: 'slopeSheet.length', defaultMessage: 'Length'},
  drop: {id: 'slopeSheet.drop', defaultMessage: 'Drop'},
  average: {id: 'slopeSheet.average', defaultMessage: 'Average'},
  steepest: {id: 'slopeSheet.steepest', defaultMessage: 'Steepest'},
  top: {id: 'slopeSheet.top', defaultMessage: 'Top'},
  estimated: {
    id: 'slopeSheet.estimated',
    defaultMessage: 'The colour is an estimate from its steepness.',
  },
  offPiste: {
    id: 'slopeSheet.offPiste',
    defaultMessage: 'Not secured or patrolled. Routes never use it.',
  },
  partlyClosed: {
    id: 'slopeSheet.partlyClosed',
    defaultMessage: 'Another part of this piste is closed.',
  },
});

interface Props {
  feature: {kind: 'slope'; slope: Slope};
  onClose: () => void;
}

/** The figures are those of the whole run, not of the piece that was tapped. */
export function SlopeSheet({feature, onClose}: Props): ReactElement {
  const intl = useIntl();
  const pkg = useResort();
  const {statusById} = useStatuses();
  const {slope} = feature;
  const isOffPiste = slope.kind === 'off_piste';
  const {facts, parts} = useMemo(() => {
    const geometry = featureLine(pkg, feature);
    const colour = inks[isOffPiste ? 'off_piste' : feature.slope.difficulty];
    return {facts: factsOf(geometry), parts: [{geometry, colour}]};
  }, [pkg, feature, isOffPiste]);

  const status = statusOf(slope, statusById);
  const isPartlyClosed =
    status !== 'closed' &&
    runOf(pkg, slope)?.slopes.some(
      part => statusOf(part, statusById) === 'closed',
    );
  const remarks = [
    isPartlyClosed && m.partlyClosed,
    isOffPiste ? m.offPiste : slope.isEstimated && m.estimated,
  ];
  const percent = (gradient: number): string =>
    intl.formatNumber(gradient, {style: 'percent'});
  const drop = formatMetres(intl, facts.highestM - facts.lowestM);

  return (
    <Sheet
      title={slopeTitle(intl, slope)}
      leading={<FeatureMark feature={feature} />}
      passThrough
      onClose={onClose}>
      <StatusLine
        kind={featureKind(intl, feature)}
        id={slope.id}
        status={status}
      />
      {remarks.map(
        remark =>
          remark && (
            <Remark
              key={remark.id}
              tone="warning"
              icon="alert"
              text={intl.formatMessage(remark)}
            />
          ),
      )}
      {slope.shape === 'area' ? (
        <Figures
          figures={[
            [m.top, formatMetres(intl, facts.highestM)],
            [m.drop, drop],
          ]}
        />
      ) : (
        <>
          <Figures
            figures={[
              [m.length, formatDistance(intl, facts.lengthM)],
              [m.drop, drop],
              [m.average, percent(facts.meanGradient)],
              [m.steepest, percent(facts.steepestGradient)],
            ]}
          />
          <HeightProfile parts={parts} height={48} />
        </>
      )}
      <LineActions feature={feature} />
    </Sheet>
  );
}
