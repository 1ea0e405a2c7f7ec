import { render, screen } from '@testing-library/react-native';
import { useColorScheme, View } from 'react-native';
import { AppThemeProvider, defineStyles, useStyles } from '.';

const buildStyles = defineStyles(({ colors }) => ({ swatch: { backgroundColor: colors.primary } }));

function Swatch() {
  return <View testID="swatch" style={useStyles(buildStyles).swatch} />;
}

function ThemedSwatch({ appearance = 'light', accent = 'green' }) {
  return (
    <AppThemeProvider appearance={appearance} accent={accent}>
      <Swatch />
    </AppThemeProvider>
  );
}

it.each([
  { appearance: 'system', systemColorScheme: 'dark', expectedColor: '#34D399' },
  { appearance: 'system', systemColorScheme: 'light', expectedColor: '#047857' },
  { appearance: 'light', systemColorScheme: 'dark', expectedColor: '#047857' },
])(
  'uses $expectedColor for appearance $appearance on a $systemColorScheme system',
  ({ appearance, systemColorScheme, expectedColor }) => {
    jest.mocked(useColorScheme).mockReturnValue(systemColorScheme);

    render(<ThemedSwatch appearance={appearance} />);

    expect(screen.getByTestId('swatch')).toHaveStyle({ backgroundColor: expectedColor });
  },
);

it('rebuilds styles when the accent changes', () => {
  render(<ThemedSwatch accent="green" />);

  screen.rerender(<ThemedSwatch accent="blue" />);

  expect(screen.getByTestId('swatch')).toHaveStyle({ backgroundColor: '#1D4ED8' });
});
