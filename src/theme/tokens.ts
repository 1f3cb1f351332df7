import type { TextStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = {
  control: 12,
  button: 14,
  card: 20,
  largeCard: 24,
  sheet: 28,
  pill: 999,
} as const;

export const sizes = { touchTarget: 44, control: 52, tile: 40, icon: 20, tabIcon: 24 } as const;

export const durationsMs = { short: 150, medium: 220, long: 350 } as const;

export const typography = {
  display: { fontSize: 34, lineHeight: 42, fontWeight: '800', fontVariant: ['tabular-nums'] },
  title: { fontSize: 26, lineHeight: 33, fontWeight: '700', letterSpacing: -0.4 },
  metric: { fontSize: 20, lineHeight: 26, fontWeight: '700', fontVariant: ['tabular-nums'] },
  heading: { fontSize: 17, lineHeight: 23, fontWeight: '600' },
  input: { fontSize: 16, fontWeight: '400' },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  bodyStrong: { fontSize: 15, lineHeight: 21, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  tab: { fontSize: 11, lineHeight: 14, fontWeight: '500' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
