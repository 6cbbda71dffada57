import { getTheme, type ColorScheme } from '../../theme/theme';
import { SECOND_MS } from '../time/units';
import type { SnapshotColors } from './types';

/** From an ASCII capital to its regional indicator symbol. */
const REGIONAL_INDICATOR_OFFSET = 0x1f1e6 - 0x41;

export function toEpochSeconds(instantMs: number): number {
  return Math.floor(instantMs / SECOND_MS);
}

/** `country` is an ISO 3166 alpha-2 code in capitals. */
export function toFlagEmoji(country: string): string {
  return country.replace(/[A-Z]/g, letter =>
    String.fromCodePoint(letter.charCodeAt(0) + REGIONAL_INDICATOR_OFFSET),
  );
}

export function getSnapshotColors(
  themeId: number,
  scheme: ColorScheme,
): SnapshotColors {
  const { colors } = getTheme(themeId, scheme);
  return {
    background: colors.background,
    backgroundGradientStart: colors.backgroundGradientStart,
    surface: colors.surface,
    border: colors.border,
    accent: colors.accent,
    textPrimary: colors.textPrimary,
    textSecondary: colors.textSecondary,
    closed: colors.closed,
    pre: colors.pre,
    open: colors.open,
    lunch: colors.lunch,
    after: colors.after,
  };
}
