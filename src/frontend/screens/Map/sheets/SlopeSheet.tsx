import {useMemo, type ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {isHarder} from '../../../../shared/resort/levels';
import type {Slope} from '../../../../shared/resort/model';
import {Piste, pisteOf} from '../../../../shared/resort/pistes';
import {statusOf} from '../../../../shared/resort/status';
import {factsOf} from '../../../../shared/scene/profile';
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
  partlyHarder: {
    id: 'slopeSheet.partlyHarder',
    defaultMessage:
      'Another part of this piste is {colour, select, blue {blue} red {red} other {black}}.',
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

/** The figures are those of the whole piste, not of the piece that was tapped. */
export function SlopeSheet({feature, onClose}: Props): ReactElement {
  const intl = useIntl();
  const pkg = useResort();
  const {statusById} = useStatuses();
  const {slope} = feature;
  const isOffPiste = slope.kind === 'off_piste';
  const piste = useMemo(
    () => pisteOf(pkg, slope.id) ?? new Piste(slope),
    [pkg, slope],
  );
  const {facts, parts} = useMemo(() => {
    const parts = piste.parts.map(({geometry, slope: {kind, difficulty}}) => ({
      geometry,
      colour: inks[kind === 'off_piste' ? kind : difficulty],
    }));
    const lines = parts.map(({geometry}) => geometry);
    return {facts: factsOf(lines.length > 0 ? lines : [piste.line]), parts};
  }, [piste]);
  const hardest = piste.slopes
    .filter(({shape}) => shape === 'line')
    .map(({difficulty}) => difficulty)
    .reduce((a, b) => (isHarder(b, a) ? b : a), slope.difficulty);

  const status = statusOf(slope, statusById);
  const isPartlyClosed =
    status !== 'closed' &&
    piste.slopes.some(part => statusOf(part, statusById) === 'closed');
  const remarks = [
    isPartlyClosed && m.partlyClosed,
    hardest !== slope.difficulty && m.partlyHarder,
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
              text={intl.formatMessage(remark, {colour: hardest})}
            />
          ),
      )}
      {parts.length === 0 ? (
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
