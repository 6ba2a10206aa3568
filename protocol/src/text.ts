import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';
import { LIMITS } from './limits';

// Controls, direction overrides and half surrogates. Joiners stay: emoji and Persian need them.
const UNPRINTABLE = /[\p{Cc}\p{Cs}\u200b\u202a-\u202e\u2066-\u2069]/gu;
const DRAWS_NOTHING = /^[\s\p{M}\p{Cf}\u115f\u1160\u2800\u3164\uffa0]*$/u;
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

/** One line of text as a person meant it: composed, with single spaces and nothing unprintable. */
export function tidyText(text: string): string {
  const tidy = text.replace(/\s/g, ' ').replace(UNPRINTABLE, '').replace(/ +/g, ' ').trim().normalize('NFC');
  return DRAWS_NOTHING.test(tidy) ? '' : tidy;
}

const DIGIT = /\p{Nd}/u;

/** Turns the digits of any script into 0 to 9. Unicode keeps each script's ten together, in order. */
export function plainDigits(text: string): string {
  return text.replace(/\p{Nd}/gu, (digit) => {
    let earlier = 0;
    while (DIGIT.test(String.fromCodePoint(digit.codePointAt(0)! - earlier - 1))) earlier++;
    return String(earlier % 10);
  });
}

/** A schema for typed text whose length counts what a person sees as characters. */
export function visibleText(label: string, length: { min: number; max: number }) {
  const tooLong = `${label} can have at most ${length.max} characters`;
  return z
    .string(`${label} is needed`)
    .overwrite(tidyText)
    .min(1, { error: `${label} cannot be blank`, abort: true })
    .max(length.max * LIMITS.codeUnitsPerCharacter, { error: tooLong, abort: true })
    .refine((text) => countGraphemes(text) >= length.min, `${label} needs at least ${length.min} characters`)
    .refine((text) => countGraphemes(text) <= length.max, tooLong)
    .describe(`${length.min} to ${length.max} characters, counted as a person sees them`);
}

/** The first character of the first and last words. Emoji stand in only for a name with no letters. */
export function initialsOf(name: string): string {
  const words = name.split(' ').map((word) => [...splitGraphemes(word)]);
  const letters = words.flatMap((word) => word.find((character) => LETTER_OR_DIGIT.test(character)) ?? []);
  const initials = letters.length > 1 ? [letters[0], letters.at(-1)] : [letters[0] ?? words[0]?.[0]];
  return initials.join('').toUpperCase();
}
