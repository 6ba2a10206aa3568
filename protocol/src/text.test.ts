import { describe, expect, it } from 'vitest';
import { displayNameSchema, emailSchema, initialsOf, rideNameSchema, signInCodeSchema } from '.';

const problemsOf = (schema, input) => schema.safeParse(input).error?.issues.map(({ message }) => message);

describe('text as riders type it', () => {
  it.each([
    [emailSchema, ' Sam@Example.COM ', 'sam@example.com'],
    [emailSchema, 'ｓａｍ＠example.com\u200b', 'sam@example.com'],
    [emailSchema, 'José@Bücher.example', 'josé@bücher.example'],
    [signInCodeSchema, ' 123\u00a0456\n', '123456'],
    [signInCodeSchema, '１２３-４５６', '123456'],
    [signInCodeSchema, '١٢٣٤٥٦', '123456'],
    [signInCodeSchema, '१२३ ४५६', '123456'],
    [displayNameSchema, ' Zoe\u0308 \t Ann\0', 'Zoë Ann'],
    [displayNameSchema, '👨‍👩‍👧‍👦'.repeat(24), '👨‍👩‍👧‍👦'.repeat(24)],
    [rideNameSchema, '\u202e日曜日', '日曜日'],
  ])('reads case %#', (schema, typed, meant) => {
    expect(schema.parse(typed)).toBe(meant);
  });

  it.each([
    [emailSchema, 'sam', 'E-mail must look like name@example.com'],
    [emailSchema, 'a@example.com,b@example.com', 'E-mail must look like name@example.com'],
    [signInCodeSchema, '12345', 'Code has 6 digits'],
    [displayNameSchema, ' \u200d\u3164 ', 'Display name cannot be blank'],
    [displayNameSchema, 'é'.repeat(25), 'Display name can have at most 24 characters'],
    [displayNameSchema, `a${'\u0301'.repeat(500)}`, 'Display name can have at most 24 characters'],
    [rideNameSchema, '🚴‍♀️🇳🇱', 'Ride name needs at least 3 characters'],
    [rideNameSchema, undefined, 'Ride name is needed'],
  ])('names the cause in case %#', (schema, typed, message) => {
    expect(problemsOf(schema, typed)).toEqual([message]);
  });

  it.each([
    ['sam', 'S'],
    ['Ana de la Cruz', 'AC'],
    ['🚴 émile (fast)', 'ÉF'],
    ['山田太郎', '山'],
    ['🚴‍♀️💨', '🚴‍♀️'],
    ['किरण', 'कि'],
  ])('gives %s the initials %s', (name, initials) => {
    expect(initialsOf(name)).toBe(initials);
  });
});
