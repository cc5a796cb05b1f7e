import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { getDevice } from '../../device/device';
import { ColorSchemeContext } from '../../lib/theme';
import { PALETTES } from '../../lib/tokens';
import { usePreferences } from '../../store/preferences';

const NAVIGATION_THEMES = {
  light: { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: PALETTES.light.page } },
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, background: PALETTES.dark.page } },
};

export function ThemeProvider({ children }: { children: ReactNode }) {
  const preference = usePreferences((preferences) => preferences.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;

  useEffect(() => getDevice().setAppearance(preference), [preference]);
  useEffect(() => void setBackgroundColorAsync(PALETTES[scheme].page), [scheme]);

  return (
    <ColorSchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <NavigationThemeProvider value={NAVIGATION_THEMES[scheme]}>
        {children}
      </NavigationThemeProvider>
    </ColorSchemeContext>
  );
}
