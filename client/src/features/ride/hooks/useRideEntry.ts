import type { Command } from '@gcv/engine';
import { errorMessage } from '@gcv/protocol';
import { useEffect, useRef } from 'react';
import { ApiFailure } from '../../../api';
import { recheckAccount } from '../../../api/refreshAccount';
import { rideSession } from '../../../runtime/session';
import { isInRide } from '../../../store/rideStore';
import { runCommand } from '../runCommand';

type Entry = Omit<Extract<Command, { type: 'enter' }>, 'type'>;

const isPreparing = () => rideSession.snapshot().phase === 'preparing';

function releaseMicrophone() {
  if (isPreparing()) void rideSession.dispatch({ type: 'leave' });
}

/**
 * The one way into a ride: open the microphone, let `arrange` settle a place with the server, then connect.
 * Call the result inside the tap, because a browser starts audio only there. It resolves to whether the rider entered.
 */
export function useRideEntry() {
  const attempt = useRef<object | null>(null);

  // A rider who backs out half way must not be left with an open microphone, or pulled into the ride later.
  useEffect(
    () => () => {
      if (attempt.current) releaseMicrophone();
      attempt.current = null;
    },
    [],
  );

  return async (arrange: (stillWanted: () => boolean) => Promise<Entry | null>): Promise<boolean> => {
    if (attempt.current) return false;
    if (isInRide(rideSession.snapshot())) throw new ApiFailure('already_in_ride', errorMessage('already_in_ride'));
    const mine = (attempt.current = {});
    const stillWanted = () => attempt.current === mine && isPreparing();
    try {
      if ((await runCommand({ type: 'prepare' })) !== 'done' || !stillWanted()) return false;
      const entry = await arrange(stillWanted);
      return entry !== null && stillWanted() && (await runCommand({ type: 'enter', ...entry })) === 'done';
    } catch (error) {
      // The refusal may mean that the subscription ran out, or that this account is in a ride on another device.
      recheckAccount();
      throw error;
    } finally {
      if (attempt.current === mine) releaseMicrophone();
      attempt.current = null;
    }
  };
}
