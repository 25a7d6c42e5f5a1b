@import 'tailwindcss';
@import 'uniwind';

/* A phone picks a weight by its font file, so each weight class names a family. */
@theme {
  --font-weight-*: initial;
  --font-normal: 'Inter_400Regular';
  --font-medium: 'Inter_500Medium';
  --font-semibold: 'Inter_600SemiBold';
  --font-bold: 'Inter_700Bold';

  --shadow-card: 0 2px 8px #0000000d;
  --shadow-raised: 0 4px 16px #00000029;
  --shadow-thumb: 0 1px 5px #00000059;
}

@layer theme {
  :root {
    @variant light {
      --color-ground: #f9fafb;
      --color-card: #ffffff;
      --color-sheet: #f9fafb;
      --color-glass: #ffffffcc;
      --color-field: #f3f4f6;
      --color-wash: #7878801f;
      --color-line: #e5e7eb;
      --color-outline: #737373;
      --color-skeleton: #e5e5e5;
      --color-scrim: #00000066;
      --color-ink: #1b1b1b;
      --color-on-ink: #ffffff;
      --color-muted: #666666;
      --color-accent: #a3e635;
      --color-on-accent: #0f0f0f;
      --color-accent-ink: #3f6212;
      --color-accent-soft: #ecfccb;
      --color-danger: #b91c1c;
      --color-danger-soft: #fee2e2;
      --color-success: #047857;
      --color-success-soft: #d1fae5;
      --color-warning: #92400e;
      --color-warning-soft: #fef3c7;
      --color-info: #1d4ed8;
      --color-info-soft: #dbeafe;
      --color-voice: #6d28d9;
      --color-voice-soft: #ede9fe;
      --color-glow: #dcf5d3;
      --color-glow-sky: #dcf4fb;
    }

    @variant dark {
      --color-ground: #09090b;
      --color-card: #1c1c1e;
      --color-sheet: #121214;
      --color-glass: #1c1c1ecc;
      --color-field: #262626;
      --color-wash: #78788047;
      --color-line: #2e2e30;
      --color-outline: #8a8a8a;
      --color-skeleton: #3a3a3a;
      --color-scrim: #000000a3;
      --color-ink: #ffffff;
      --color-on-ink: #0f0f0f;
      --color-muted: #a3a3a3;
      --color-accent: #a3e635;
      --color-on-accent: #0f0f0f;
      --color-accent-ink: #bef264;
      --color-accent-soft: #27340f;
      --color-danger: #f87171;
      --color-danger-soft: #3b1515;
      --color-success: #34d399;
      --color-success-soft: #0c2e23;
      --color-warning: #fbbf24;
      --color-warning-soft: #36280b;
      --color-info: #93c5fd;
      --color-info-soft: #142744;
      --color-voice: #c4b5fd;
      --color-voice-soft: #281d47;
      --color-glow: #324518;
      --color-glow-sky: #1b2311;
    }
  }
}
