import { useMemo } from 'react';
import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useTheme } from '../store/ThemeProvider';

export function useNavigationTheme(): Theme {
  const { colors, scheme } = useTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: {
        primary: colors.accent,
        background: colors.background,
        card: colors.background,
        text: colors.foreground,
        border: colors.outline,
        notification: colors.danger
      }
    }),
    [colors, scheme]
  );
}
