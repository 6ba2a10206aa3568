import type { Palette } from './palette';

export type Tone = 'ink' | 'muted' | 'inverse' | 'onFill' | 'primary' | 'danger' | 'warning';

/** The colour that text and icons of each tone are drawn in. */
export const TONE_INKS: Record<Tone, keyof Palette> = {
  ink: 'ink',
  muted: 'muted',
  inverse: 'page',
  onFill: 'onFill',
  primary: 'primaryInk',
  danger: 'dangerInk',
  warning: 'warningInk',
};

export type TintedTone = Extract<Tone, 'muted' | 'primary' | 'danger' | 'warning'>;

/** The ground that each tone is read on in a badge or a banner. */
export const TONE_TINTS: Record<TintedTone, string> = {
  muted: 'bg-input',
  primary: 'bg-primary-tint',
  danger: 'bg-danger-tint',
  warning: 'bg-warning-tint',
};
