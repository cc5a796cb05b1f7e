@import 'tailwindcss';

@theme {
  --color-*: initial;
  --color-surface: #ffffff;
  --color-canvas: #f5f6fa;
  --color-line: #e4e4e9;
  --color-line-strong: #8e8e99;
  --color-ink: #18181b;
  --color-muted: #4b4b55;
  --color-subtle: #63636e;
  --color-brand: #1740c4;
  --color-brand-tint: #e4eaff;
  --color-sky: #075c8f;
  --color-sky-tint: #e0f2fe;
  --color-mint: #066747;
  --color-mint-tint: #dcf7ea;
  --color-amber: #854a05;
  --color-amber-tint: #fef1d3;
  --color-rose: #b3163c;
  --color-rose-tint: #ffe6ea;

  --font-sans:
    -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, 'Apple SD Gothic Neo', 'Malgun Gothic',
    'Noto Sans CJK KR', sans-serif;
  --shadow-card: 0 2px 6px rgb(15 31 92 / 6%);
  --shadow-floating: 0 8px 32px rgb(15 31 92 / 16%);
}

@layer base {
  * {
    @apply border-line;
  }

  body {
    @apply bg-canvas text-sm break-keep wrap-break-word text-ink antialiased;
  }

  :focus-visible {
    @apply outline-2 outline-offset-2 outline-brand;
  }

  button:enabled,
  summary {
    @apply cursor-pointer;
  }
}
