import { RIDE } from '@gcv/protocol';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { SEEDED_CITY, seedRides } from '../../testing/seedRides';
import { serverForFile } from '../../testing/serverForFile';
import { roundPosition } from './ride-nearby.service';

const { server } = await serverForFile();
const seeker = await server.signIn('Seeker');

const create = async (name, lat, lng) =>
  (await server.signIn('Host')).call('createRide', { name, position: { lat, lng } });
const near = async (lat, lng) => (await seeker.call('nearbyRides', { lat, lng })).rides;

function haversineM(a, b) {
  const radians = Math.PI / 180;
  const half = (degrees) => Math.sin((degrees * radians) / 2) ** 2;
  const share = half(a.lat - b.lat) + Math.cos(a.lat * radians) * Math.cos(b.lat * radians) * half(a.lng - b.lng);
  return 2 * 6_371_009 * Math.asin(Math.sqrt(share));
}

describe('nearby', () => {
  it('lists rides within 25 km, nearest first, with no position', async () => {
    const far = await create('Just inside', 0.22, 30);
    await create('Just outside', -0.23, 30);
    const close = await create('Close', 0, 30.01);
    expect(await near(0, 30)).toEqual([
      { id: close.id, name: 'Close', riderCount: 1, distanceM: 1112 },
      { id: far.id, name: 'Just inside', riderCount: 1, distanceM: 24_463 },
    ]);
    expect(await near(0, -150)).toEqual([]);
  });

  it.each([
    ['the 180th meridian', { lat: -16.8, lng: 179.95 }, { lat: -16.8, lng: -179.95 }],
    ['the North Pole', { lat: 89.95, lng: 10 }, { lat: 89.95, lng: -170 }],
    ['the South Pole', { lat: -90, lng: 77 }, { lat: -89.9, lng: -3 }],
  ])('reaches across %s', async (name, ride, rider) => {
    await create(name, ride.lat, ride.lng);
    const rides = await near(rider.lat, rider.lng);
    expect(rides).toMatchObject([{ name }]);
    expect(Math.abs(rides[0].distanceM - haversineM(ride, rider))).toBeLessThan(800);
  });

  it('keeps the nearest 30 of a crowd', async () => {
    await seedRides(server.context.db, 600);
    const stored = await server.context.db.query('SELECT lat, lng FROM rides');
    const nearest = stored.map((ride) => Math.round(haversineM(ride, SEEDED_CITY))).sort((a, b) => a - b);
    const rides = await near(SEEDED_CITY.lat, SEEDED_CITY.lng);
    expect(rides.map(({ distanceM }) => distanceM)).toEqual(nearest.slice(0, RIDE.maxListed));
  });
});

describe('rounding a position', () => {
  const degrees = (max) => fc.integer({ min: -max * 1e6, max: max * 1e6 }).map((micro) => micro / 1e6);

  it('moves it by less than 1 km, anywhere', () => {
    fc.assert(
      fc.property(fc.record({ lat: degrees(90), lng: degrees(180) }), (position) => {
        expect(haversineM(position, roundPosition(position))).toBeLessThan(1000);
      }),
    );
  });

  it.each([0, 51.5, 78.2])('makes cells about 1 km wide at latitude %d', (lat) => {
    const cells = new Set(Array.from({ length: 1000 }, (_, step) => roundPosition({ lat, lng: step / 1000 }).lng));
    expect(haversineM({ lat, lng: 0 }, { lat, lng: 1 }) / (cells.size - 1)).toBeCloseTo(1100, -2.3);
  });
});
