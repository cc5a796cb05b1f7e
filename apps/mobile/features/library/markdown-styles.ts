import type { TextStyle } from 'react-native';
import { FONT_FAMILY, RADII, SPACING, TYPOGRAPHY, type Palette } from '../../lib/tokens';

/** Overrides every colour in the renderer's default styles, which suit only a white page. */
export function createMarkdownStyles(palette: Palette): Record<string, TextStyle> {
  const borderColor = palette.border;
  const heading = { color: palette.text, marginTop: SPACING.md };
  const code = { backgroundColor: palette.fill, borderColor, color: palette.text };
  const listMarker = {
    marginLeft: SPACING.xs,
    color: palette.tones.brand.strong,
    fontWeight: '800',
  } as const;
  return {
    body: {
      ...TYPOGRAPHY.prose,
      fontFamily: FONT_FAMILY,
      color: palette.textMuted,
      gap: SPACING.md,
    },
    paragraph: { marginTop: 0, marginBottom: 0 },
    heading1: { ...heading, ...TYPOGRAPHY.title },
    heading2: { ...heading, ...TYPOGRAPHY.heading },
    heading3: { ...heading, ...TYPOGRAPHY.subheading },
    heading4: { ...heading, ...TYPOGRAPHY.label },
    heading5: { ...heading, ...TYPOGRAPHY.label },
    heading6: { ...heading, ...TYPOGRAPHY.label },
    strong: { fontWeight: '700', color: palette.text },
    link: { color: palette.tones.brand.strong },
    blocklink: { borderColor },
    bullet_list: { gap: SPACING.sm },
    ordered_list: { gap: SPACING.sm },
    bullet_list_icon: listMarker,
    ordered_list_icon: listMarker,
    blockquote: {
      backgroundColor: palette.tones.sky.soft,
      borderLeftWidth: 0,
      borderRadius: RADII.control,
      marginLeft: 0,
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.md,
      gap: SPACING.sm,
    },
    hr: { backgroundColor: borderColor },
    code_inline: { ...code, padding: 0 },
    code_block: code,
    fence: code,
    table: { borderColor, borderBottomWidth: 0, borderRadius: RADII.sm, overflow: 'hidden' },
    thead: { backgroundColor: palette.fill },
    tr: { borderColor },
    th: { ...TYPOGRAPHY.label, color: palette.text, padding: SPACING.sm },
    td: { ...TYPOGRAPHY.body, padding: SPACING.sm },
  };
}
