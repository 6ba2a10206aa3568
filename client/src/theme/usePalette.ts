import { useColorScheme } from 'react-native';
import { PALETTES, type Palette } from './palette';

/** The colours of the system's scheme, for what takes no class. */
export function usePalette(): Palette {
  return PALETTES[useColorScheme() === 'dark' ? 'dark' : 'light'];
}
