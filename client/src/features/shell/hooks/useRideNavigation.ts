import type { Snapshot } from '@gcv/engine';
import { router, useNavigationContainerRef } from 'expo-router';
import { useEffect } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useRide } from '../../../store/rideStore';

// Outside React, because going Back to a browser's first history entry mounts the whole stack afresh.
let followedPhase: Snapshot['phase'] = 'idle';

/** Follows the ride: to Waiting, to Active Ride, and Home when it is over. */
export function useRideNavigation(admitted: boolean) {
  const phase = useRide((ride) => ride.phase);
  const navigation = useNavigationContainerRef();

  useEffect(() => {
    const before = followedPhase;
    followedPhase = phase;
    // A phone mounts afresh only when the app is reopened, and then the ride is what the rider came for.
    if (!admitted || (phase === before && Platform.OS === 'web')) return;
    if (before === 'riding' && phase === 'idle') router.dismissTo('/');
    if (phase !== 'waiting' && phase !== 'riding') return;

    // It would cover the mute button.
    Keyboard.dismiss();
    // Nothing is popped on the way in: a slow browser reports that late, and the router takes it for a press of Back.
    const shown = navigation.isReady() ? (navigation.getCurrentRoute() as { name: string } | undefined) : undefined;
    const fromForm = shown?.name === '(modals)/create-ride';
    router[fromForm ? 'replace' : 'navigate'](phase === 'riding' ? '/ride' : '/ride/waiting');
  }, [admitted, navigation, phase]);
}
