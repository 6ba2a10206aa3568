import { describe, expect, test } from 'vitest';
import { redactError } from './crashReportsRedact';

describe('a crash report', () => {
  test.each([
    ['No account for Sam.O+ride@Example.co.uk.', 'No account for [e-mail]'],
    ['POST /auth/code {"email":"zoë@例え.jp"}', 'POST /auth/code {"email":"[e-mail]"}'],
    ['GET /x?email=sam%40example.com&a=1', 'GET /x?email=[e-mail]&a=1'],
    ['Authorization: Bearer abc.def', 'Authorization: [token]'],
    ['bad token eyJhbGciOiJIUzI1NiJ9.eyJzdWIiOiIxIn0.c2ln-_', 'bad token [token]'],
    [`token ${'k3Y_-'.repeat(9)}`, 'token [token]'],
    ['GET /api/rides/nearby?lat=51.5&lng=-0.1', 'GET /api/rides/nearby?lat=[position]&lng=[position]'],
    ['{"latitude": -33, "longitude": 151.2093}', '{"latitude": [position], "longitude": [position]}'],
    ['No ride near 51.5072, -0.1276', 'No ride near [number], [number]'],
  ])('hides what is private in %s', (message, expected) => {
    const report = redactError(new Error(message));
    expect(report.message).toBe(expected);
    expect(report.stack).toContain(`Error: ${expected}\n`);
  });

  test('keeps the kind of error and where it happened, and nothing that was attached to it', () => {
    const stack = 'TypeError: 3 of 12\n    at mute (address at index.android.bundle:1:48213)';
    const thrown = Object.assign(new TypeError('3 of 12', { cause: 'sam@example.com' }), { stack, config: {} });
    const report = redactError(thrown);
    expect(report).toMatchObject({ name: 'TypeError', message: '3 of 12', stack });
    expect(report).not.toHaveProperty('cause');
    expect(report).not.toHaveProperty('config');
  });

  test('hides what is private in a thrown text', () => {
    expect(redactError('sam@example.com').message).toBe('[e-mail]');
  });
});
