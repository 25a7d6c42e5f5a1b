import { Uniwind } from 'uniwind';
import * as z from 'zod';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { saveNow, storageFor } from './storage';

const themeSchema = z.object({
  choice: z.enum(['system', 'light', 'dark']),
});
type Theme = z.infer<typeof themeSchema>;

const useTheme = create(persist<Theme>(() => ({ choice: 'system' }), {
  name: 'theme',
  version: 1,
  storage: storageFor(themeSchema),
}));

export function useThemeChoice(): Theme['choice'] {
  return useTheme(theme => theme.choice);
}

export function applyTheme(): void {
  Uniwind.setTheme(useTheme.getState().choice);
}

export function chooseTheme(choice: Theme['choice']): void {
  useTheme.setState({ choice });
  saveNow();
  applyTheme();
}
