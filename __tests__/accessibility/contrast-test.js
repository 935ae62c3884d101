import {
  DARK_PALETTE,
  DUSK_PALETTE,
  LIGHT_PALETTE,
} from '../../src/assets/palette';

const MIN_TEXT_CONTRAST = 4.5;
const LIT_CARD = ['activeGradientStart', 'activeGradientEnd'];
const CARD = ['background', 'surface', ...LIT_CARD];

// The backgrounds on which each text color appears.
const BACKGROUNDS_BY_TEXT_COLOR = {
  onSurface: [...CARD, 'surfaceVariant'],
  onSurfaceVariant: [...CARD, 'surfaceVariant', 'errorContainer'],
  // On a lit card it is the Retry button, at the end of the gradient.
  primary: [
    'background',
    'surface',
    'activeGradientEnd',
    'surfaceVariant',
    'primaryContainer',
  ],
  warning: CARD,
  error: [...CARD, 'errorContainer'],
  statusWifi: ['surface'],
  onHeader: ['header'],
  onPrimary: ['primary'],
  onBrightnessFill: ['brightnessFill'],
  inverseOnSurface: ['inverseSurface'],
  inversePrimary: ['inverseSurface'],
};

const COLOR_PAIRS = Object.entries(BACKGROUNDS_BY_TEXT_COLOR).flatMap(
  ([textColor, backgrounds]) =>
    backgrounds.map(background => [textColor, background]),
);

/** Returns [red, green, blue] or [red, green, blue, alpha], each 0-1. */
const parseColor = hex =>
  hex.match(/\w\w/g).map(digits => parseInt(digits, 16) / 255);

const blendColors = (topHex, bottomHex) => {
  const top = parseColor(topHex);
  const alpha = top[3];
  return parseColor(bottomHex).map(
    (channel, index) => top[index] * alpha + channel * (1 - alpha),
  );
};

// Relative luminance and contrast ratio, as WCAG 2 defines them.
const getLuminance = channels => {
  const [red, green, blue] = channels.map(channel =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const getContrast = (...colors) => {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

describe.each([
  ['light', LIGHT_PALETTE],
  ['dark', DARK_PALETTE],
])('the %s palette', (themeName, palette) => {
  test.each(COLOR_PAIRS)('%s is legible on %s', (textColor, background) => {
    const contrast = getContrast(
      parseColor(palette[textColor]),
      parseColor(palette[background]),
    );

    expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(CARD)('the mode badge is legible on %s', background => {
    const contrast = getContrast(
      parseColor(palette.onSurface),
      blendColors(palette.track, palette[background]),
    );

    expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});

test.each(DUSK_PALETTE.gradient)(
  'the ambient reading is legible on %s',
  background => {
    const contrast = getContrast(
      parseColor(DUSK_PALETTE.text),
      parseColor(background),
    );

    expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  },
);
