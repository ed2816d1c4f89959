import { colorScheme as nativeColorScheme } from 'nativewind';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { useStore } from 'zustand';
import { useService } from '../../shared/hooks';
import { AppearanceSettings } from '../../shared/infrastructure';
import { ThemeProvider } from '../../shared/ui';

export function AppearanceProvider({ children }: PropsWithChildren): ReactElement {
  const { appearance } = useStore(useService(AppearanceSettings).store);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = appearance === 'system' ? systemScheme : appearance;

  // Native pickers and dialogs follow this setting rather than our theme.
  useEffect(() => nativeColorScheme.set(appearance), [appearance]);

  return (
    <ThemeProvider colorScheme={colorScheme}>
      <StatusBar barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeProvider>
  );
}
