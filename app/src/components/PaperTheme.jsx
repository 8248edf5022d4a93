import { useContext } from 'react';
import { ThemeProvider } from 'react-native-paper';
// Paper's Babel plugin does not know these two, and would bundle the whole library for them.
import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper/lib/module/styles/themes';
import { FONTS } from '../helpers/fonts';
import { SchemeContext } from '../helpers/theme';
import { PALETTES } from '../helpers/tokens';

const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([name, value]) => [name, change(value)]));

const paperTheme = (base, palette) => ({
  ...base,
  fonts: mapValues(base.fonts, (font) => ({ ...font, ...FONTS.regular })),
  colors: {
    ...base.colors,
    primary: palette.primary,
    onPrimary: palette.onPrimary,
    primaryContainer: palette.tint,
    onPrimaryContainer: palette.onTint,
    secondary: palette.primary,
    secondaryContainer: palette.tint,
    onSecondaryContainer: palette.onTint,
    background: palette.surface,
    surface: palette.surface,
    surfaceVariant: palette.quiet,
    onSurface: palette.heading,
    onSurfaceVariant: palette.secondary,
    outline: palette.idle,
    outlineVariant: palette.hairline,
    error: palette.error,
    elevation: mapValues(base.colors.elevation, () => palette.surface),
  },
});

const PAPER = { light: paperTheme(MD3LightTheme, PALETTES.light), dark: paperTheme(MD3DarkTheme, PALETTES.dark) };

const PaperTheme = ({ children }) => <ThemeProvider theme={PAPER[useContext(SchemeContext)]}>{children}</ThemeProvider>;

export default PaperTheme;
