import { useTextScale } from './useTextScale';

/** Text follows the system's size up to double. Text that is already large grows less, as the system's own does. */
const MAX_TEXT_SCALE = 2;

/** For bars and controls that do not scroll, and must leave room for what does. */
export const BAR_TEXT_SCALE = 1.3;

const TYPE = {
  brand: { size: 36, line: 40, weight: '800', maxScale: 1.15 },
  title: { size: 24, line: 30, weight: '700', maxScale: 1.4 },
  heading: { size: 20, line: 26, weight: '700', maxScale: 1.6 },
  strong: { size: 16, line: 22, weight: '700', maxScale: MAX_TEXT_SCALE },
  body: { size: 16, line: 22, weight: '400', maxScale: MAX_TEXT_SCALE },
  label: { size: 14, line: 20, weight: '600', maxScale: MAX_TEXT_SCALE },
  detail: { size: 14, line: 20, weight: '400', maxScale: MAX_TEXT_SCALE },
  caption: { size: 12, line: 16, weight: '700', maxScale: MAX_TEXT_SCALE },
} as const;

export type TypeVariant = keyof typeof TYPE;

/** Already scaled, so that a phone and a browser lay out large text alike. Use with `allowFontScaling={false}`. */
export function useType(variant: TypeVariant, maxScale = MAX_TEXT_SCALE) {
  const { size, line, weight, maxScale: variantMaxScale } = TYPE[variant];
  const scale = Math.min(useTextScale(), maxScale, variantMaxScale);
  return { fontSize: size * scale, lineHeight: line * scale, fontWeight: weight };
}
