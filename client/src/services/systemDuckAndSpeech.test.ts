import { expect, test } from 'vitest';
import { sparingSpeech } from './systemDuckAndSpeech';

function iPhone() {
  const phone = { isLow: false, endings: [] };
  const ports = sparingSpeech(
    { setDucked: (ducked) => (phone.isLow = ducked) },
    { speak: () => new Promise((resolve) => phone.endings.push(resolve)), stop() {} },
  );
  return Object.assign(phone, ports);
}

test('an announcement is not ducked, and voices are again once it has ended', async () => {
  const phone = iPhone();
  const words = phone.speech.speak('Sam joined');
  phone.systemDuck.setDucked(true);
  expect(phone.isLow).toBe(false);
  phone.endings[0]();
  await words;
  expect(phone.isLow).toBe(true);
  phone.systemDuck.setDucked(false);
  expect(phone.isLow).toBe(false);
});

test('a voice that cuts an announcement short is ducked for at once, though its end is never reported', () => {
  const phone = iPhone();
  void phone.speech.speak('Sam joined');
  phone.systemDuck.setDucked(true);
  phone.speech.stop();
  expect(phone.isLow).toBe(true);
});

test('the late end of one announcement does not duck the next', async () => {
  const phone = iPhone();
  const first = phone.speech.speak('Sam joined');
  phone.speech.stop();
  void phone.speech.speak('Ana left');
  phone.systemDuck.setDucked(true);
  phone.endings[0]();
  await first;
  expect(phone.isLow).toBe(false);
});
