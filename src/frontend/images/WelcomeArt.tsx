import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {colours} from '../lib/theme';
import {LOGO} from './logo';

const CONTOUR_STEPS = 72;

/** A closed line around a summit, more ragged the lower it lies. */
function contour(ring: number): string {
  const points = Array.from({length: CONTOUR_STEPS}, (_, step) => {
    const angle = (2 * Math.PI * step) / CONTOUR_STEPS;
    const wobble =
      0.16 * Math.sin(3 * angle + ring / 4) +
      0.07 * Math.sin(5 * angle - ring / 3);
    const reach = (ring + 1) * 42 * (1 + wobble);
    return `${(90 + reach * Math.cos(angle)).toFixed(1)} ${(150 + reach * Math.sin(angle)).toFixed(1)}`;
  });
  return `M${points.join('L')}Z`;
}

export function Contours(): ReactElement {
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="0 0 390 844"
      preserveAspectRatio="xMidYMid slice"
      style={StyleSheet.absoluteFill}>
      <Path
        d={Array.from({length: 20}, (_, ring) => contour(ring)).join('')}
        fill="none"
        stroke={colours.brandLine}
        strokeOpacity={0.6}
      />
    </Svg>
  );
}

export function Logo({size}: {size: number}): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      {LOGO.map(({path, fill}) => (
        <Path key={path} d={path} fill={fill} />
      ))}
    </Svg>
  );
}
