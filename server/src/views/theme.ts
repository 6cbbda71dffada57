/** The app's default theme: Gold, dark. */
export const COLORS = {
  background: '#050505',
  backgroundGradientStart: '#201A0B',
  surface: '#14161B',
  border: '#2A2D33',
  accent: '#D6A832',
  onAccent: '#050505',
  textPrimary: '#F4F7F8',
  textSecondary: '#9AA7AC',
  danger: '#FF7474',
} as const;

export const FONT_FAMILY =
  "-apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif";
