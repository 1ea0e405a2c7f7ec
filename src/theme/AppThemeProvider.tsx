import { createContext, useContext, useMemo, type ReactElement, type ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { buildTheme, getScreenMargin, type AppTheme } from './buildTheme';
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
  const screenMargin = getScreenMargin(useWindowDimensions().width);
  const theme = useMemo(
    () => buildTheme(colorScheme, accent, screenMargin),
    [colorScheme, accent, screenMargin],
  );
  return <AppThemeContext value={theme}>{children}</AppThemeContext>;
}

export function useAppTheme(): AppTheme {
  return useContext(AppThemeContext);
}
