/** `strong` is for text and icons, on `soft` or on the page. */
interface ToneColors {
  strong: string;
  soft: string;
}

export type Tone = 'brand' | 'sky' | 'mint' | 'amber' | 'rose' | 'neutral';

export interface Palette {
  page: string;
  card: string;
  /** Search fields, segment tracks and skeletons. */
  fill: string;
  border: string;
  /** Outlines that identify an input. */
  controlBorder: string;
  text: string;
  textMuted: string;
  textSubtle: string;
  /** Filled buttons and hero cards. */
  solid: string;
  solidDanger: string;
  onSolid: string;
  onSolidMuted: string;
  scrim: string;
  tones: Record<Tone, ToneColors>;
}

export const PALETTES: Record<'light' | 'dark', Palette> = {
  light: {
    page: '#FFFFFF',
    card: '#FFFFFF',
    fill: '#F3F4F7',
    border: '#E4E4E9',
    controlBorder: '#8E8E99',
    text: '#18181B',
    textMuted: '#4B4B55',
    textSubtle: '#63636E',
    solid: '#1740C4',
    solidDanger: '#C01D3F',
    onSolid: '#FFFFFF',
    onSolidMuted: '#E4EAFF',
    scrim: '#09090B8C',
    tones: {
      brand: { strong: '#1740C4', soft: '#E4EAFF' },
      sky: { strong: '#04669C', soft: '#E1F2FC' },
      mint: { strong: '#06704F', soft: '#DEF6EB' },
      amber: { strong: '#92500A', soft: '#FEF2D5' },
      rose: { strong: '#BA1A3D', soft: '#FFE8EC' },
      neutral: { strong: '#4B4B55', soft: '#F0F0F4' },
    },
  },
  dark: {
    page: '#0A0A0D',
    card: '#18181C',
    fill: '#232329',
    border: '#2D2D35',
    controlBorder: '#71717C',
    text: '#F7F7F9',
    textMuted: '#C4C4CD',
    textSubtle: '#A3A3AE',
    solid: '#2F55DB',
    solidDanger: '#C92A4B',
    onSolid: '#FFFFFF',
    onSolidMuted: '#E4EAFF',
    scrim: '#000000B3',
    tones: {
      brand: { strong: '#8FA9FF', soft: '#19214A' },
      sky: { strong: '#74CBF7', soft: '#0D2A3B' },
      mint: { strong: '#62DDAD', soft: '#0C2C22' },
      amber: { strong: '#F8C457', soft: '#33250C' },
      rose: { strong: '#FF97AA', soft: '#3A1420' },
      neutral: { strong: '#C4C4CD', soft: '#27272E' },
    },
  },
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, section: 24 } as const;

export const RADII = {
  sm: 8,
  md: 12,
  control: 16,
  row: 18,
  card: 20,
  hero: 24,
  sheet: 28,
  pill: 999,
} as const;

export const MIN_TOUCH_SIZE = 44;

// Line heights leave room for Hangul, which falls back to the taller system face.
export const TYPOGRAPHY = {
  display: { fontSize: 32, lineHeight: 42, fontWeight: '800', letterSpacing: -0.6 },
  title: { fontSize: 24, lineHeight: 33, fontWeight: '800', letterSpacing: -0.4 },
  heading: { fontSize: 20, lineHeight: 28, fontWeight: '700', letterSpacing: -0.3 },
  subheading: { fontSize: 17, lineHeight: 24, fontWeight: '700', letterSpacing: -0.2 },
  prose: { fontSize: 16, lineHeight: 26, fontWeight: '500' },
  label: { fontSize: 15, lineHeight: 22, fontWeight: '700' },
  body: { fontSize: 15, lineHeight: 22, fontWeight: '500' },
  small: { fontSize: 13, lineHeight: 19, fontWeight: '500' },
  caption: { fontSize: 12, lineHeight: 17, fontWeight: '600' },
} as const;

export const FONT_FAMILY = 'Inter';

export const SHADOWS = {
  card: '0 2px 6px rgba(15, 26, 74, 0.06)',
  floating: '0 8px 18px rgba(15, 26, 74, 0.08)',
} as const;
