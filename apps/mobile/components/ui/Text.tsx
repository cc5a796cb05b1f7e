import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { usePalette } from '../../lib/theme';
import { FONT_FAMILY, TYPOGRAPHY } from '../../lib/tokens';
import { getForegroundColor, type ForegroundColor } from './foreground-color';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPOGRAPHY;
  color?: ForegroundColor;
  align?: 'center' | 'right';
}

export function Text({ variant = 'body', color = 'text', align, style, ...props }: TextProps) {
  const palette = usePalette();
  return (
    <NativeText
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={2}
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
