import { createContext, use } from 'react';
import { PALETTES, type Palette } from './tokens';

export const ColorSchemeContext = createContext<'light' | 'dark'>('light');

export function useAppColorScheme() {
  return use(ColorSchemeContext);
}

export function usePalette(): Palette {
  return PALETTES[useAppColorScheme()];
}
