import { rideSearchSchema } from '@gcv/protocol';
import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { callApi } from '../../../api';
import { locate } from '../../../services/location';

// Rides come and go, so a list is never shown from an earlier visit.
const gcTime = 0;

/** The rides around the rider, or why their position is not known. */
export const useNearbyRides = () =>
  useQuery({
    queryKey: ['rides', 'nearby'],
    async queryFn() {
      const located = await locate();
      return typeof located === 'string' ? located : (await callApi('nearbyRides', located)).rides;
    },
    gcTime,
  });

export function useRideSearch(text: string) {
  const { data: search, error } = rideSearchSchema.safeParse({ q: text });
  const results = useQuery({
    queryKey: ['rides', 'search', search?.q],
    queryFn: search ? async () => (await callApi('searchRides', search)).rides : skipToken,
    placeholderData: keepPreviousData,
    gcTime,
  });
  /** `unsearchable` says why the text is too short or too long. */
  return { results, unsearchable: error?.issues[0]?.message };
}
