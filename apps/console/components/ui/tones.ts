export const TONE_CLASSES = {
  neutral: 'bg-ink/5 text-muted',
  brand: 'bg-brand-tint text-brand',
  sky: 'bg-sky-tint text-sky',
  mint: 'bg-mint-tint text-mint',
  amber: 'bg-amber-tint text-amber',
  rose: 'bg-rose-tint text-rose',
};

export type Tone = keyof typeof TONE_CLASSES;
