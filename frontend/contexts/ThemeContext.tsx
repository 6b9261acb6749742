import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Appearance, useColorScheme } from 'react-native';
import { DARK_THEME, LIGHT_THEME, type Theme } from '../constants/theme';
import { useServices } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';

const PREFERENCE_KEY = 'themePreference';

export type ThemePreference = 'system' | 'light' | 'dark';

interface ThemePreferenceState {
  preference: ThemePreference;
  setPreference(preference: ThemePreference): void;
}

export const ThemeContext = createContext<Theme>(LIGHT_THEME);
const ThemePreferenceContext = createContext<ThemePreferenceState | null>(null);

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement | null {
  const { storage } = useServices();
  const systemScheme = useColorScheme();
  const [preference, setPreference] = useState<ThemePreference>();

  useEffect(() => {
    void storage
      .getItem(PREFERENCE_KEY)
      .catch(() => null)
      .then((stored) => setPreference(stored === 'light' || stored === 'dark' ? stored : 'system'));
  }, [storage]);

  useEffect(() => {
    // Native dialogs and menus follow this override. react-native-web lacks the function.
    if (preference)
      Appearance.setColorScheme?.(preference === 'system' ? 'unspecified' : preference);
  }, [preference]);

  const preferenceState = useMemo<ThemePreferenceState | undefined>(
    () =>
      preference && {
        preference,
        setPreference(nextPreference) {
          setPreference(nextPreference);
          void storage.setItem(PREFERENCE_KEY, nextPreference);
        },
      },
    [preference, storage],
  );

  if (!preferenceState) return null;
  const scheme = preference === 'system' ? systemScheme : preference;
  return (
    <ThemePreferenceContext value={preferenceState}>
      <ThemeContext value={scheme === 'dark' ? DARK_THEME : LIGHT_THEME}>{children}</ThemeContext>
    </ThemePreferenceContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

export function useThemePreference(): ThemePreferenceState {
  return useRequiredContext(ThemePreferenceContext, 'ThemePreferenceContext');
}

const styleCaches = { light: new WeakMap<object, unknown>(), dark: new WeakMap<object, unknown>() };

/** Returns `createStyles(theme)`, which runs once per theme for all instances of a component. */
export function useStyles<Styles>(createStyles: (theme: Theme) => Styles): Styles {
  const theme = useTheme();
  const cache = styleCaches[theme.scheme];
  if (!cache.has(createStyles)) cache.set(createStyles, createStyles(theme));
  return cache.get(createStyles) as Styles;
}
