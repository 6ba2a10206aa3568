import { RIDE, type NearbyRide, type Position } from '@gcv/protocol';
import type { Queryable } from '../db/database';
import { RIDER_COUNT } from './ride-search.service';

const EARTH_RADIUS_M = 6_371_009;
/** 1.1 km of latitude. */
const CELLS_PER_DEGREE = 100;

/** The middle of a cell about 1 km square. Meridians crowd toward the poles, so a parallel there has fewer cells. */
export function roundPosition(position: Position): Position {
  const lat = Math.round(position.lat * CELLS_PER_DEGREE) / CELLS_PER_DEGREE;
  const cellsInHalfTurn = Math.max(1, Math.round(180 * CELLS_PER_DEGREE * Math.cos((lat * Math.PI) / 180)));
  return { lat, lng: (Math.round((position.lng / 180) * cellsInHalfTurn) / cellsInHalfTurn) * 180 };
}

/** Nearest first. A straight line through the globe sorts rides as the way over its surface does. */
export async function nearbyRides(db: Queryable, { lat, lng }: Position): Promise<NearbyRide[]> {
  return db.query<NearbyRide>(
    `SELECT id, name, "distanceM", ${RIDER_COUNT} AS "riderCount"
     FROM (
       SELECT id, name, point_on_globe(lat, lng) <-> point_on_globe($1, $2) AS chord FROM rides
       WHERE lat IS NOT NULL AND host_id IS NOT NULL ORDER BY chord LIMIT ${RIDE.maxListed}
     ) rides, round(${2 * EARTH_RADIUS_M} * asin(least(1, chord / 2))) AS "distanceM"
     WHERE "distanceM" <= ${RIDE.nearbyRadiusM} ORDER BY chord`,
    [lat, lng],
  );
}
