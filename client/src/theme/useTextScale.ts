import { useWindowDimensions } from 'react-native';

/** How much larger than usual the rider has asked text to be. */
export const useTextScale = (): number => useWindowDimensions().fontScale;
