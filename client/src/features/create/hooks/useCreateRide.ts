import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import { callApi } from '../../../api';
import { locate, type Located } from '../../../services/location';
import { showNotice } from '../../../store/noticeStore';
import { useRideEntry } from '../../ride/hooks/useRideEntry';

const WHY_NOT_VISIBLE = {
  denied: 'Location access is off. Riders can still find it by name.',
  unavailable: 'Your position was not found. Riders can still find it by name.',
};

export function useCreateRide() {
  const enter = useRideEntry();
  // One id for every try, so that a retry after a time-out cannot start a second ride.
  const rideId = useRef<string>(null);

  return async (name: string, visible: boolean) => {
    let located: Located | undefined;
    const entered = await enter(async (stillWanted) => {
      if (visible) located = await locate();
      if (!stillWanted()) return null;
      const position = typeof located === 'object' ? located : undefined;
      rideId.current ??= randomUUID();
      const ride = await callApi('createRide', { id: rideId.current, name, visible: Boolean(position), position });
      return { ride: { id: ride.id, name: ride.name }, how: 'created' };
    });
    if (entered && typeof located === 'string') {
      showNotice({ tone: 'muted', title: 'Not visible nearby', hint: WHY_NOT_VISIBLE[located] });
    }
  };
}
