import type {ReactElement} from 'react';
import type {IconName} from '../lib/iconName';
import {colours} from '../lib/theme';
import {Glyph} from './Glyph';

export type {IconName};

interface Props {
  name: IconName;
  size?: number;
  colour?: string;
}

/** Decorative: the control or text beside it carries the name. */
export function Icon({
  name,
  size = 24,
  colour = colours.text,
}: Props): ReactElement {
  return <Glyph aria-hidden name={name} size={size} color={colour} />;
}
