import type {ReactElement} from 'react';
import {Text, type TextProps, type TextStyle} from 'react-native';
import {TEXT_SCALE} from '../lib/textScale';
import {colours, typeScale} from '../lib/theme';

type Variant = keyof typeof typeScale;

interface Props extends TextProps {
  variant?: Variant;
  tone?: keyof typeof colours;
  centred?: boolean;
}

export function fontStyle(variant: Variant, maxGrowth = 2): TextStyle {
  const {fontSize, fontFamily} = typeScale[variant];
  return {fontFamily, fontSize: fontSize * Math.min(TEXT_SCALE, maxGrowth)};
}

export function Txt({
  variant = 'body',
  tone = 'text',
  centred,
  maxFontSizeMultiplier,
  style,
  ...props
}: Props): ReactElement {
  const maxGrowth = maxFontSizeMultiplier ?? 2;
  const font = fontStyle(variant, maxGrowth);
  return (
    <Text
      {...props}
      maxFontSizeMultiplier={maxGrowth}
      style={[
        font,
        {color: colours[tone], lineHeight: (font.fontSize ?? 0) * 1.3},
        centred && {textAlign: 'center'},
        style,
      ]}
    />
  );
}
