import { MINUTE_MS } from '@dutyline/core';
import * as Location from 'expo-location';
import type { LocationFix, LocationSource } from './types';

// 49 CFR 395 Appendix A 4.3.1.6: a position is valid within half a mile.
const REQUIRED_ACCURACY_METERS = 800;
const MPH_PER_METER_PER_SECOND = 2.236936;

function convertLocation({ coords, mocked }: Location.LocationObject): LocationFix | null {
  if (mocked || (coords.accuracy ?? 0) > REQUIRED_ACCURACY_METERS) return null;
  // iOS reports an unknown speed or heading as -1.
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    speedMph: coords.speed === null || coords.speed < 0 ? null : coords.speed * MPH_PER_METER_PER_SECOND,
    heading: coords.heading === null || coords.heading < 0 ? null : coords.heading,
  };
}

export const nativeLocation: LocationSource = {
  async getCurrentFix() {
    try {
      const recentLocation = await Location.getLastKnownPositionAsync({
        maxAge: MINUTE_MS,
        requiredAccuracy: REQUIRED_ACCURACY_METERS,
      });
      return convertLocation(
        recentLocation ?? (await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High })),
      );
    } catch {
      // expo-location rejects without permission, with location services off, and without a signal.
      return null;
    }
  },
};
