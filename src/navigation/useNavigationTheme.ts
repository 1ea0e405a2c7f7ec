import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';
import { useAppTheme } from '../theme';

/** Gives the navigators our background, which shows during a transition. */
export function useNavigationTheme(): Theme {
  const { colors, colorScheme } = useAppTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: colorScheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, colorScheme],
  );
}
