import { use } from 'react';
import { PixelRatio, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { MAX_FONT_SCALE, MaxFontScaleContext } from '../../lib/text-size';
import { usePalette } from '../../lib/theme';
import { FONT_FAMILY, TYPOGRAPHY } from '../../lib/tokens';
import { getForegroundColor, type ForegroundColor } from './foreground-color';

// Headings are large already, and at twice their size would break inside words.
const MAX_SCALED_FONT_SIZE = 36;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPOGRAPHY;
  color?: ForegroundColor;
  align?: 'center' | 'right';
  maxFontSizeMultiplier?: number;
}

/** Larger text gets more lines, so that it is not cut off sooner. */
function scaleLineCount(lineCount: number, maxFontScale: number): number {
  const fontScale = Math.min(PixelRatio.getFontScale(), maxFontScale);
  return Math.max(lineCount, Math.round(lineCount * fontScale));
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  maxFontSizeMultiplier = MAX_FONT_SCALE,
  numberOfLines,
  ...props
}: TextProps) {
  const palette = usePalette();
  const maxFontScale = Math.min(
    maxFontSizeMultiplier,
    use(MaxFontScaleContext),
    MAX_SCALED_FONT_SIZE / TYPOGRAPHY[variant].fontSize,
  );
  return (
    <NativeText
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={maxFontScale}
      numberOfLines={numberOfLines && scaleLineCount(numberOfLines, maxFontScale)}
      {...props}
      style={[
        TYPOGRAPHY[variant],
        {
          fontFamily: FONT_FAMILY,
          color: getForegroundColor(palette, color),
          textAlign: align,
          flexShrink: 1,
        },
        style,
      ]}
    />
  );
}
