import palettes from './palettes.json';

export type ColorScheme = 'light' | 'dark';

export type ThemeName =
  | 'gold'
  | 'ocean'
  | 'forest'
  | 'violet'
  | 'rose'
  | 'ember'
  | 'glacier'
  | 'graphite';

export type Colors = (typeof palettes.themes)[number][ColorScheme] &
  (typeof palettes.statusColors)[ColorScheme] & {
    scrim: string;
    toggleThumb: string;
    toggleThumbOn: string;
  };

export type ColorName = keyof Colors;

export type Theme = {
  id: number;
  name: ThemeName;
  scheme: ColorScheme;
  colors: Colors;
};

const SHARED_COLORS = { scrim: '#000000A6', toggleThumb: '#FFFFFF' };

/** The opacity of a color behind text of that color, as in chips and banners. */
const TINT_OPACITY = 0.14;

function createThemes(scheme: ColorScheme): Theme[] {
  return palettes.themes.map(palette => ({
    id: palette.id,
    name: palette.name as ThemeName,
    scheme,
    colors: {
      ...palette[scheme],
      ...palettes.statusColors[scheme],
      ...SHARED_COLORS,
      // Graphite's dark accent is nearly white, which would hide a white thumb.
      toggleThumbOn:
        palette.name === 'graphite'
          ? palette[scheme].onAccent
          : SHARED_COLORS.toggleThumb,
    },
  }));
}

export const THEMES: Record<ColorScheme, Theme[]> = {
  light: createThemes('light'),
  dark: createThemes('dark'),
};

/** `id` is 1 to 8. */
export function getTheme(id: number, scheme: ColorScheme): Theme {
  return THEMES[scheme][id - 1];
}

/** `color` is `#RRGGBB`. */
export function applyOpacity(
  color: string,
  opacity: number = TINT_OPACITY,
): string {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
