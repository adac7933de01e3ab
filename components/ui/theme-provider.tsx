import { StatusBar } from 'expo-status-bar';
import { vars } from 'nativewind';
import type { ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';
import { COLORS } from '@/constants/theme';
import type { ColorScheme } from '@/constants/theme';
import { ColorSchemeContext } from '@/hooks/use-colors';
import type { Appearance } from '@/lib/settings/settings';

function createColorVariables(scheme: ColorScheme): ReturnType<typeof vars> {
  const entries = Object.entries(COLORS[scheme]).map(([token, color]) => [
    `--color-${token}`,
    color,
  ]);
  return vars(Object.fromEntries(entries));
}

const COLOR_VARIABLES = {
  light: createColorVariables('light'),
  dark: createColorVariables('dark'),
};

interface ThemeProviderProps {
  appearance: Appearance;
  children: ReactNode;
}

export function ThemeProvider({ appearance, children }: ThemeProviderProps): ReactNode {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;

  return (
    <ColorSchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <View className="flex-1" style={COLOR_VARIABLES[scheme]}>
        {children}
      </View>
    </ColorSchemeContext>
  );
}
