import { mapKeys } from 'es-toolkit/object';
import { vars } from 'nativewind';
import { createContext, use, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import { THEME_COLORS, type ColorScheme, type ThemeColors } from './colors';

const ColorSchemeContext = createContext<ColorScheme>('light');

function createCssVariables(colors: ThemeColors): ReturnType<typeof vars> {
  return vars(mapKeys(colors, (_color, token) => `--${token}`));
}

const CSS_VARIABLES = {
  light: createCssVariables(THEME_COLORS.light),
  dark: createCssVariables(THEME_COLORS.dark),
};

/** Defines the colour classes for its subtree. Each `Modal` is a new root and needs its own. */
export function ThemeProvider({
  colorScheme,
  children,
}: PropsWithChildren<{ colorScheme: ColorScheme }>): ReactElement {
  return (
    <ColorSchemeContext value={colorScheme}>
      <View className="flex-1" style={CSS_VARIABLES[colorScheme]}>
        {children}
      </View>
    </ColorSchemeContext>
  );
}

/** For the props that take a colour rather than a class. */
export function useTheme(): { colorScheme: ColorScheme; colors: ThemeColors } {
  const colorScheme = use(ColorSchemeContext);
  return { colorScheme, colors: THEME_COLORS[colorScheme] };
}
