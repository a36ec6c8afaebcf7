import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { PALETTE } from '@tyari/common/palette.js';
import { StyleSheet } from 'react-native';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  useTheme as usePaperTheme,
} from 'react-native-paper';
import { radius, size, spacing } from './spacing.js';
import { typography } from './typography.js';

function createTheme(scheme, paper, navigation) {
  const colors = PALETTE[scheme];
  const signal = (name) => ({
    accent: colors[name],
    text: colors[`${name}Text`],
    tint: colors[`${name}Tint`],
  });
  return {
    ...paper,
    scheme,
    fonts: configureFonts({ config: { fontFamily: typography.body.fontFamily } }),
    colors: {
      ...paper.colors,
      ...colors,
      onSurface: colors.text,
      onSurfaceVariant: colors.textMuted,
      surfaceVariant: colors.surfaceMuted,
      outlineVariant: colors.border,
      error: colors.dangerText,
    },
    tones: {
      primary: { accent: colors.primary, text: colors.primary, tint: colors.primaryTint },
      neutral: { accent: colors.outline, text: colors.textMuted, tint: colors.surfaceMuted },
      success: signal('success'),
      warning: signal('warning'),
      danger: signal('danger'),
    },
    shadows: {
      card: { boxShadow: `0 1px 4px ${colors.shadow}` },
      floating: { boxShadow: `0 0 0 1px ${colors.border}, 0 2px 12px ${colors.shadow}` },
    },
    column: { width: '100%', maxWidth: size.widestContent, alignSelf: 'center' },
    spacing,
    radius,
    size,
    typography,
    navigation: {
      ...navigation,
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.border,
        notification: colors.danger,
      },
    },
  };
}

export const THEMES = {
  light: createTheme('light', MD3LightTheme, DefaultTheme),
  dark: createTheme('dark', MD3DarkTheme, DarkTheme),
};

export const useTheme = () => usePaperTheme();

/** Turns `theme => styles` into a hook. The sheet is built once for light and once for dark. */
export function makeStyles(describe) {
  const sheets = new Map();
  return function useStyles() {
    const theme = useTheme();
    if (!sheets.has(theme.scheme)) sheets.set(theme.scheme, StyleSheet.create(describe(theme)));
    return sheets.get(theme.scheme);
  };
}
