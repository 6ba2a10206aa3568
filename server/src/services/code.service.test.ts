import { ACCOUNT, LIMITS } from '@gcv/protocol';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { apiCaller, CalendarClock, dumpTables, outcomeOf, startTestServer } from '../../testing';

const DAY_MS = 86_400_000;
const clock = new CalendarClock();
const server = await startTestServer({ clock });
afterAll(server.close);
// Every test starts at the beginning of every rate window.
beforeEach(() => clock.jump(DAY_MS - (clock.nowMs() % DAY_MS)));

const email = 'sam@example.com';
const send = (address = email) => server.call('sendCode', { email: address });
const verify = (code, address = email) => server.call('verifyCode', { email: address, code });
const otherThan = (code) => String((Number(code) + 1) % 1e6).padStart(6, '0');
async function freshCode(address = email) {
  await send(address);
  return server.codeFor(address);
}

describe('signing in with a code', () => {
  it('prints one line with the address and six digits, and keeps the code out of the reply', async () => {
    const before = server.output.length;
    expect(await send()).toEqual({ resendAfterMs: 30_000 });
    expect(server.output.slice(before)).toEqual([expect.stringMatching(/^Sign-in code for sam@example.com: \d{6}\n$/)]);
  });

  it('opens a session on an account with no name and no plan', async () => {
    const { token, ...account } = await verify(await freshCode());
    expect(account).toMatchObject({ user: { email, displayName: null }, entitlement: null, trialEligible: true });
    expect(await apiCaller(server.url, token)('account')).toEqual(account);
  });

  it.each([' Sam@Example.COM ', 'sam@example.com\n', 'ｓａｍ＠example.com', '\u200bsam@example.com\u00a0'])(
    'takes %j as the same account',
    async (typed) => {
      const { user } = await verify(await freshCode());
      expect((await verify(await freshCode(typed), typed)).user).toEqual(user);
    },
  );

  it.each([' ', '-', '\u00a0'])('takes a code pasted with %j in it', async (gap) => {
    const code = await freshCode();
    expect(await outcomeOf(verify(` ${code.slice(0, 3)}${gap}${code.slice(3)}\n`))).toBe('ok');
  });

  it.each([
    ['   ', 'E-mail cannot be blank'],
    ['sam', 'E-mail must look like name@example.com'],
    ['sam@example.com, ana@example.com', 'E-mail must look like name@example.com'],
    ['sam@example.com\r\nBcc: ana@example.com', 'E-mail must look like name@example.com'],
    [`${'s'.repeat(250)}@example.com`, 'E-mail can have at most 254 characters'],
  ])('says what is wrong with the address %j', async (typed, message) => {
    await expect(send(typed)).rejects.toMatchObject({ status: 400, message, details: [{ field: 'email', message }] });
  });

  it('stores neither the code nor the address that asked for it', async () => {
    const code = await freshCode('stranger@example.com');
    expect(await dumpTables(server.context.db)).not.toMatch(new RegExp(`stranger|\\b${code}\\b`));
  });

  it("refuses one address's code for another", async () => {
    expect(await outcomeOf(verify(await freshCode(), 'ana@example.com'))).toBe('code_expired');
  });
});

describe('the life of a code', () => {
  it('is one use, even for calls that arrive together', async () => {
    const code = await freshCode();
    const outcomes = await Promise.all([1, 2, 3].map(() => outcomeOf(verify(code))));
    expect(outcomes.toSorted()).toEqual(['code_expired', 'code_expired', 'ok']);
  });

  it.each([
    [10 * 60_000 - 1, 'ok'],
    [10 * 60_000, 'code_expired'],
  ])('after %i ms is %s', async (ageMs, outcome) => {
    const code = await freshCode();
    clock.jump(ageMs);
    expect(await outcomeOf(verify(code))).toBe(outcome);
  });

  it('allows a fifth try, and does not count a typo of the wrong length', async () => {
    const code = await freshCode();
    for (let tries = 0; tries < 4; tries++) expect(await outcomeOf(verify(otherThan(code)))).toBe('wrong_code');
    await expect(verify('12345')).rejects.toThrow('Code has 6 digits');
    expect(await outcomeOf(verify(code))).toBe('ok');
  });

  it('ends after five wrong tries, however many arrive together', async () => {
    const code = await freshCode();
    const outcomes = await Promise.all(Array.from({ length: 20 }, () => outcomeOf(verify(otherThan(code)))));
    expect(outcomes.filter((outcome) => outcome === 'wrong_code')).toHaveLength(5);
    expect(await outcomeOf(verify(code))).toBe('code_expired');
  });

  it('survives a resend that comes too soon', async () => {
    const code = await freshCode();
    clock.jump(29_000);
    await expect(send()).rejects.toMatchObject({ status: 429, message: 'Too many tries. Try again in 1 second' });
    expect(await outcomeOf(verify(code))).toBe('ok');
  });

  it('ends with a resend after 30 s, which brings fresh tries', async () => {
    const first = await freshCode();
    for (let tries = 0; tries < 5; tries++) await outcomeOf(verify(otherThan(first)));
    clock.jump(30_000);
    const second = await freshCode();
    if (second !== first) expect(await outcomeOf(verify(first))).toBe('wrong_code');
    expect(await outcomeOf(verify(second))).toBe('ok');
  });
});

describe('limits on codes', () => {
  const { codesPerAddress, codesPerAddressDaily, codesPerIp } = LIMITS.rates;
  async function sendRepeatedly(times) {
    for (let sent = 0; sent < times; sent++) {
      await send();
      clock.jump(ACCOUNT.codeResendMs);
    }
  }

  it('stops one address for the hour, and keeps its last code working', async () => {
    await sendRepeatedly(codesPerAddress.count);
    await expect(send('SAM@example.com')).rejects.toThrow('Too many tries. Try again in 55 minutes');
    expect(await outcomeOf(send('ana@example.com'))).toBe('ok');
    expect(await outcomeOf(verify(server.codeFor(email)))).toBe('ok');
    clock.jump(55 * 60_000);
    expect(await outcomeOf(send())).toBe('ok');
  });

  it('stops one address for the day', async () => {
    for (let sent = 0; sent < codesPerAddressDaily.count; sent += codesPerAddress.count) {
      await sendRepeatedly(codesPerAddress.count);
      clock.jump(codesPerAddress.windowMs);
    }
    await expect(send()).rejects.toThrow('Too many tries. Try again in 21 hours');
  });

  it('lets a club of 200 sign in from one IP address, and then stops it, whatever it claims to be', async () => {
    for (let rider = 0; rider < codesPerIp.count; rider++) {
      const address = `rider${rider}@example.com`;
      await verify(await freshCode(address), address);
    }
    const disguised = apiCaller(server.url, undefined, { 'x-forwarded-for': '203.0.113.9' });
    expect(await outcomeOf(disguised('sendCode', { email }))).toBe('rate_limited');
  });
});
