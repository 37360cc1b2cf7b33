import type {ReactElement} from 'react';
import type {Leg} from '../../../shared/routing/types';
import {LIFT_ICONS} from '../../lib/mapIcons';
import {liftKind} from '../../wording/skiWords';
import {DifficultyMark} from './DifficultyMark';
import {Icon} from '../Icon';

interface Props {
  step: Leg;
  size?: number;
}

/** A piste's shape, a lift's kind or a walker. */
export function StepMark({step, size = 24}: Props): ReactElement {
  if (step.kind === 'slope') {
    return <DifficultyMark difficulty={step.slope.difficulty} size={size} />;
  }
  const name = step.kind === 'lift' ? LIFT_ICONS[liftKind(step.lift)] : 'walk';
  return <Icon name={name} size={size} />;
}
