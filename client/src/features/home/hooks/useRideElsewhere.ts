import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { refreshAccount } from '../../../api/refreshAccount';
import { useAccountStore } from '../../../store/accountStore';
import { isInRide, useRide } from '../../../store/rideStore';

const RECHECK_MS = 3000;

/** A ride that the server has this account in, or waiting for, and that this device is not connected to. */
export function useRideElsewhere() {
  const account = useAccountStore((state) => state.account);
  const inRide = useRide(isInRide);
  const focused = useIsFocused();
  const ride = inRide ? null : (account?.activeRide ?? account?.awaitedRide ?? null);
  // With no socket to that ride, asking again is the only way to learn that it is over.
  useQuery({
    queryKey: ['account'],
    queryFn: refreshAccount,
    enabled: focused && ride !== null,
    refetchInterval: RECHECK_MS,
  });
  return ride;
}
