import { AppError } from '@tonnebook/shared/errors';
import { countrySchema } from '@tonnebook/shared/fieldSchemas';
import { TIME_ZONE_COUNTRIES } from '@tonnebook/shared/reference/timeZones';
import type { CountryCode } from '@tonnebook/shared/values';
import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
  reverseGeocodeAsync,
  type LocationObject,
} from 'expo-location';
import { getDeviceTimeZone } from './deviceLocale';

const POSITION_TIMEOUT_MS = 15_000;

export interface Coordinates {
  latitude: number;
  longitude: number;
}

function throwUnavailable(cause: unknown): never {
  throw new AppError('location-unavailable', `The location request failed: ${String(cause)}`);
}

/** expo-location has no timeout, and indoors a position may never arrive. */
function getPosition(): Promise<LocationObject> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`No position within ${POSITION_TIMEOUT_MS} ms`)),
      POSITION_TIMEOUT_MS,
    );
    void getCurrentPositionAsync({ accuracy: Accuracy.Low })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

/** Asks for permission first. Throws `location-denied` or `location-unavailable`. */
export async function getCurrentCoordinates(): Promise<Coordinates> {
  const permission = await requestForegroundPermissionsAsync().catch(throwUnavailable);
  if (!permission.granted)
    throw new AppError('location-denied', `The location permission is ${permission.status}`);
  const { coords } = await getPosition().catch(throwUnavailable);
  return { latitude: coords.latitude, longitude: coords.longitude };
}

/** A browser has no geocoder and returns no address; the device's time zone then gives the country. */
export async function findCountry(coordinates: Coordinates): Promise<CountryCode> {
  const [address] = await reverseGeocodeAsync(coordinates).catch(throwUnavailable);
  const country = address?.isoCountryCode ?? TIME_ZONE_COUNTRIES[getDeviceTimeZone()];
  return countrySchema.safeParse(country).data ?? throwUnavailable(`unknown country ${country}`);
}
