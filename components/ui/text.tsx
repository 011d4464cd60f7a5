import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import {
  type ColorName,
  colors,
  fonts,
  type FontWeight,
  type TextVariant,
  typography,
} from '@/constants/theme';

export const MAX_FONT_SCALE = 1.6;

/**
 * iOS shrinks the font of an `adjustsFontSizeToFit` text but not its `lineHeight`, so a frame that
 * rounding left a fraction shorter than the line would shrink the font to the minimum of 4 points.
 */
export const NATURAL_LINE_HEIGHT = { lineHeight: undefined, includeFontPadding: false };

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  style,
  ...props
}: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      // Unlike View, Text does not translate `aria-live` on a phone.
      accessibilityLiveRegion={props['aria-live'] === 'polite' ? 'polite' : undefined}
      {...props}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: fonts[weight] },
        props.adjustsFontSizeToFit && NATURAL_LINE_HEIGHT,
        style,
      ]}
    />
  );
}
