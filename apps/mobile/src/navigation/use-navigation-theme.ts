import type { Theme } from '@react-navigation/native';
import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { useIsDark, useThemeColour } from '@/components/ui';

export function useNavigationTheme(): Theme {
  const base = useIsDark()
    ? DarkTheme
    : DefaultTheme;
  const background = useThemeColour('ground');
  return {
    ...base,
    colors: { ...base.colors, background },
  };
}
