import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useColors } from './theme';
import { type ColorName, FONTS, MAX_FONT_SCALES } from './tokens';

export const TEXT_STYLES = StyleSheet.create({
  display: { fontFamily: FONTS.condensed, fontSize: 36, lineHeight: 42 },
  title: { fontFamily: FONTS.condensed, fontSize: 26, lineHeight: 31 },
  numeralLarge: {
    fontFamily: FONTS.condensed,
    fontSize: 48,
    lineHeight: 56,
    fontVariant: ['tabular-nums'],
  },
  numeral: {
    fontFamily: FONTS.condensed,
    fontSize: 28,
    lineHeight: 34,
    fontVariant: ['tabular-nums'],
  },
  headline: { fontFamily: FONTS.semiBold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 19 },
  captionStrong: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 19 },
  overline: {
    fontFamily: FONTS.semiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
});

interface TextProps extends NativeTextProps {
  variant?: keyof typeof TEXT_STYLES;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}: TextProps): ReactNode {
  const colors = useColors();
  const isHeading = variant === 'display' || variant === 'title';
  const isCondensed = isHeading || variant === 'numeral' || variant === 'numeralLarge';
  return (
    <NativeText
      role={isHeading ? 'heading' : undefined}
      maxFontSizeMultiplier={isCondensed ? MAX_FONT_SCALES.condensed : MAX_FONT_SCALES.text}
      style={[TEXT_STYLES[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
