import { StyleSheet, useColorScheme } from 'react-native';

import { type Colors, themeColors } from './tokens';

export function useThemeName(): keyof typeof themeColors {
  return useColorScheme() === 'light' ? 'light' : 'dark';
}

export function useColors(): Colors {
  return themeColors[useThemeName()];
}

/** Builds one style sheet for each theme, and returns the hook that selects the current one. */
export function createThemedStyles<T extends StyleSheet.NamedStyles<T>>(
  buildStyles: (colors: Colors) => T
): () => T {
  const styleSheets = {
    dark: StyleSheet.create(buildStyles(themeColors.dark)),
    light: StyleSheet.create(buildStyles(themeColors.light)),
  };
  return function useStyles() {
    return styleSheets[useThemeName()];
  };
}
