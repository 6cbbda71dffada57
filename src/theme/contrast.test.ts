import { applyOpacity, THEMES } from './theme';

const MIN_CONTRAST_RATIO = 4.5;

const BACKGROUNDS = [
  'background',
  'backgroundGradientStart',
  'surface',
  'surfaceRaised',
];
const TINT_COLORS = [
  'accent',
  'open',
  'pre',
  'lunch',
  'after',
  'closed',
  'danger',
];
const TEXT_COLORS = ['textPrimary', 'textSecondary', ...TINT_COLORS];

/** The channels of `#RRGGBB` or `#RRGGBBAA`, from 0 to 1. */
function parseColor(color) {
  return color.match(/\w\w/g).map(channel => parseInt(channel, 16) / 255);
}

function compositeTint(color, background) {
  const [red, green, blue, alpha] = parseColor(applyOpacity(color));
  return parseColor(background).map(
    (channel, index) =>
      [red, green, blue][index] * alpha + channel * (1 - alpha),
  );
}

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(channels) {
  const [red, green, blue] = channels.map(channel =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(textColor, backgroundChannels) {
  const luminances = [parseColor(textColor), backgroundChannels].map(
    getLuminance,
  );
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function findLowContrastPairs(textNames, getRatio) {
  return textNames
    .flatMap(text =>
      BACKGROUNDS.map(background => ({
        text,
        background,
        ratio: getRatio(text, background),
      })),
    )
    .filter(({ ratio }) => !(ratio >= MIN_CONTRAST_RATIO));
}

test('#767676 on white measures 4.54, as in WCAG tools', () => {
  expect(getContrastRatio('#767676', parseColor('#FFFFFF'))).toBeCloseTo(4.54);
});

test.each(['light', 'dark'])('the %s scheme has themes 1 to 8', scheme => {
  expect(THEMES[scheme].map(({ id }) => id)).toEqual([1, 2, 3, 4, 5, 6, 7, 8]);
});

describe.each([...THEMES.light, ...THEMES.dark])(
  '$name, $scheme',
  ({ colors }) => {
    test('every text color is legible on every background', () => {
      const pairs = findLowContrastPairs(TEXT_COLORS, (text, background) =>
        getContrastRatio(colors[text], parseColor(colors[background])),
      );

      expect(pairs).toEqual([]);
    });

    test('text is legible on a tint of its own color', () => {
      const pairs = findLowContrastPairs(TINT_COLORS, (text, background) =>
        getContrastRatio(
          colors[text],
          compositeTint(colors[text], colors[background]),
        ),
      );

      expect(pairs).toEqual([]);
    });

    test('a primary button’s label is legible on the accent', () => {
      expect(
        getContrastRatio(colors.onAccent, parseColor(colors.accent)),
      ).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
    });
  },
);
