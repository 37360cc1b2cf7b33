import type {ReactElement} from 'react';
import type {Difficulty} from '../../../shared/resort/vocabulary';
import {pisteColours} from '../../lib/theme';
import {Icon, type IconName} from '../Icon';

const SHAPES: Record<Difficulty, IconName> = {
  green: 'circle',
  blue: 'square',
  red: 'triangle',
  black: 'rhombus',
};

interface Props {
  difficulty: Difficulty;
  size?: number;
}

/** A piste's colour, with a shape of its own for those who cannot tell colours apart. */
export function DifficultyMark({difficulty, size = 20}: Props): ReactElement {
  return (
    <Icon
      name={SHAPES[difficulty]}
      size={size}
      colour={pisteColours[difficulty]}
    />
  );
}
