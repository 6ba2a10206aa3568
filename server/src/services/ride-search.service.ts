import { RIDE, type ListedRide } from '@gcv/protocol';
import type { Queryable } from '../db/database';

/** Endings are cut to this many characters, so that a long name costs a bounded number of bytes in the index. */
const ENDING_LENGTH = 24;
const LAST_CHARACTER = '\u{10ffff}';

// Accents, Hebrew and Arabic vowel points, and what only styles an emoji. Other scripts' marks are letters.
const IGNORED = /[\u0300-\u036f\u0591-\u05c7\u064b-\u0652]|[\p{Cf}\p{Variation_Selector}\u0640]/gu;
/** What Unicode does not take apart, and the quotes and dashes that phone keyboards put in by themselves. */
const PLAIN_FORMS: Record<string, string> = {
  ...{ ø: 'o', ł: 'l', đ: 'd', ð: 'd', ħ: 'h', þ: 'th', æ: 'ae', œ: 'oe', ς: 'σ' },
  ...{ '‘': "'", '’': "'", '“': '"', '”': '"', '–': '-', '—': '-' },
};

/** Text as it is compared. The trip through upper case turns ß into ss and ı into i. */
export function foldForSearch(text: string): string {
  const caseless = text.normalize('NFKD').toLowerCase().toUpperCase().toLowerCase();
  const plain = [...caseless.replace(IGNORED, '')].map((character) => PLAIN_FORMS[character] ?? character);
  return plain.join('').normalize('NFC').trim();
}

/** The rows of `ride_name_endings` for a folded name. */
export function endingsOf(searchName: string): { ending: string; is_whole: boolean; min_length: number }[] {
  const characters = [...searchName];
  const cutAt = (start: number) => characters.slice(start, start + ENDING_LENGTH).join('');
  const endings = [...new Set(characters.map((_, start) => cutAt(start)))].filter((each) => each[0] !== ' ').sort();
  return endings.map((ending, index) => {
    const earlier = [...(endings[index - 1] ?? '')];
    const sharedLength = [...ending].findIndex((character, at) => character !== earlier[at]);
    return { ending, is_whole: ending === cutAt(0), min_length: sharedLength + 1 };
  });
}

/** With the state in a WHERE, a planner without statistics reads the index of every seat there is for each ride. */
export const RIDER_COUNT = `(SELECT count(*) FILTER (WHERE state = 'riding') FROM memberships WHERE ride_id = rides.id)`;

/** A ride with exactly this name comes first, and the newest of equals. */
export async function searchRides(db: Queryable, text: string): Promise<ListedRide[]> {
  const folded = foldForSearch(text);
  if (!folded) return [];
  const start = [...folded].slice(0, ENDING_LENGTH).join('');
  return db.query<ListedRide>(
    `SELECT id, name, ${RIDER_COUNT} AS "riderCount"
     FROM ride_name_endings endings JOIN rides ON rides.id = endings.ride_id
     WHERE ending BETWEEN $1 AND $2 AND min_length <= $3 AND host_id IS NOT NULL AND strpos(search_name, $4) <> 0
     ORDER BY ending, is_whole DESC, endings.created_at DESC LIMIT ${RIDE.maxListed}`,
    [start, start + LAST_CHARACTER, [...start].length, folded],
  );
}
