import {useMemo, type ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import type {Leg, Route} from '../../../shared/routing/types';
import {formatMinutes} from '../../wording/format';
import {mapColours} from '../../lib/mapTheme';
import {stepDetail, stepTitle} from '../../wording/routeWords';
import {colours, pisteColours, space} from '../../lib/theme';
import {HeightProfile} from '../../sharedComponents/routes/HeightProfile';
import {Icon} from '../../sharedComponents/Icon';
import {StepMark} from '../../sharedComponents/marks/StepMark';
import {Txt} from '../../sharedComponents/Txt';

function colourOf(leg: Leg): string {
  if (leg.kind === 'slope') return pisteColours[leg.slope.difficulty];
  return leg.kind === 'lift' ? mapColours.lift : colours.fieldBorder;
}

interface Props {
  route: Route;
  destination: string;
}

/** The height profile, and the steps strung on a line in the same colours. */
export function RouteSteps({route, destination}: Props): ReactElement {
  const intl = useIntl();
  const parts = useMemo(
    () =>
      route.legs.map(leg => ({
        geometry: leg.geometry,
        colour: colourOf(leg),
        isDashed: leg.kind !== 'slope',
      })),
    [route],
  );

  return (
    <View style={styles.steps}>
      <HeightProfile parts={parts} />
      <View role="list">
        {route.steps.map((step, index) => (
          <View key={index} role="listitem" accessible style={styles.step}>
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
                  {formatMinutes(intl, step.seconds / 60)}
                </Txt>
              </View>
              <Txt variant="small" tone="muted">
                {stepDetail(intl, step)}
              </Txt>
            </View>
          </View>
        ))}
        <View role="listitem" style={styles.step}>
          <Icon name="flag-checkered" size={26} colour={colours.brand} />
          <Txt variant="label" style={styles.words}>
            {destination}
          </Txt>
        </View>
      </View>
    </View>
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
});
