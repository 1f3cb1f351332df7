import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { createPaperTheme } from '@theme/libraryThemes';
import { darkTheme, lightTheme } from '@theme/themes';
import { ThemeContext } from '@theme/useTheme';
import { usePreference } from './PreferencesProvider';

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const appearance = usePreference('appearance');
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const theme = scheme === 'dark' ? darkTheme : lightTheme;
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      <PaperProvider theme={paperTheme}>{children}</PaperProvider>
    </ThemeContext>
  );
}
