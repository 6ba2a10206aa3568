const USUAL_FONT_PX = 16;
const scale = parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_FONT_PX;

/** The browser's font size setting, which react-native-web does not report. */
export const useTextScale = (): number => scale;
