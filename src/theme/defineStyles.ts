import { StyleSheet } from 'react-native';
import { useAppTheme } from './AppThemeProvider';
import type { AppTheme } from './buildTheme';

type StyleBuilder<Styles> = (theme: AppTheme) => Styles;

/** Wraps `builder` so that it runs once per theme, however many components use the styles. */
export function defineStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  builder: StyleBuilder<Styles & StyleSheet.NamedStyles<Record<string, unknown>>>,
): StyleBuilder<Styles> {
  const stylesByTheme = new WeakMap<AppTheme, Styles>();
  return theme => {
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create<Styles>(builder(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  };
}

export function useStyles<Styles>(buildStyles: StyleBuilder<Styles>): Styles {
  return buildStyles(useAppTheme());
}
