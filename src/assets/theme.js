import {DarkTheme, DefaultTheme} from '@react-navigation/native';
import mapValues from 'lodash/mapValues';
import {MD3DarkTheme, MD3LightTheme} from 'react-native-paper';
import {create as createTailwind} from 'twrnc';
import {DARK_PALETTE, LIGHT_PALETTE} from './palette';

// Each weight is a family of its own, so no style sets `fontWeight`.
const FONTS = {
  regular: 'Figtree-Regular',
  medium: 'Figtree-Medium',
  semibold: 'Figtree-SemiBold',
  bold: 'Figtree-Bold',
};

export const TEXT_STYLES = {
  value: {fontFamily: FONTS.bold, fontSize: 52, letterSpacing: -1},
  title: {fontFamily: FONTS.bold, fontSize: 28},
  heading: {fontFamily: FONTS.bold, fontSize: 23},
  header: {fontFamily: FONTS.semibold, fontSize: 21},
  cardTitle: {fontFamily: FONTS.semibold, fontSize: 17},
  body: {fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22},
  label: {fontFamily: FONTS.semibold, fontSize: 15},
  caption: {fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18},
  strongCaption: {fontFamily: FONTS.semibold, fontSize: 13, lineHeight: 18},
  small: {fontFamily: FONTS.medium, fontSize: 12},
  strongSmall: {fontFamily: FONTS.bold, fontSize: 12},
};

// For text in a bar that neither scrolls nor wraps well.
export const BAR_FONT_SCALE_LIMIT = 1.4;

export const TRANSITION = {duration: 200};

export const SHADOW_STYLE = {boxShadow: '0 1px 2px rgba(38, 28, 24, 0.1)'};

// Every Material role gets a palette color, so that no default purple remains.
const createPaperTheme = (baseTheme, colors) => ({
  ...baseTheme,
  fonts: mapValues(baseTheme.fonts, font => ({
    ...font,
    fontFamily: font.fontWeight === '500' ? FONTS.semibold : FONTS.regular,
    fontWeight: 'normal',
    letterSpacing: 0,
  })),
  colors: {
    ...baseTheme.colors,
    ...colors,
    onPrimaryContainer: colors.primary,
    secondary: colors.primary,
    onSecondary: colors.onPrimary,
    secondaryContainer: colors.primaryContainer,
    onSecondaryContainer: colors.primary,
    tertiary: colors.primary,
    onTertiary: colors.onPrimary,
    tertiaryContainer: colors.primaryContainer,
    onTertiaryContainer: colors.primary,
    onBackground: colors.onSurface,
    onErrorContainer: colors.error,
    surfaceDisabled: colors.track,
    onSurfaceDisabled: colors.outline,
    elevation: {
      ...mapValues(baseTheme.colors.elevation, () => colors.surface),
      level0: 'transparent',
    },
  },
});

const createNavigationTheme = (baseTheme, colors) => ({
  ...baseTheme,
  colors: {
    primary: colors.primary,
    background: colors.background,
    card: colors.header,
    text: colors.onSurface,
    border: colors.outlineVariant,
    notification: colors.error,
  },
});

const createTheme = (colors, paperBase, navigationBase) => ({
  colors,
  tw: createTailwind({theme: {colors}}),
  paperTheme: createPaperTheme(paperBase, colors),
  navigationTheme: createNavigationTheme(navigationBase, colors),
});

export const LIGHT_THEME = createTheme(
  LIGHT_PALETTE,
  MD3LightTheme,
  DefaultTheme,
);
export const DARK_THEME = createTheme(DARK_PALETTE, MD3DarkTheme, DarkTheme);
