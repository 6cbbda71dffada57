import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Platform, StatusBar, useColorScheme } from 'react-native';
import { useAppSelector } from '../hooks/useAppStore';
import { useServices } from '../hooks/useServices';
import { selectSettings } from '../store/selectors';
import { getTheme } from '../theme/theme';
import { ThemeContext } from '../theme/ThemeContext';

type Props = { children: ReactNode };

export function ThemeProvider({ children }: Props): ReactElement {
  const { appearance } = useServices();
  const themeId = useAppSelector(state => selectSettings(state).theme);
  const mode = useAppSelector(state => selectSettings(state).mode);
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const scheme = mode === 'system' ? systemScheme : mode;

  useEffect(() => appearance.setMode(mode), [appearance, mode]);

  return (
    <ThemeContext value={getTheme(themeId, scheme)}>
      {/* On iOS the status bar follows `appearance.setMode`. */}
      {Platform.OS === 'android' && (
        <StatusBar
          barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
        />
      )}
      {children}
    </ThemeContext>
  );
}
