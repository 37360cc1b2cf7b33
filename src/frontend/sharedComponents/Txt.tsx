import {useEffect, type ReactElement} from 'react';
import {
  AccessibilityInfo,
  Text,
  type TextProps,
  type TextStyle,
} from 'react-native';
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
  // Only a browser reads out an alert by itself.
  const alert = props.role === 'alert' && props.children;
  useEffect(() => {
    if (typeof alert === 'string')
      AccessibilityInfo.announceForAccessibility(alert);
  }, [alert]);
  const maxGrowth = maxFontSizeMultiplier ?? 2;
  const font = fontStyle(variant, maxGrowth);
  return (
    <Text
      {...props}
      maxFontSizeMultiplier={maxGrowth}
      style={[
        font,
        {color: colours[tone], lineHeight: (font.fontSize ?? 0) * 1.3},
        // As on a phone, one long word is cut short. A browser would widen the row for it.
        props.numberOfLines !== undefined && {minWidth: 0},
        centred && {textAlign: 'center'},
        style,
      ]}
    />
  );
}
