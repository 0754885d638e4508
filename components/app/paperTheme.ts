import { configureFonts, MD3DarkTheme, type MD3Theme } from 'react-native-paper';
import { colors, fonts } from '@/constants/theme';

export const paperTheme: MD3Theme = {
  ...MD3DarkTheme,
  fonts: configureFonts({ config: { fontFamily: fonts.medium, fontWeight: 'normal', letterSpacing: 0 } }),
  colors: {
    ...MD3DarkTheme.colors,
    primary: colors.accent,
    onPrimary: colors.cardText,
    background: colors.background,
    surface: colors.surface,
    onSurface: colors.text,
    outline: colors.surfaceBorder,
    error: colors.textError,
    backdrop: colors.backdrop,
  },
};
