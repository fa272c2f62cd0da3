import { createContext, ReactNode, useContext } from 'react';
import { StatusBar, StyleSheet, useColorScheme } from 'react-native';
import { darkTheme, lightTheme, Theme } from '../theme/Theme';
import { Settings } from '../types/settings';

const ThemeContext = createContext<Theme>(lightTheme);

interface ThemeProviderProps {
  appearance: Settings['appearance'];
  children: ReactNode;
}

export function ThemeProvider({ appearance, children }: ThemeProviderProps): ReactNode {
  const systemScheme = useColorScheme();
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
  return (
    <ThemeContext value={isDark ? darkTheme : lightTheme}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Builds a style sheet for each theme and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(lightTheme)),
    dark: StyleSheet.create(buildStyles(darkTheme)),
  };
  return function useStyles() {
    return styleSheets[useTheme().colorScheme];
  };
}
