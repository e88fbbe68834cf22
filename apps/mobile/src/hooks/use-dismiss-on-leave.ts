import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { dismissRide } from '@/stores/live';

/** For the last screen of a ride, which a restart brings back until the user has left it. */
export function useDismissOnLeave(rideId: string): void {
  const navigation = useNavigation();
  useEffect(() => navigation.addListener('beforeRemove', () => dismissRide(rideId)), [navigation, rideId]);
}
