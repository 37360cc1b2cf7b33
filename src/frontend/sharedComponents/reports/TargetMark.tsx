import type {ReactElement} from 'react';
import type {ReportTarget} from '../../../shared/resort/reportTargets';
import {LIFT_ICONS} from '../../lib/mapIcons';
import {liftKind} from '../../wording/skiWords';
import {DifficultyMark} from '../marks/DifficultyMark';
import {Icon} from '../Icon';

export function TargetMark({
  target: {feature},
  size = 24,
}: {
  target: ReportTarget;
  size?: number;
}): ReactElement {
  return feature.kind === 'slope' ? (
    <DifficultyMark difficulty={feature.slope.difficulty} size={size} />
  ) : (
    <Icon name={LIFT_ICONS[liftKind(feature.lift)]} size={size} />
  );
}
