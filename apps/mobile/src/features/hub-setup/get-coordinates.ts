import { SECOND } from '@porchlight/contract/limits';
import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { raceWithTimeout } from '@/lib/race-with-timeout';

// `getCurrentPositionAsync` has no timeout of its own, and may never resolve indoors.
const LOCATION_TIMEOUT_MS = 20 * SECOND;
// About 1 km: precise enough for sunrise and sunset, and too coarse to identify an address.
const DECIMAL_DIGITS = 2;

/** Degrees, as the text of the form's fields. */
export type Coordinates = { lat: string; lon: string };

type LocationResult = { coordinates?: Coordinates; errorKey?: 'locationDenied' | 'locationFailed' };

/** Requests the location permission, then reads the phone's position once. */
export async function getCoordinates(): Promise<LocationResult> {
  const permission = await requestForegroundPermissionsAsync();
  if (!permission.granted)
    return { errorKey: 'locationDenied' };
  const position = await raceWithTimeout(getCurrentPositionAsync({ accuracy: Accuracy.Low }), LOCATION_TIMEOUT_MS, null);
  if (!position)
    return { errorKey: 'locationFailed' };
  const { latitude, longitude } = position.coords;
  return {
    coordinates: {
      lat: latitude.toFixed(DECIMAL_DIGITS),
      lon: longitude.toFixed(DECIMAL_DIGITS),
    },
  };
}
