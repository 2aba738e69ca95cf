import {useEffect, useMemo, useState, type PropsWithChildren} from 'react';
import {StyleSheet, useColorScheme} from 'react-native';
import {useServices} from '../context/ServicesContext';
import {createRequiredContext} from '../lib/createRequiredContext';
import {darkColors, lightColors, type Colors} from './tokens';

const PREFERENCE_KEY = 'theme';

export type ThemePreference = 'system' | 'light' | 'dark';

interface Theme {
  colors: Colors;
  isDark: boolean;
  preference: ThemePreference;
  setPreference: (preference: ThemePreference) => void;
}

const [ThemeContext, useTheme] = createRequiredContext<Theme>('ThemeContext');
export {useTheme};

export function ThemeProvider({children}: PropsWithChildren) {
  const {storage} = useServices();
  const systemScheme = useColorScheme();
  const [preference, setStoredPreference] = useState<ThemePreference>();

  useEffect(() => {
    void storage
      .getItem(PREFERENCE_KEY)
      .then(value =>
        setStoredPreference((value ?? 'system') as ThemePreference),
      );
  }, [storage]);

  const theme = useMemo<Theme | undefined>(() => {
    const isDark =
      (preference === 'system' ? systemScheme : preference) === 'dark';
    return (
      preference && {
        isDark,
        colors: isDark ? darkColors : lightColors,
        preference,
        setPreference: value => {
          setStoredPreference(value);
          void storage.setItem(PREFERENCE_KEY, value);
        },
      }
    );
  }, [preference, systemScheme, storage]);

  return theme && <ThemeContext value={theme}>{children}</ThemeContext>;
}

/** Builds a style sheet once per theme, and returns a hook that selects the current one. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightColors));
  const darkStyles = StyleSheet.create(buildStyles(darkColors));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
