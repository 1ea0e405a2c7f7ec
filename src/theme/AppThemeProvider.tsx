import { createContext, useContext, useMemo, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { buildTheme, type AppTheme } from './buildTheme';
import { DEFAULT_ACCENT, type AccentName, type ColorScheme } from './colors';

export type AppearanceMode = 'system' | ColorScheme;

interface AppThemeProviderProps {
  appearance: AppearanceMode;
  accent: AccentName;
  children: ReactNode;
}

const AppThemeContext = createContext(buildTheme('light', DEFAULT_ACCENT));

export function AppThemeProvider({
  appearance,
  accent,
  children,
}: AppThemeProviderProps): ReactElement {
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = appearance === 'system' ? systemColorScheme : appearance;
  const theme = useMemo(() => buildTheme(colorScheme, accent), [colorScheme, accent]);
  return <AppThemeContext value={theme}>{children}</AppThemeContext>;
}

export function useAppTheme(): AppTheme {
  return useContext(AppThemeContext);
}
