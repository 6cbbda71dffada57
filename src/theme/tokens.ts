import type { TextStyle } from 'react-native';

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;

export const radius = {
  chip: 6,
  card: 8,
  input: 10,
  sheet: 16,
  round: 999,
} as const;

export const layout = {
  touchTarget: 44,
  /** Content is centered at this width on tablets. */
  maxContentWidth: 600,
  gradientHeight: 260,
} as const;

export const typography = {
  display: { fontSize: 36, lineHeight: 42, fontWeight: '600' },
  figure: { fontSize: 28, lineHeight: 34, fontWeight: '600' },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '600' },
  heading: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  emphasis: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  bodyMedium: { fontSize: 14, lineHeight: 20, fontWeight: '500' },
  body: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  captionMedium: { fontSize: 12, lineHeight: 17, fontWeight: '500' },
  caption: { fontSize: 12, lineHeight: 17, fontWeight: '400' },
  label: { fontSize: 11, lineHeight: 14, fontWeight: '500' },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
