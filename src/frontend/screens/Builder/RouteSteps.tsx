import {Fragment, useMemo, type ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import type {SlopeOrLift} from '../../../shared/resort/model';
import type {Leg, Route, StepFigures} from '../../../shared/routing/types';
import {mapColours} from '../../lib/mapTheme';
import {colours, pisteColours, space} from '../../lib/theme';
import {Icon} from '../../sharedComponents/Icon';
import {StepMark} from '../../sharedComponents/marks/StepMark';
import {ReportedOn} from '../../sharedComponents/reports/ReportedOn';
import {HeightProfile} from '../../sharedComponents/routes/HeightProfile';
import {Tappable} from '../../sharedComponents/Tappable';
import {Txt} from '../../sharedComponents/Txt';
import {stepDetail, stepTime, stepTitle} from '../../wording/routeWords';
import {StopLine} from './StopLine';
import type {Planned} from './types';

function colourOf(leg: Leg): string {
  if (leg.kind === 'slope') return pisteColours[leg.slope.difficulty];
  return leg.kind === 'lift' ? mapColours.lift : colours.fieldBorder;
}

interface Props {
  plan: Planned;
  route: Route;
  onStep: (way: SlopeOrLift) => void;
  onStop: (index: number) => void;
}

/** The height profile, and the steps strung on a line in the same colours. */
export function RouteSteps({plan, route, onStep, onStop}: Props): ReactElement {
  const parts = useMemo(
    () =>
      route.legs.map(leg => ({
        geometry: leg.geometry,
        colour: colourOf(leg),
        isDashed: leg.kind !== 'slope',
      })),
    [route],
  );
  const stopsBefore = (step: number) =>
    route.stops.map(
      ({stepIndex}, index) =>
        stepIndex === step && (
          <View key={index} role="listitem">
            <StopLine {...{plan, index, onStop}} />
          </View>
        ),
    );

  return (
    <View style={styles.steps}>
      <HeightProfile parts={parts} />
      <View role="list">
        {route.steps.map((step, index) => (
          <Fragment key={index}>
            {stopsBefore(index)}
            <View role="listitem" testID="builder.step">
              <Step
                step={step}
                figures={route.stepFigures[index]!}
                onStep={onStep}
              />
            </View>
          </Fragment>
        ))}
        {stopsBefore(route.steps.length)}
        <View role="listitem" style={styles.step}>
          <Icon name="flag-checkered" size={26} colour={colours.brand} />
          <Txt variant="label" style={styles.words}>
            {plan.titleOf(plan.ends.to)}
          </Txt>
        </View>
      </View>
    </View>
  );
}

function Step({
  step,
  figures,
  onStep,
}: {step: Leg; figures: StepFigures} & Pick<Props, 'onStep'>): ReactElement {
  const intl = useIntl();
  const content = (
    <>
      <View style={styles.rail}>
        <StepMark step={step} size={26} />
        <View style={[styles.line, {backgroundColor: colourOf(step)}]} />
      </View>
      <View style={styles.words}>
        <View style={styles.heading}>
          <Txt variant="label" style={styles.title}>
            {stepTitle(intl, step)}
          </Txt>
          <Txt variant="smallLabel" tone="muted">
            {stepTime(intl, figures)}
          </Txt>
        </View>
        <Txt variant="small" tone="muted">
          {stepDetail(intl, step, figures)}
        </Txt>
        <ReportedOn wayIds={figures.wayIds} />
      </View>
      <View style={styles.more}>
        {step.kind !== 'walk' && (
          <Icon name="dots-vertical" size={20} colour={colours.muted} />
        )}
      </View>
    </>
  );
  return step.kind === 'walk' ? (
    <View accessible style={styles.step}>
      {content}
    </View>
  ) : (
    <Tappable onPress={() => onStep(step)} style={styles.step}>
      {content}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  steps: {gap: space.l, paddingHorizontal: space.l},
  step: {flexDirection: 'row', gap: space.m},
  rail: {alignItems: 'center'},
  line: {flex: 1, width: 4, marginVertical: 2, borderRadius: 2},
  words: {flex: 1, paddingTop: 2, paddingBottom: space.m},
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.s,
  },
  title: {flexShrink: 1},
  more: {width: 20, marginHorizontal: -space.s, paddingTop: 3},
});
